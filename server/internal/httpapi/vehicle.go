package httpapi

import (
	"context"

	"vaiven/api"
)

// ListVehicles handles GET /fleets/{id}/vehicles.
func (h *Handler) ListVehicles(ctx context.Context, request api.ListVehiclesRequestObject) (api.ListVehiclesResponseObject, error) {
	vehicles, err := h.Fleets.ListVehicles(ctx, getProfileID(ctx), request.ID, request.Params)
	return api.ListVehicles200JSONResponse(vehicles), err
}

// CreateVehicle handles POST /fleets/{id}/vehicles.
func (h *Handler) CreateVehicle(ctx context.Context, request api.CreateVehicleRequestObject) (api.CreateVehicleResponseObject, error) {
	vehicle, err := h.Fleets.CreateVehicle(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.CreateVehicle201JSONResponse(vehicle), err
}

// GetVehicle handles GET /vehicles/{id}.
func (h *Handler) GetVehicle(ctx context.Context, request api.GetVehicleRequestObject) (api.GetVehicleResponseObject, error) {
	vehicle, err := h.Fleets.GetVehicle(ctx, getProfileID(ctx), request.ID)
	return api.GetVehicle200JSONResponse(vehicle), err
}

// UpdateVehicle handles PATCH /vehicles/{id}.
func (h *Handler) UpdateVehicle(ctx context.Context, request api.UpdateVehicleRequestObject) (api.UpdateVehicleResponseObject, error) {
	vehicle, err := h.Fleets.UpdateVehicle(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.UpdateVehicle200JSONResponse(vehicle), err
}

// DeleteVehicle handles DELETE /vehicles/{id}.
func (h *Handler) DeleteVehicle(ctx context.Context, request api.DeleteVehicleRequestObject) (api.DeleteVehicleResponseObject, error) {
	return api.DeleteVehicle204Response{}, h.Fleets.DeleteVehicle(ctx, getProfileID(ctx), request.ID)
}
