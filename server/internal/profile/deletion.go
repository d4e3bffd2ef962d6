package profile

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"

	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/job"
)

// DeleteAccount erases the profile and everything that it supplied, in one transaction. Its past jobs
// keep their amounts and dates. It returns job.ErrActiveJobExists during an active job in any role.
func (s *Service) DeleteAccount(ctx context.Context, profileID uuid.UUID) error {
	// This check precedes StopOffers, so that a rejected deletion leaves the driver online.
	if err := checkNoActiveJob(ctx, s.Store.Queries, profileID); err != nil {
		return err
	}
	if err := s.Drivers.StopOffers(ctx, profileID); err != nil {
		return err
	}
	// Erasure locks rows of every domain, so no lock order can cover it. To avoid a deadlock, it rolls
	// back when a row is locked, and retries until ctx ends.
	for {
		err := s.Store.WithTx(ctx, func(tx *db.Tx) error { return s.eraseAccount(ctx, tx, profileID) })
		if !db.HasErrorCode(err, pgerrcode.LockNotAvailable) {
			return err
		}
	}
}

func (s *Service) eraseAccount(ctx context.Context, tx *db.Tx, profileID uuid.UUID) error {
	// Job creation and acceptance lock this row too, so no job starts after the check below.
	if _, err := tx.LockProfileForDeletion(ctx, profileID); err != nil {
		return db.ReplaceNoRows(err, apperror.ErrUnauthenticated)
	}
	if err := checkNoActiveJob(ctx, tx.Queries, profileID); err != nil {
		return err
	}
	if err := tx.LimitLockWait(ctx); err != nil {
		return fmt.Errorf("set lock_timeout: %w", err)
	}
	// The jobs come first: once their rows are locked, no rating can add a comment.
	for _, eraseRecords := range []func(context.Context, uuid.UUID) error{
		tx.AnonymizeCustomerJobs, tx.AnonymizeDriverJobs, tx.AnonymizeRestaurantJobs, tx.AnonymizeActorEvents,
		tx.EraseRatingComments, tx.EraseIdempotentResponses, tx.EraseOwnedRestaurant, tx.DeleteInvitesToProfile,
	} {
		if err := eraseRecords(ctx, profileID); err != nil {
			return fmt.Errorf("erase records of profile %s: %w", profileID, err)
		}
	}
	if err := s.Fleets.ReleaseMembers(ctx, tx, profileID); err != nil {
		return err
	}
	tx.AfterCommit(func(ctx context.Context) {
		s.Publisher.CloseAccountSockets(profileID)
		// After a failure, the scheduled cleanup removes the files.
		if err := s.Media.RemoveUnreferencedUploads(ctx); err != nil {
			s.Logger.ErrorContext(ctx, "remove uploads of deleted account", "profile_id", profileID, "error", err)
		}
	})
	return tx.DeleteProfile(ctx, profileID)
}

func checkNoActiveJob(ctx context.Context, queries *db.Queries, profileID uuid.UUID) error {
	hasActiveJob, err := queries.HasActiveJobInAnyRole(ctx, profileID)
	if err != nil {
		return fmt.Errorf("find active jobs of profile %s: %w", profileID, err)
	}
	if hasActiveJob {
		return job.ErrActiveJobExists
	}
	return nil
}
