// Package realtime delivers events to WebSocket clients on any replica through LISTEN/NOTIFY.
// Delivery is best effort: clients refetch their state after reconnecting.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"vaiven/internal/db"
)

const (
	notifyChannel = "vaiven_events"
	// maxPayloadBytes is PostgreSQL's limit for one NOTIFY payload.
	maxPayloadBytes  = 7999
	publishQueueSize = 32768
	maxBatchSize     = 1000
	publishTimeout   = 5 * time.Second
)

// Event is one WebSocket message.
type Event struct {
	Type string `json:"type"`
	Data any    `json:"data"`
}

// envelope is the NOTIFY payload. It carries an event or a revocation for the sockets of ProfileIDs.
type envelope struct {
	ProfileIDs       []uuid.UUID     `json:"profileIds"`
	Event            json.RawMessage `json:"event,omitempty"`
	RevokedSessionID uuid.UUID       `json:"revokedSessionId,omitzero"`
	IsAccountDeleted bool            `json:"isAccountDeleted,omitempty"`
}

// Publisher sends events in batches, outside the transactions that caused them: NOTIFY takes a
// database-wide lock at commit, which would serialize those transactions.
type Publisher struct {
	store    *db.Store
	logger   *slog.Logger
	payloads chan string
}

// NewPublisher creates a Publisher. Events are queued until Run or Flush sends them.
func NewPublisher(store *db.Store, logger *slog.Logger) *Publisher {
	return &Publisher{store: store, logger: logger, payloads: make(chan string, publishQueueSize)}
}

// Publish queues event for the sockets of profileIDs, without blocking. Call it after the commit.
func (p *Publisher) Publish(event Event, profileIDs ...uuid.UUID) {
	eventJSON, err := json.Marshal(event)
	if err != nil {
		p.logger.Error("encode event", "type", event.Type, "error", err)
		return
	}
	p.enqueueEnvelope(envelope{ProfileIDs: profileIDs, Event: eventJSON})
}

// PublishAfterCommit publishes an event once tx has committed.
func (p *Publisher) PublishAfterCommit(tx *db.Tx, eventType string, data any, profileIDs ...uuid.UUID) {
	tx.AfterCommit(func(context.Context) { p.Publish(Event{Type: eventType, Data: data}, profileIDs...) })
}

// CloseSessionSockets closes the sockets of one session on every replica.
func (p *Publisher) CloseSessionSockets(profileID, sessionID uuid.UUID) {
	p.enqueueEnvelope(envelope{ProfileIDs: []uuid.UUID{profileID}, RevokedSessionID: sessionID})
}

// CloseAccountSockets closes the sockets of a deleted account on every replica.
func (p *Publisher) CloseAccountSockets(profileID uuid.UUID) {
	p.enqueueEnvelope(envelope{ProfileIDs: []uuid.UUID{profileID}, IsAccountDeleted: true})
}

func (p *Publisher) enqueueEnvelope(message envelope) {
	payload, err := json.Marshal(message)
	if err != nil || len(payload) > maxPayloadBytes {
		p.logger.Error("drop event: payload is invalid or too large", "bytes", len(payload), "error", err)
		return
	}
	select {
	case p.payloads <- string(payload):
	default:
		p.logger.Warn("drop event: publish queue is full", "queue_size", publishQueueSize)
	}
}

// Run sends events until ctx is cancelled. Events queued during one send form the next batch.
func (p *Publisher) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case payload := <-p.payloads:
			p.sendBatch(ctx, p.fillBatch([]string{payload}))
		}
	}
}

// Flush sends the events that are still queued, even if ctx is cancelled.
func (p *Publisher) Flush(ctx context.Context) {
	for len(p.payloads) > 0 {
		p.sendBatch(ctx, p.fillBatch(nil))
	}
}

func (p *Publisher) fillBatch(batch []string) []string {
	for len(batch) < maxBatchSize {
		select {
		case payload := <-p.payloads:
			batch = append(batch, payload)
		default:
			return batch
		}
	}
	return batch
}

func (p *Publisher) sendBatch(ctx context.Context, batch []string) {
	err := db.RetryStatement(ctx, publishTimeout, func(ctx context.Context) error {
		return p.store.NotifyChannel(ctx, db.NotifyChannelParams{Channel: notifyChannel, Payloads: batch})
	})
	if err != nil {
		p.logger.Error("publish events", "event_count", len(batch), "error", err)
	}
}
