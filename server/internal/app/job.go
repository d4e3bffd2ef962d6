package app

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"vaiven/internal/job"
)

const deadlineSweepInterval = time.Second

func (a *App) wireJob() error {
	a.Jobs = &job.Service{
		Store:         a.Store,
		Config:        a.config,
		Clock:         a.clock,
		Logger:        a.logger,
		Router:        a.Geocoder,
		Queue:         a.queue,
		Publisher:     a.publisher,
		Notifications: a.Notifications,
		Media:         a.Media,
		Metrics:       a.metrics,
	}
	a.schedule("sweep job deadlines", deadlineSweepInterval, a.Jobs.SweepDeadlines)
	a.schedule("delete old offers", time.Hour, a.Jobs.DeleteOldOffers)
	return river.AddWorkerSafely(a.workers, river.WorkFunc(func(ctx context.Context, deadline *river.Job[job.DeadlineArgs]) error {
		return a.Jobs.ProcessDeadline(ctx, deadline.Args.JobID)
	}))
}
