package app

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"vaiven/internal/retention"
)

func (a *App) wireRetention() error {
	a.schedule("enqueue retention", 10*time.Minute, func(ctx context.Context) error {
		_, err := a.queue.Insert(ctx, retention.Args{}, &river.InsertOpts{MaxAttempts: 1})
		return err
	})
	return river.AddWorkerSafely(a.workers, &retention.Worker{Store: a.Store, Clock: a.clock})
}
