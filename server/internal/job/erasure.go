package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/internal/db"
)

// EraseAccount removes what profileID supplied from its jobs, and keeps their amounts and dates. It
// returns ErrActiveJobExists while the account has an active job in any role. The caller has locked the profile.
func (s *Service) EraseAccount(ctx context.Context, tx *db.Tx, profileID uuid.UUID) error {
	hasActiveJob, err := tx.HasActiveJobInAnyRole(ctx, profileID)
	if err != nil {
		return fmt.Errorf("find active jobs of profile %s: %w", profileID, err)
	}
	if hasActiveJob {
		return ErrActiveJobExists
	}
	for _, anonymizeJobs := range []func(context.Context, uuid.UUID) error{
		tx.AnonymizeCustomerJobs, tx.AnonymizeDriverJobs, tx.AnonymizeRestaurantJobs, tx.AnonymizeActorEvents,
	} {
		if err := anonymizeJobs(ctx, profileID); err != nil {
			return fmt.Errorf("anonymize jobs of profile %s: %w", profileID, err)
		}
	}
	return nil
}
