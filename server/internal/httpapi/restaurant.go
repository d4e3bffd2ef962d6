package httpapi

import (
	"context"

	"vaiven/api"
)

// ListRestaurants handles GET /restaurants.
func (h *Handler) ListRestaurants(ctx context.Context, request api.ListRestaurantsRequestObject) (api.ListRestaurantsResponseObject, error) {
	restaurants, err := h.Restaurants.ListRestaurants(ctx, request.Params)
	return api.ListRestaurants200JSONResponse(restaurants), err
}

// CreateRestaurant handles POST /restaurants.
func (h *Handler) CreateRestaurant(ctx context.Context, request api.CreateRestaurantRequestObject) (api.CreateRestaurantResponseObject, error) {
	restaurant, err := h.Restaurants.CreateRestaurant(ctx, getProfileID(ctx), *request.Body)
	return api.CreateRestaurant201JSONResponse(restaurant), err
}

// GetRestaurant handles GET /restaurants/{id}.
func (h *Handler) GetRestaurant(ctx context.Context, request api.GetRestaurantRequestObject) (api.GetRestaurantResponseObject, error) {
	restaurant, err := h.Restaurants.GetRestaurant(ctx, getProfileID(ctx), request.ID, request.Params)
	return api.GetRestaurant200JSONResponse(restaurant), err
}

// UpdateRestaurant handles PATCH /restaurants/{id}.
func (h *Handler) UpdateRestaurant(ctx context.Context, request api.UpdateRestaurantRequestObject) (api.UpdateRestaurantResponseObject, error) {
	restaurant, err := h.Restaurants.UpdateRestaurant(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.UpdateRestaurant200JSONResponse(restaurant), err
}
