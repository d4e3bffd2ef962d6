package restaurant

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/idempotency"
	"vaiven/internal/text"
)

// A menu is sent whole, so its size is limited.
const (
	maxCategoryCount = 100
	maxItemCount     = 2000
)

// GetMenu returns the restaurant's categories and items in their order.
func (s *Service) GetMenu(ctx context.Context, viewerID, restaurantID uuid.UUID) (api.Menu, error) {
	if _, err := s.getVisibleRestaurant(ctx, viewerID, restaurantID); err != nil {
		return api.Menu{}, err
	}
	rows, err := s.Store.ListMenuCategories(ctx, restaurantID)
	if err != nil {
		return api.Menu{}, fmt.Errorf("list categories of restaurant %s: %w", restaurantID, err)
	}
	categories, err := s.loadCategories(ctx, rows...)
	return api.Menu{Categories: categories}, err
}

// CreateCategory appends an empty category to the menu.
func (s *Service) CreateCategory(ctx context.Context, ownerID, restaurantID uuid.UUID, input api.MenuCategoryInput) (api.MenuCategory, error) {
	if err := text.NormalizeRequired("name", &input.Name); err != nil {
		return api.MenuCategory{}, err
	}
	var created db.MenuCategory
	err := s.editRestaurant(ctx, ownerID, func(tx *db.Tx, owned db.Restaurant) (err error) {
		if owned.ID != restaurantID {
			return apperror.ErrNotFound
		}
		created, err = tx.CreateMenuCategory(ctx, db.CreateMenuCategoryParams{RestaurantID: restaurantID, Name: input.Name})
		if err != nil {
			return err
		}
		if created.Sort >= maxCategoryCount {
			return ErrMenuFull
		}
		return idempotency.StoreResult(ctx, tx, toAPICategory(created, nil))
	})
	return toAPICategory(created, nil), err
}

// UpdateCategory renames a category or moves it to another index.
func (s *Service) UpdateCategory(ctx context.Context, ownerID, categoryID uuid.UUID, update api.MenuCategoryUpdate) (api.MenuCategory, error) {
	if err := text.NormalizeRequired("name", update.Name); err != nil {
		return api.MenuCategory{}, err
	}
	var updated db.MenuCategory
	err := s.editRestaurant(ctx, ownerID, func(tx *db.Tx, owned db.Restaurant) (err error) {
		updated, err = tx.UpdateMenuCategory(ctx, db.UpdateMenuCategoryParams{
			ID: categoryID, RestaurantID: owned.ID, Name: update.Name, Sort: update.Sort,
		})
		if err != nil {
			return err
		}
		return tx.RenumberMenuCategories(ctx, db.RenumberMenuCategoriesParams{RestaurantID: owned.ID, MovedID: categoryID})
	})
	if err != nil {
		return api.MenuCategory{}, err
	}
	categories, err := s.loadCategories(ctx, updated)
	if err != nil {
		return api.MenuCategory{}, err
	}
	return categories[0], nil
}

// DeleteCategory deletes a category and its items. Past orders keep their snapshots.
func (s *Service) DeleteCategory(ctx context.Context, ownerID, categoryID uuid.UUID) error {
	return s.editRestaurant(ctx, ownerID, func(tx *db.Tx, owned db.Restaurant) error {
		if _, err := tx.DeleteMenuCategory(ctx, db.DeleteMenuCategoryParams{ID: categoryID, RestaurantID: owned.ID}); err != nil {
			return err
		}
		if err := tx.RenumberMenuCategories(ctx, db.RenumberMenuCategoriesParams{RestaurantID: owned.ID}); err != nil {
			return err
		}
		return idempotency.StoreResult(ctx, tx, nil)
	})
}

// loadCategories converts rows and loads their items.
func (s *Service) loadCategories(ctx context.Context, rows ...db.MenuCategory) ([]api.MenuCategory, error) {
	categoryIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		categoryIDs[index] = row.ID
	}
	itemRows, err := s.Store.ListMenuItems(ctx, categoryIDs)
	if err != nil {
		return nil, fmt.Errorf("list menu items: %w", err)
	}
	categories := make([]api.MenuCategory, len(rows))
	for index, row := range rows {
		categories[index] = toAPICategory(row, itemRows)
	}
	return categories, nil
}

// toAPICategory converts row with those of itemRows that belong to it.
func toAPICategory(row db.MenuCategory, itemRows []db.MenuItem) api.MenuCategory {
	items := []api.MenuItem{}
	for _, itemRow := range itemRows {
		if itemRow.CategoryID == row.ID {
			items = append(items, toAPIItem(itemRow))
		}
	}
	return api.MenuCategory{ID: row.ID, RestaurantID: row.RestaurantID, Name: row.Name, Sort: row.Sort, Items: items}
}
