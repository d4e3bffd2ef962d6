package app

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"
)

const queueWorkerCount = 10

func (a *App) wireQueue() (err error) {
	a.workers = river.NewWorkers()
	a.queue, err = river.NewClient(riverpgxv5.New(a.Store.Pool), &river.Config{
		Logger:                      a.logger,
		Workers:                     a.workers,
		Queues:                      map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: queueWorkerCount}},
		CompletedJobRetentionPeriod: time.Hour,
	})
	if err != nil {
		return fmt.Errorf("create River client: %w", err)
	}
	a.schedule("measure queue lag", 15*time.Second, a.measureQueueLag)
	return nil
}

// measureQueueLag uses the system time, as River does.
func (a *App) measureQueueLag(ctx context.Context) error {
	oldestFirst := river.NewJobListParams().
		States(rivertype.JobStateAvailable, rivertype.JobStateScheduled).
		OrderBy(river.JobListOrderByScheduledAt, river.SortOrderAsc)
	waiting, err := a.queue.JobList(ctx, oldestFirst.First(1))
	if err != nil {
		return err
	}
	var lag time.Duration
	if len(waiting.Jobs) > 0 {
		lag = max(0, time.Since(waiting.Jobs[0].ScheduledAt))
	}
	a.metrics.QueueLagSeconds.Set(lag.Seconds())
	return nil
}
