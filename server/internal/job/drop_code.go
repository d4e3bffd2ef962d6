package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
	"vaiven/internal/passcode"
	"vaiven/internal/text"
)

const (
	dropCodeDigitCount      = 4
	maxDropCodeAttemptCount = 3
)

// checkDropCode compares input with the code of the locked job. It records a wrong code and returns a committedError.
func (s *Service) checkDropCode(ctx context.Context, tx *db.Tx, job *record, idempotencyKey string, input *string) error {
	failedAttemptCount, err := tx.CountDropCodeAttempts(ctx, job.ID)
	if err != nil {
		return fmt.Errorf("count drop-off code attempts of job %s: %w", job.ID, err)
	}
	supportParams := i18n.Params{"contact": s.Config.SupportContact, "reference": job.Reference}
	if failedAttemptCount >= maxDropCodeAttemptCount {
		return ErrDropCodeBlocked.WithParams(supportParams).WithDetails(api.ErrorDetails{RemainingAttemptCount: new(0)})
	}
	if text.NormalizeOptional(input) == nil {
		return apperror.NewFieldError("dropCode")
	}
	enteredCode := passcode.Normalize(*input)
	if enteredCode == *job.DropCode {
		return nil
	}

	insertedCount, err := tx.InsertDropCodeAttempt(ctx, db.InsertDropCodeAttemptParams{
		JobID: job.ID, IdempotencyKey: idempotencyKey, EnteredCode: enteredCode,
	})
	if err != nil {
		return fmt.Errorf("record drop-off code attempt of job %s: %w", job.ID, err)
	}
	s.publishJobUpdate(tx, job, job.listPartyIDs())
	remainingCount := maxDropCodeAttemptCount - failedAttemptCount - int(insertedCount)
	details := api.ErrorDetails{RemainingAttemptCount: &remainingCount}
	if remainingCount == 0 {
		return committedError{ErrLastWrongDropCode.WithParams(supportParams).WithDetails(details)}
	}
	return committedError{ErrWrongDropCode.WithDetails(details)}
}

// ResetDropCode deletes the failed attempts of an active delivery, which lifts a block.
func (s *Service) ResetDropCode(ctx context.Context, tx *db.Tx, jobID uuid.UUID) error {
	job, err := lockJob(ctx, tx, jobID)
	if err != nil {
		return err
	}
	if !job.Active || job.DropCode == nil {
		return ErrInvalidTransition
	}
	s.publishJobUpdate(tx, job, job.listPartyIDs())
	return tx.DeleteDropCodeAttempts(ctx, jobID)
}
