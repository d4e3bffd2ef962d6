package job

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/geo"
)

// MaxDeliveryDistanceM is the straight-line distance within which a restaurant delivers.
const MaxDeliveryDistanceM = 10_000

func (s *Service) priceOrder(ctx context.Context, order api.FoodInput, drop geo.Point) (pricedJob, error) {
	if err := drop.Validate(); err != nil {
		return pricedJob{}, err
	}
	restaurant, err := s.Store.GetOrderRestaurant(ctx, order.RestaurantID)
	if err != nil {
		return pricedJob{}, fmt.Errorf("get restaurant %s: %w", order.RestaurantID, db.ReplaceNoRows(err, ErrRestaurantUnlisted))
	}
	if !restaurant.IsOpen {
		return pricedJob{}, ErrRestaurantClosed
	}
	pickup := geo.Point{Lat: restaurant.Lat, Lng: restaurant.Lng}
	if math.Round(geo.CalculateDistanceM(pickup, drop)) > MaxDeliveryDistanceM {
		return pricedJob{}, ErrOutsideDeliveryArea
	}
	food, err := s.priceOrderLines(ctx, order)
	if err != nil {
		return pricedJob{}, err
	}
	route, err := s.calculateRoute(ctx, pickup, drop)
	if err != nil {
		return pricedJob{}, err
	}
	option := s.priceOption(s.Config.Fares.Food, route)
	option.Total += food.Subtotal
	food.DeliveryFee, food.Total = option.FareEstimate, option.Total
	return pricedJob{pickup: pickup, route: route, options: []api.QuoteOption{option}, food: &food, restaurant: restaurant}, nil
}

// priceOrderLines returns the lines and the subtotal at the menu's current prices. Its error lists
// the items that are sold out, deleted or on another restaurant's menu.
func (s *Service) priceOrderLines(ctx context.Context, order api.FoodInput) (api.FoodQuote, error) {
	itemIDs := make([]uuid.UUID, len(order.Lines))
	for index, line := range order.Lines {
		itemIDs[index] = line.MenuItemID
	}
	items, err := s.Store.ListOrderableMenuItems(ctx, db.ListOrderableMenuItemsParams{Ids: itemIDs, RestaurantID: order.RestaurantID})
	if err != nil {
		return api.FoodQuote{}, fmt.Errorf("list menu items of restaurant %s: %w", order.RestaurantID, err)
	}

	var food api.FoodQuote
	var unavailableIDs []uuid.UUID
	for _, line := range order.Lines {
		index := slices.IndexFunc(items, func(item db.ListOrderableMenuItemsRow) bool { return item.ID == line.MenuItemID })
		if index < 0 {
			unavailableIDs = append(unavailableIDs, line.MenuItemID)
			continue
		}
		item := items[index]
		food.Lines = append(food.Lines, api.OrderLine{MenuItemID: item.ID, NameSnapshot: item.Name, PriceSnapshot: item.Price, Qty: line.Qty})
		food.Subtotal += item.Price * int64(line.Qty)
	}
	if len(unavailableIDs) > 0 {
		return api.FoodQuote{}, ErrItemsUnavailable.WithDetails(api.ErrorDetails{MenuItemIds: &unavailableIDs})
	}
	return food, nil
}
