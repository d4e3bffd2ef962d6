package restaurant

import (
	"context"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
	"vaiven/internal/notification"
)

// SetSuspended suspends or reinstates a restaurant for the host, and notifies its owner.
// Suspension closes and unlists it; active orders continue.
func (s *Service) SetSuspended(ctx context.Context, tx *db.Tx, restaurantID uuid.UUID, isSuspended bool) error {
	kind := "restaurant_reinstated"
	if isSuspended {
		kind = "restaurant_suspended"
	}
	ownerID, err := tx.SetRestaurantSuspended(ctx, db.SetRestaurantSuspendedParams{ID: restaurantID, Suspended: isSuspended})
	if err != nil {
		return db.ReplaceNoRows(err, apperror.ErrNotFound)
	}
	return s.Notifications.Notify(ctx, tx, notification.Notification{
		ProfileID: ownerID,
		Category:  api.NotificationCategoryAccount,
		Kind:      kind,
		Params:    i18n.Params{"supportContact": s.SupportContact},
	})
}
