package restaurant

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/job"
	"vaiven/internal/pagination"
	"vaiven/internal/text"
)

// listKey is the sort key of the restaurant list: open restaurants first, then by distance.
type listKey struct {
	IsOpen    bool
	DistanceM float64
	ID        uuid.UUID
}

// ListRestaurants returns the restaurants within delivery range whose name, cuisine or dishes
// contain every word of params.Q.
func (s *Service) ListRestaurants(ctx context.Context, params api.ListRestaurantsParams) (api.RestaurantList, error) {
	destination := geo.Point{Lat: params.Lat, Lng: params.Lng}
	page, err := pagination.Parse(params.Cursor, params.Limit, listKey{IsOpen: true})
	if err != nil {
		return api.RestaurantList{}, err
	}
	query := text.NormalizeQuery(params.Q)

	list := api.RestaurantList{Items: []api.Restaurant{}}
	err = s.Store.WithTx(ctx, func(tx *db.Tx) error {
		// The best index depends on the values: position for a common word, trigrams for a rare one.
		if err := tx.ForceCustomPlans(ctx); err != nil {
			return fmt.Errorf("force custom plans: %w", err)
		}
		rows, err := listOpenThenClosed(ctx, tx, destination, query, page)
		if err != nil {
			return fmt.Errorf("list nearest restaurants: %w", err)
		}
		rows, list.NextCursor = pagination.Cut(page, rows, func(row db.ListNearestRestaurantsRow) listKey {
			return listKey{IsOpen: row.Restaurant.IsOpen, DistanceM: row.DistanceM, ID: row.Restaurant.ID}
		})
		for _, row := range rows {
			list.Items = append(list.Items, s.describeDelivery(row.Restaurant, destination))
		}
		return addMatchedDishes(ctx, tx, list.Items, query)
	})
	return list, err
}

func listOpenThenClosed(
	ctx context.Context, tx *db.Tx, destination geo.Point, query string, page pagination.Page[listKey],
) ([]db.ListNearestRestaurantsRow, error) {
	listAfter := func(key listKey, rowLimit int) ([]db.ListNearestRestaurantsRow, error) {
		return tx.ListNearestRestaurants(ctx, db.ListNearestRestaurantsParams{
			Lat:            destination.Lat,
			Lng:            destination.Lng,
			RadiusM:        job.MaxDeliveryDistanceM,
			Query:          query,
			IsOpen:         key.IsOpen,
			AfterDistanceM: key.DistanceM,
			AfterID:        key.ID,
			RowLimit:       rowLimit,
		})
	}
	rows, err := listAfter(page.After, page.RowLimit())
	if err != nil || !page.After.IsOpen || len(rows) == page.RowLimit() {
		return rows, err
	}
	closedRows, err := listAfter(listKey{IsOpen: false}, page.RowLimit()-len(rows))
	return append(rows, closedRows...), err
}

func addMatchedDishes(ctx context.Context, tx *db.Tx, restaurants []api.Restaurant, query string) error {
	if query == "" {
		return nil
	}
	restaurantIDs := make([]uuid.UUID, len(restaurants))
	for index, restaurant := range restaurants {
		restaurantIDs[index] = restaurant.ID
	}
	dishes, err := tx.ListMatchedDishes(ctx, db.ListMatchedDishesParams{RestaurantIds: restaurantIDs, Query: query})
	if err != nil {
		return fmt.Errorf("list matched dishes: %w", err)
	}
	for _, dish := range dishes {
		restaurants[slices.Index(restaurantIDs, dish.RestaurantID)].MatchedDish = &dish.Name
	}
	return nil
}
