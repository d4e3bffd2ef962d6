package httpapi

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5/middleware"
)

// measureRequest serves the request. The status is 0 if the connection became a WebSocket.
func measureRequest(next http.Handler, w http.ResponseWriter, r *http.Request) (status int, duration time.Duration) {
	recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
	startTime := time.Now()
	next.ServeHTTP(recorder, r)
	return recorder.Status(), time.Since(startTime)
}

func (h *Handler) recordMetrics(operation operation) middlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if status, duration := measureRequest(next, w, r); status != 0 {
				h.Metrics.ObserveRequest(operation.ID, status, duration)
			}
		})
	}
}

// logRequest assigns the request id and logs one line. It logs the operation instead of the URL,
// which can contain searched addresses, coordinates and share tokens.
func (h *Handler) logRequest(operation operation) middlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			requestID := rand.Text()
			w.Header().Set(middleware.RequestIDHeader, requestID)
			ctx := context.WithValue(r.Context(), middleware.RequestIDKey, requestID)

			status, duration := measureRequest(next, w, r.WithContext(ctx))
			h.Logger.LogAttrs(ctx, slog.LevelInfo, "request",
				slog.String("request_id", requestID),
				slog.String("operation", operation.ID),
				slog.Int("status", cmp.Or(status, http.StatusSwitchingProtocols)),
				slog.Int64("duration_ms", duration.Milliseconds()),
			)
		})
	}
}

// recoverPanic turns a panic into a logged 500 in the contract's error format.
func (h *Handler) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				h.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
