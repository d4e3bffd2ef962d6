package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"vaiven/internal/apperror"
	"vaiven/internal/clock"
	"vaiven/internal/db"
	"vaiven/internal/metrics"
)

const (
	maxSocketsPerProfile = 10
	socketQueueSize      = 128
)

// ErrTooManySockets means that the profile has maxSocketsPerProfile sockets on this replica.
var ErrTooManySockets = apperror.New(apperror.RateLimited, "too_many_sockets").WithRetryAfter(pongTimeout)

// Subscriber identifies the token that opened a socket.
type Subscriber struct {
	ProfileID      uuid.UUID
	SessionID      uuid.UUID
	TokenExpiresAt time.Time
}

// Hub routes published events to the sockets of this replica.
type Hub struct {
	Store          *db.Store
	Clock          clock.Clock
	Logger         *slog.Logger
	Metrics        *metrics.Metrics
	MaxSocketCount int

	mutex            sync.Mutex
	socketsByProfile map[uuid.UUID][]*socket
	socketCount      int
	isListening      bool
}

// ServeSocket calls upgrade, then sends the subscriber's events in the background until the connection closes.
// It returns an error only when it rejects the socket, before calling upgrade.
func (h *Hub) ServeSocket(subscriber Subscriber, upgrade func() (*websocket.Conn, error)) error {
	// Registration precedes the handshake, so a client that sees the socket open misses no later event.
	client := newSocket(subscriber)
	if err := h.addSocket(client); err != nil {
		return err
	}
	connection, err := upgrade()
	if err != nil {
		// A failed upgrade has already written its HTTP response.
		h.removeSocket(client)
		return nil
	}
	// Returning from the HTTP handler frees the request, its buffers and its deep stack.
	go func() {
		defer h.removeSocket(client)
		client.serveConnection(connection)
	}()
	return nil
}

func (h *Hub) addSocket(client *socket) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening || h.socketCount >= h.MaxSocketCount {
		return apperror.ErrUnavailable
	}
	if len(h.socketsByProfile[client.ProfileID]) >= maxSocketsPerProfile {
		return ErrTooManySockets
	}
	if h.socketsByProfile == nil {
		h.socketsByProfile = map[uuid.UUID][]*socket{}
	}
	h.socketsByProfile[client.ProfileID] = append(h.socketsByProfile[client.ProfileID], client)
	h.socketCount++
	h.Metrics.OpenSockets.Inc()
	return nil
}

func (h *Hub) removeSocket(client *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.socketsByProfile[client.ProfileID], func(other *socket) bool { return other == client })
	if len(remaining) == 0 {
		delete(h.socketsByProfile, client.ProfileID)
	} else {
		h.socketsByProfile[client.ProfileID] = remaining
	}
	h.socketCount--
	h.Metrics.OpenSockets.Dec()
}

func (h *Hub) listSockets() []*socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Concat(slices.Collect(maps.Values(h.socketsByProfile))...)
}

func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
}

func (h *Hub) deliverEnvelope(message envelope) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for index, profileID := range message.ProfileIDs {
		// One account can be several parties of a job.
		if slices.Contains(message.ProfileIDs[:index], profileID) {
			continue
		}
		for _, client := range h.socketsByProfile[profileID] {
			switch {
			case message.Event != nil:
				client.enqueueEvent(message.Event)
			case message.IsAccountDeleted || message.RevokedSessionID == client.SessionID:
				client.requestClose(websocket.ClosePolicyViolation)
			}
		}
	}
}

// CloseUnauthenticatedSockets closes the sockets whose token has expired or was revoked.
func (h *Hub) CloseUnauthenticatedSockets(ctx context.Context) error {
	now := h.Clock.Now()
	socketsBySession := map[uuid.UUID][]*socket{}
	for _, client := range h.listSockets() {
		if now.Before(client.TokenExpiresAt) {
			socketsBySession[client.SessionID] = append(socketsBySession[client.SessionID], client)
		} else {
			client.requestClose(websocket.ClosePolicyViolation)
		}
	}
	revokedIDs, err := h.Store.ListRevokedSessionIDs(ctx, slices.Collect(maps.Keys(socketsBySession)))
	if err != nil {
		return fmt.Errorf("list revoked sessions: %w", err)
	}
	for _, sessionID := range revokedIDs {
		for _, client := range socketsBySession[sessionID] {
			client.requestClose(websocket.ClosePolicyViolation)
		}
	}
	return nil
}
