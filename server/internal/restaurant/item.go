package restaurant

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/idempotency"
	"vaiven/internal/text"
)

// CreateItem appends an item to a category.
func (s *Service) CreateItem(ctx context.Context, ownerID, categoryID uuid.UUID, input api.MenuItemInput) (api.MenuItem, error) {
	if err := s.normalizeItemFields(&input.Name, input.Description, &input.Price); err != nil {
		return api.MenuItem{}, err
	}
	var created db.MenuItem
	err := s.editRestaurant(ctx, ownerID, func(tx *db.Tx, owned db.Restaurant) error {
		if _, err := tx.GetMenuCategory(ctx, db.GetMenuCategoryParams{ID: categoryID, RestaurantID: owned.ID}); err != nil {
			return err
		}
		itemCount, err := tx.CountMenuItems(ctx, owned.ID)
		if err != nil {
			return err
		}
		if itemCount >= maxItemCount {
			return ErrMenuFull
		}
		if err := s.claimImage(ctx, tx, ownerID, input.ImageURL); err != nil {
			return err
		}
		created, err = tx.CreateMenuItem(ctx, db.CreateMenuItemParams{
			CategoryID:  categoryID,
			Name:        input.Name,
			Description: input.Description,
			Price:       input.Price,
			Available:   input.Available,
			ImageURL:    input.ImageURL,
		})
		if err != nil {
			return err
		}
		return idempotency.StoreResult(ctx, tx, toAPIItem(created))
	})
	return toAPIItem(created), err
}

// UpdateItem applies the fields present in update. An item moved to another category without a
// sort is appended to it.
func (s *Service) UpdateItem(ctx context.Context, ownerID, itemID uuid.UUID, update api.MenuItemUpdate) (api.MenuItem, error) {
	if err := s.normalizeItemFields(update.Name, update.Description, update.Price); err != nil {
		return api.MenuItem{}, err
	}
	var updated db.MenuItem
	err := s.editRestaurant(ctx, ownerID, func(tx *db.Tx, owned db.Restaurant) error {
		item, err := tx.GetMenuItem(ctx, db.GetMenuItemParams{ID: itemID, RestaurantID: owned.ID})
		if err != nil {
			return err
		}
		if err := moveItem(ctx, tx, owned.ID, item, update); err != nil {
			return err
		}
		imageURL := applyImageUpdate(item.ImageURL, update.ImageURL)
		if err := s.claimImage(ctx, tx, ownerID, imageURL); err != nil {
			return err
		}
		updated, err = tx.UpdateMenuItem(ctx, db.UpdateMenuItemParams{
			ID:          itemID,
			Name:        update.Name,
			Description: update.Description,
			Price:       update.Price,
			Available:   update.Available,
			ImageURL:    imageURL,
		})
		return err
	})
	return toAPIItem(updated), err
}

// DeleteItem deletes an item. Past orders keep their snapshots.
func (s *Service) DeleteItem(ctx context.Context, ownerID, itemID uuid.UUID) error {
	return s.editRestaurant(ctx, ownerID, func(tx *db.Tx, owned db.Restaurant) error {
		item, err := tx.GetMenuItem(ctx, db.GetMenuItemParams{ID: itemID, RestaurantID: owned.ID})
		if err != nil {
			return err
		}
		if err := tx.DeleteMenuItem(ctx, itemID); err != nil {
			return err
		}
		if err := tx.RenumberMenuItems(ctx, db.RenumberMenuItemsParams{CategoryID: item.CategoryID}); err != nil {
			return err
		}
		return idempotency.StoreResult(ctx, tx, nil)
	})
}

func moveItem(ctx context.Context, tx *db.Tx, restaurantID uuid.UUID, item db.MenuItem, update api.MenuItemUpdate) error {
	targetID := item.CategoryID
	if update.CategoryID != nil {
		targetID = *update.CategoryID
	}
	if targetID == item.CategoryID && update.Sort == nil {
		return nil
	}
	if _, err := tx.GetMenuCategory(ctx, db.GetMenuCategoryParams{ID: targetID, RestaurantID: restaurantID}); err != nil {
		return err
	}
	if err := tx.MoveMenuItem(ctx, db.MoveMenuItemParams{ID: item.ID, CategoryID: targetID, Sort: update.Sort}); err != nil {
		return err
	}
	for _, categoryID := range slices.Compact([]uuid.UUID{item.CategoryID, targetID}) {
		if err := tx.RenumberMenuItems(ctx, db.RenumberMenuItemsParams{CategoryID: categoryID, MovedID: item.ID}); err != nil {
			return err
		}
	}
	return nil
}

// normalizeItemFields normalizes and validates the fields that are not nil.
func (s *Service) normalizeItemFields(name, description *string, price *int64) error {
	if price != nil && *price < s.Currency.ToMinorUnits(1) {
		return ErrPriceTooLow
	}
	text.NormalizeInPlace(description)
	return text.NormalizeRequired("name", name)
}

func toAPIItem(row db.MenuItem) api.MenuItem {
	return api.MenuItem{
		ID:          row.ID,
		CategoryID:  row.CategoryID,
		Name:        row.Name,
		Description: row.Description,
		Price:       row.Price,
		Available:   row.Available,
		ImageURL:    row.ImageURL,
		Sort:        row.Sort,
	}
}
