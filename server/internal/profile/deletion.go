package profile

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/job"
)

// DeleteAccount erases the profile and everything that it supplied, in one transaction. Its past jobs
// keep their amounts and dates. It returns job.ErrActiveJobExists during an active job in any role.
func (s *Service) DeleteAccount(ctx context.Context, profileID uuid.UUID) error {
	if err := s.stopOffersIfDeletable(ctx, profileID); err != nil {
		return err
	}
	return s.Store.WithTx(ctx, func(tx *db.Tx) error {
		// Job creation and acceptance lock this row too, so no job starts after the check in Jobs.EraseAccount.
		if _, err := tx.LockProfile(ctx, profileID); err != nil {
			return db.ReplaceNoRows(err, apperror.ErrUnauthenticated)
		}
		// The first three find their rows through the ownership records that the later ones remove.
		for _, eraseRecords := range []func(context.Context, *db.Tx, uuid.UUID) error{
			eraseStoredResponses, s.Ratings.EraseAccount, s.Jobs.EraseAccount,
			s.Restaurants.EraseAccount, s.Fleets.EraseAccount, s.Media.EraseAccount,
		} {
			if err := eraseRecords(ctx, tx, profileID); err != nil {
				return fmt.Errorf("erase records of profile %s: %w", profileID, err)
			}
		}
		tx.AfterCommit(func(context.Context) { s.Publisher.CloseAccountSockets(profileID) })
		// Sessions, saved addresses, notifications, chat messages and share links go by cascade.
		return tx.DeleteProfile(ctx, profileID)
	})
}

// stopOffersIfDeletable passes a pending offer on to the next driver.
// It checks for active jobs first, so that a refused deletion leaves the driver online.
func (s *Service) stopOffersIfDeletable(ctx context.Context, profileID uuid.UUID) error {
	hasActiveJob, err := s.Store.HasActiveJobInAnyRole(ctx, profileID)
	if err != nil {
		return fmt.Errorf("find active jobs of profile %s: %w", profileID, err)
	}
	if hasActiveJob {
		return job.ErrActiveJobExists
	}
	return s.Drivers.StopOffers(ctx, profileID)
}

func eraseStoredResponses(ctx context.Context, tx *db.Tx, profileID uuid.UUID) error {
	return tx.EraseIdempotentResponses(ctx, profileID)
}
