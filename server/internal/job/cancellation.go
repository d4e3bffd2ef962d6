package job

import (
	"context"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/clock"
	"vaiven/internal/db"
	"vaiven/internal/pricing"
	"vaiven/internal/text"
)

// noShowDelay is the time after arrival from which a driver may report a no-show.
const noShowDelay = 5 * time.Minute

// calculateCancellationFee returns the fee that applies if role cancels job now.
func calculateCancellationFee(job db.Job, role api.Role) int64 {
	if role != api.RoleCustomer || job.Status != api.JobStatusAccepted {
		return 0
	}
	return pricing.CalculateCancellationFee(job.FareEstimate)
}

// calculateNoShowWaitMs returns the time until a no-show may be reported, or nil unless the driver has arrived.
func calculateNoShowWaitMs(job db.Job, now time.Time) *int {
	if job.Status != api.JobStatusArrived {
		return nil
	}
	return new(clock.CountMilliseconds(now, job.UpdatedAt.Add(noShowDelay)))
}

// CancelJob cancels a job as its customer or its restaurant. It returns ErrFeeChanged if the fee
// exceeds request.ExpectedFee.
func (s *Service) CancelJob(ctx context.Context, profileID, jobID uuid.UUID, request api.CancellationRequest) (api.Job, error) {
	actorRoles := roles{api.RoleCustomer, api.RoleRestaurant}
	return s.updateJob(ctx, profileID, jobID, actorRoles, func(tx *db.Tx, job *record, actor Viewer) error {
		fee := calculateCancellationFee(job.Job, actor.Role)
		if request.ExpectedFee != nil && fee > *request.ExpectedFee {
			return ErrFeeChanged.WithDetails(api.ErrorDetails{Fee: &fee})
		}
		job.CancellationFee, job.transitionReason = fee, text.NormalizeOptional(request.Reason)
		return s.applyTransition(ctx, tx, job, actor, api.JobActionCancel)
	})
}

// WithdrawFromJob is the driver's "Can't complete". Before pickup it returns the job to dispatch.
// After pickup, or for a no-show, it cancels the job.
func (s *Service) WithdrawFromJob(ctx context.Context, driverID, jobID uuid.UUID, request api.WithdrawalRequest) (api.Job, error) {
	return s.updateJob(ctx, driverID, jobID, driverRoles, func(tx *db.Tx, job *record, actor Viewer) error {
		job.transitionReason = text.NormalizeOptional(request.Reason)
		if request.NoShow == nil || !*request.NoShow {
			return s.applyTransition(ctx, tx, job, actor, api.JobActionWithdraw)
		}
		if waitMs := calculateNoShowWaitMs(job.Job, s.Clock.Now()); waitMs != nil && *waitMs > 0 {
			return ErrNoShowTooEarly
		}
		return s.applyTransition(ctx, tx, job, actor, api.JobActionReportNoShow)
	})
}

// CancelAsHost cancels any active job without a fee.
func (s *Service) CancelAsHost(ctx context.Context, tx *db.Tx, jobID uuid.UUID, reason string) error {
	job, err := lockJob(ctx, tx, jobID)
	if err != nil {
		return err
	}
	job.transitionReason = text.NormalizeOptional(&reason)
	return s.applyTransition(ctx, tx, job, Viewer{Role: roleHost}, api.JobActionCancel)
}
