// Package retention deletes records that are no longer needed.
package retention

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"vaiven/internal/clock"
	"vaiven/internal/db"
)

const (
	// expiredCodeRetention exceeds the sign-in lock and the request window, which the same row stores.
	expiredCodeRetention       = time.Hour
	idempotencyRecordRetention = 24 * time.Hour
	offerRetention             = 30 * 24 * time.Hour
	notificationRetention      = 90 * 24 * time.Hour
)

// Args is the River job that Worker runs.
type Args struct{}

// Kind implements river.JobArgs.
func (Args) Kind() string { return "delete_old_records" }

// Worker deletes the records that are past their retention period.
type Worker struct {
	river.WorkerDefaults[Args]
	Store *db.Store
	Clock clock.Clock
}

// Work implements river.Worker.
func (w *Worker) Work(ctx context.Context, _ *river.Job[Args]) error {
	now := w.Clock.Now()
	return errors.Join(
		w.Store.DeleteOldSessions(ctx, now),
		w.Store.DeleteOldVerificationCodes(ctx, now.Add(-expiredCodeRetention)),
		w.Store.DeleteOldIdempotencyRecords(ctx, now.Add(-idempotencyRecordRetention)),
		w.Store.DeleteOldOffers(ctx, now.Add(-offerRetention)),
		w.Store.DeleteOldNotifications(ctx, now.Add(-notificationRetention)),
	)
}
