package job

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"vaiven/api"
	"vaiven/internal/db"
)

const (
	orderAcceptanceTimeout = 5 * time.Minute
	inactivityTimeout      = 2 * time.Hour
	// maxDispatchAttemptCount bounds the retries of one call. The sweep continues after that.
	maxDispatchAttemptCount = 20
)

// calculateDeadline returns the deadline of a job that enters status at now, or nil for a final status.
func calculateDeadline(status api.JobStatus, now time.Time) *time.Time {
	switch {
	case status == api.JobStatusPlaced:
		return new(now.Add(orderAcceptanceTimeout))
	case status == api.JobStatusRequested:
		return &now
	case slices.Contains(assignedStatuses, status):
		return new(now.Add(inactivityTimeout))
	default:
		return nil
	}
}

// DeadlineArgs is the River job that processes one deadline.
type DeadlineArgs struct {
	JobID uuid.UUID `json:"jobId"`
}

// Kind implements river.JobArgs.
func (DeadlineArgs) Kind() string { return "job_deadline" }

// moveDeadline saves the locked job with a new deadline and schedules it.
func (s *Service) moveDeadline(ctx context.Context, tx *db.Tx, job *record, deadline time.Time) error {
	job.DeadlineAt = &deadline
	if err := saveJob(ctx, tx, job); err != nil {
		return err
	}
	return s.scheduleDeadline(ctx, tx, job)
}

// scheduleDeadline enqueues a future deadline, and processes a due one directly after the commit.
// SweepDeadlines covers a crash in either case.
func (s *Service) scheduleDeadline(ctx context.Context, tx *db.Tx, job *record) error {
	if job.DeadlineAt == nil {
		return nil
	}
	if job.DeadlineAt.After(s.Clock.Now()) {
		_, err := s.Queue.InsertTx(ctx, tx.Pgx, DeadlineArgs{JobID: job.ID}, &river.InsertOpts{ScheduledAt: *job.DeadlineAt})
		return err
	}
	tx.AfterCommit(func(ctx context.Context) {
		if err := s.ProcessDeadline(ctx, job.ID); err != nil {
			s.Logger.ErrorContext(ctx, "process deadline", "job_id", job.ID, "error", err)
		}
	})
	return nil
}

// SweepDeadlines processes every overdue job.
func (s *Service) SweepDeadlines(ctx context.Context) error {
	jobIDs, err := s.Store.ListOverdueJobIDs(ctx, s.Clock.Now())
	for _, jobID := range jobIDs {
		err = errors.Join(err, s.ProcessDeadline(ctx, jobID))
	}
	return err
}

// ProcessDeadline dispatches or cancels the job if its deadline has passed. It is idempotent.
func (s *Service) ProcessDeadline(ctx context.Context, jobID uuid.UUID) error {
	for range maxDispatchAttemptCount {
		err := s.Store.WithTx(ctx, func(tx *db.Tx) error { return s.processDeadlineInTx(ctx, tx, jobID) })
		if !errors.Is(err, errCandidateUnavailable) {
			return err
		}
	}
	return nil
}

func (s *Service) processDeadlineInTx(ctx context.Context, tx *db.Tx, jobID uuid.UUID) error {
	job, err := lockJob(ctx, tx, jobID)
	switch {
	case err != nil:
		return err
	case !job.Active || job.DeadlineAt.After(s.Clock.Now()):
		return nil
	case job.Status == api.JobStatusPlaced:
		return s.applyTransition(ctx, tx, job, Viewer{Role: roleServer}, actionTimeOut)
	case job.Status == api.JobStatusRequested:
		return s.dispatchJob(ctx, tx, job)
	default:
		return s.cancelIfInactive(ctx, tx, job)
	}
}

// cancelIfInactive cancels an assigned job unless its driver has reported a position recently.
// Reports do not move the deadline themselves, which would cost a job update per report.
func (s *Service) cancelIfInactive(ctx context.Context, tx *db.Tx, job *record) error {
	state, err := s.LockDriver(ctx, tx, *job.DriverID)
	if err != nil {
		return err
	}
	if state.ReportedAt != nil && s.Clock.Now().Sub(*state.ReportedAt) < inactivityTimeout {
		return s.moveDeadline(ctx, tx, job, state.ReportedAt.Add(inactivityTimeout))
	}
	return s.applyTransition(ctx, tx, job, Viewer{Role: roleServer}, actionTimeOut)
}
