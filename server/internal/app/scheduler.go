package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
)

const taskTimeout = 5 * time.Minute

// scheduledTask is periodic work. Every replica runs it, so it must tolerate running on several at once.
type scheduledTask struct {
	name     string
	interval time.Duration
	work     func(context.Context) error
	// mutex makes RunScheduledTasks wait for a run that cron started.
	mutex sync.Mutex
}

// Next implements cron.Schedule. Unlike cron.Every, it supports intervals below one second,
// and a restart does not postpone the next run.
func (t *scheduledTask) Next(after time.Time) time.Time {
	return after.Truncate(t.interval).Add(t.interval)
}

func (t *scheduledTask) runOnce(ctx context.Context) error {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	ctx, cancel := context.WithTimeout(ctx, taskTimeout)
	defer cancel()
	if err := t.work(ctx); err != nil {
		return fmt.Errorf("%s: %w", t.name, err)
	}
	return nil
}

// scheduleTask registers work to run at every multiple of interval while the server runs.
func (a *App) scheduleTask(name string, interval time.Duration, work func(context.Context) error) {
	a.tasks = append(a.tasks, &scheduledTask{name: name, interval: interval, work: work})
}

// RunScheduledTasks runs every task once, in registration order. Call it after advancing an injected Clock.
func (a *App) RunScheduledTasks(ctx context.Context) error {
	var failures []error
	for _, task := range a.tasks {
		failures = append(failures, task.runOnce(ctx))
	}
	return errors.Join(failures...)
}

func (a *App) runScheduler(ctx context.Context) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(a.logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLogger(cronLogger), cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, task := range a.tasks {
		scheduler.Schedule(task, cron.FuncJob(func() {
			if err := task.runOnce(ctx); err != nil && ctx.Err() == nil {
				a.logger.ErrorContext(ctx, "run scheduled task", "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}
