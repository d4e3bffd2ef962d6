package admin

import (
	"context"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/notification"
)

// ResetDropCode clears a delivery's wrong drop-off code attempts.
func (s *Service) ResetDropCode(ctx context.Context, jobID uuid.UUID) (AuditRecord, error) {
	return s.commitWithAuditRecord(ctx, "reset-drop-code", jobID, func(tx *db.Tx) error {
		return s.Jobs.ResetDropCode(ctx, tx, jobID)
	})
}

// CancelJob cancels an active job without a fee.
func (s *Service) CancelJob(ctx context.Context, jobID uuid.UUID, reason string) (AuditRecord, error) {
	return s.commitWithAuditRecord(ctx, "cancel-job", jobID, func(tx *db.Tx) error {
		return s.Jobs.CancelAsHost(ctx, tx, jobID, reason)
	})
}

// SuspendAccount blocks the account's new jobs, stops its offers and closes its restaurant.
// Its active jobs can finish.
func (s *Service) SuspendAccount(ctx context.Context, profileID uuid.UUID) (AuditRecord, error) {
	record, err := s.commitWithAuditRecord(ctx, "suspend-account", profileID, func(tx *db.Tx) error {
		if err := s.setSuspendedAt(ctx, tx, profileID, new(s.Clock.Now()), "account_suspended"); err != nil {
			return err
		}
		return tx.CloseOwnedRestaurant(ctx, profileID)
	})
	if err != nil {
		return record, err
	}
	return record, s.Drivers.StopOffers(ctx, profileID)
}

// ReinstateAccount ends the account's suspension.
func (s *Service) ReinstateAccount(ctx context.Context, profileID uuid.UUID) (AuditRecord, error) {
	return s.commitWithAuditRecord(ctx, "reinstate-account", profileID, func(tx *db.Tx) error {
		return s.setSuspendedAt(ctx, tx, profileID, nil, "account_reinstated")
	})
}

func (s *Service) setSuspendedAt(ctx context.Context, tx *db.Tx, profileID uuid.UUID, suspendedAt *time.Time, notificationKind string) error {
	if _, err := tx.SetProfileSuspendedAt(ctx, db.SetProfileSuspendedAtParams{ID: profileID, SuspendedAt: suspendedAt}); err != nil {
		return db.ReplaceNoRows(err, apperror.ErrNotFound)
	}
	return s.Notifications.Notify(ctx, tx, notification.Notification{
		ProfileID: profileID, Category: api.NotificationCategoryAccount, Kind: notificationKind,
	})
}

// SuspendRestaurant closes and unlists a restaurant. Its owner keeps the other roles.
func (s *Service) SuspendRestaurant(ctx context.Context, restaurantID uuid.UUID) (AuditRecord, error) {
	return s.commitWithAuditRecord(ctx, "suspend-restaurant", restaurantID, func(tx *db.Tx) error {
		return s.Restaurants.SetSuspended(ctx, tx, restaurantID, true)
	})
}

// ReinstateRestaurant lists a restaurant again. It stays closed until its owner opens it.
func (s *Service) ReinstateRestaurant(ctx context.Context, restaurantID uuid.UUID) (AuditRecord, error) {
	return s.commitWithAuditRecord(ctx, "reinstate-restaurant", restaurantID, func(tx *db.Tx) error {
		return s.Restaurants.SetSuspended(ctx, tx, restaurantID, false)
	})
}
