package app

import (
	"context"
	"fmt"
	"time"

	"vaiven/internal/job"
	"vaiven/internal/retention"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"
)

const queueWorkerCount = 10

func (a *App) wireQueue() (err error) {
	workers := river.NewWorkers()
	river.AddWorker(workers, &retention.Worker{Store: a.Store, Clock: a.clock})
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, deadline *river.Job[job.DeadlineArgs]) error {
		return a.Jobs.ProcessDeadline(ctx, deadline.Args.JobID)
	}))
	a.queue, err = river.NewClient(riverpgxv5.New(a.Store.Pool), &river.Config{
		Logger:                      a.logger,
		Workers:                     workers,
		Queues:                      map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: queueWorkerCount}},
		CompletedJobRetentionPeriod: time.Hour,
	})
	if err != nil {
		return fmt.Errorf("create River client: %w", err)
	}
	return nil
}

func (a *App) enqueueRetention(ctx context.Context) error {
	_, err := a.queue.Insert(ctx, retention.Args{}, &river.InsertOpts{MaxAttempts: 1})
	return err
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
