package httpapi

import (
	"context"
	"net/http"
	"sync"

	"github.com/gorilla/websocket"

	"vaiven/api"
	"vaiven/internal/realtime"
)

// socketReadBufferBytes is small because clients send only control frames.
const socketReadBufferBytes = 256

// socketWriteBuffers is shared, so an idle socket holds no write buffer.
var socketWriteBuffers sync.Pool

type requestContextKey struct{}

// exposeRequest passes the request to OpenSocket: the handshake needs it, and strict handlers receive none.
func exposeRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), requestContextKey{}, r)))
	})
}

// OpenSocket handles GET /ws.
func (h *Handler) OpenSocket(ctx context.Context, _ api.OpenSocketRequestObject) (api.OpenSocketResponseObject, error) {
	request, _ := ctx.Value(requestContextKey{}).(*http.Request)
	return socketResponse{handler: h, request: request}, nil
}

type socketResponse struct {
	handler *Handler
	request *http.Request
}

// VisitOpenSocketResponse upgrades the connection and passes it to the hub.
func (s socketResponse) VisitOpenSocketResponse(w http.ResponseWriter) error {
	upgrader := websocket.Upgrader{
		Subprotocols:    []string{"vaiven.v1"},
		ReadBufferSize:  socketReadBufferBytes,
		WriteBufferPool: &socketWriteBuffers,
		// The origin check protects cookies. Here the credential is a token that another site cannot send.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
			s.handler.writeRequestError(w, r, reason)
		},
	}
	subscriber := realtime.Subscriber(getCaller(s.request.Context()))
	return s.handler.Hub.ServeSocket(subscriber, func() (*websocket.Conn, error) {
		return upgrader.Upgrade(w, s.request, nil)
	})
}
