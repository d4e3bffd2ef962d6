package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
)

const (
	reconnectDelay = 500 * time.Millisecond
	// listenerIdleTimeout is the time without a notification after which the connection is pinged.
	listenerIdleTimeout = 10 * time.Second
	listenerPingTimeout = 5 * time.Second
)

// Run receives published events until ctx is cancelled, and reconnects after a failure.
// It calls onListening each time the hub starts accepting sockets.
func (h *Hub) Run(ctx context.Context, onListening func()) {
	for {
		err := h.listenForEvents(ctx, onListening)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			h.Logger.Warn("reconnect event listener", "error", err)
		}
	}
}

func (h *Hub) listenForEvents(ctx context.Context, onListening func()) error {
	connection, err := h.Store.OpenConnection(ctx)
	if err != nil {
		return fmt.Errorf("open LISTEN connection: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+notifyChannel); err != nil {
		return fmt.Errorf("listen on channel %s: %w", notifyChannel, err)
	}

	h.setListening(true)
	defer h.closeAllSockets()
	onListening()
	for {
		if err := h.receiveEnvelope(ctx, connection); err != nil {
			return err
		}
	}
}

// closeAllSockets makes clients reconnect and refetch, because events are lost without LISTEN.
func (h *Hub) closeAllSockets() {
	h.setListening(false)
	for _, client := range h.listSockets() {
		client.requestClose(websocket.CloseServiceRestart)
	}
}

func (h *Hub) receiveEnvelope(ctx context.Context, connection *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerIdleTimeout)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		pingCtx, cancelPing := context.WithTimeout(ctx, listenerPingTimeout)
		defer cancelPing()
		return connection.Ping(pingCtx)
	}
	if err != nil {
		return fmt.Errorf("wait for notification: %w", err)
	}
	var message envelope
	if err := json.Unmarshal([]byte(notification.Payload), &message); err != nil {
		return fmt.Errorf("decode notification payload: %w", err)
	}
	h.deliverEnvelope(message)
	return nil
}
