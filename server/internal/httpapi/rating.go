package httpapi

import (
	"context"

	"vaiven/api"
)

// CreateRating handles POST /jobs/{id}/ratings.
func (h *Handler) CreateRating(ctx context.Context, request api.CreateRatingRequestObject) (api.CreateRatingResponseObject, error) {
	rating, err := h.Ratings.CreateRating(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.CreateRating201JSONResponse(rating), err
}
