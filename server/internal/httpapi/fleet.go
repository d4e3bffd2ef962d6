package httpapi

import (
	"context"

	"vaiven/api"
)

// CreateFleet handles POST /fleets.
func (h *Handler) CreateFleet(ctx context.Context, request api.CreateFleetRequestObject) (api.CreateFleetResponseObject, error) {
	fleet, err := h.Fleets.CreateFleet(ctx, getProfileID(ctx), *request.Body)
	return api.CreateFleet201JSONResponse(fleet), err
}

// GetFleet handles GET /fleets/{id}.
func (h *Handler) GetFleet(ctx context.Context, request api.GetFleetRequestObject) (api.GetFleetResponseObject, error) {
	fleet, err := h.Fleets.GetFleet(ctx, getProfileID(ctx), request.ID)
	return api.GetFleet200JSONResponse(fleet), err
}

// UpdateFleet handles PATCH /fleets/{id}.
func (h *Handler) UpdateFleet(ctx context.Context, request api.UpdateFleetRequestObject) (api.UpdateFleetResponseObject, error) {
	fleet, err := h.Fleets.RenameFleet(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.UpdateFleet200JSONResponse(fleet), err
}
