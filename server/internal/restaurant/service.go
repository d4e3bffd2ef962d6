// Package restaurant manages restaurants and their menus. Orders are jobs; see package job.
package restaurant

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/media"
	"vaiven/internal/notification"
	"vaiven/internal/pricing"
)

// Service manages restaurants and their menus.
type Service struct {
	Store          *db.Store
	Media          *media.Service
	Notifications  *notification.Service
	Currency       pricing.Currency
	DeliveryRate   pricing.Rate
	SupportContact string
}

// editRestaurant calls edit in a transaction that has locked the restaurant of ownerID, then
// refreshes its search text. The lock serializes changes to the menu's order.
func (s *Service) editRestaurant(ctx context.Context, ownerID uuid.UUID, edit func(tx *db.Tx, owned db.Restaurant) error) error {
	return s.Store.WithTx(ctx, func(tx *db.Tx) error {
		owned, err := tx.LockOwnedRestaurant(ctx, ownerID)
		if err != nil {
			return db.ReplaceNoRows(err, apperror.ErrNotFound)
		}
		if err := edit(tx, owned); err != nil {
			// Every query of edit is restricted to owned, so a missing row is unknown or someone else's.
			return db.ReplaceNoRows(fmt.Errorf("edit restaurant %s: %w", owned.ID, err), apperror.ErrNotFound)
		}
		return tx.RefreshRestaurantSearchText(ctx, owned.ID)
	})
}

func (s *Service) claimImage(ctx context.Context, tx *db.Tx, ownerID uuid.UUID, imageURL *string) error {
	if imageURL == nil {
		return nil
	}
	return s.Media.ClaimUpload(ctx, tx, ownerID, *imageURL)
}

// applyImageUpdate returns the image URL that results from the imageUrl field of a partial update.
func applyImageUpdate(currentURL *string, update nullable.Nullable[string]) *string {
	switch {
	case !update.IsSpecified():
		return currentURL
	case update.IsNull():
		return nil
	default:
		return new(update.MustGet())
	}
}
