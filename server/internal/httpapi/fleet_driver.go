package httpapi

import (
	"context"

	"vaiven/api"
)

// ListFleetDrivers handles GET /fleets/{id}/drivers.
func (h *Handler) ListFleetDrivers(ctx context.Context, request api.ListFleetDriversRequestObject) (api.ListFleetDriversResponseObject, error) {
	drivers, err := h.Fleets.ListDrivers(ctx, getProfileID(ctx), request.ID, request.Params)
	return api.ListFleetDrivers200JSONResponse(drivers), err
}

// InviteFleetDriver handles POST /fleets/{id}/drivers.
func (h *Handler) InviteFleetDriver(ctx context.Context, request api.InviteFleetDriverRequestObject) (api.InviteFleetDriverResponseObject, error) {
	invite, err := h.Fleets.InviteDriver(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.InviteFleetDriver201JSONResponse(invite), err
}

// GetFleetDriver handles GET /fleets/{id}/drivers/{inviteId}.
func (h *Handler) GetFleetDriver(ctx context.Context, request api.GetFleetDriverRequestObject) (api.GetFleetDriverResponseObject, error) {
	driver, err := h.Fleets.GetDriver(ctx, getProfileID(ctx), request.ID, request.InviteID)
	return api.GetFleetDriver200JSONResponse(driver), err
}

// UpdateFleetDriver handles PATCH /fleets/{id}/drivers/{inviteId}.
func (h *Handler) UpdateFleetDriver(ctx context.Context, request api.UpdateFleetDriverRequestObject) (api.UpdateFleetDriverResponseObject, error) {
	driver, err := h.Fleets.UpdateDriver(ctx, getProfileID(ctx), request.ID, request.InviteID, *request.Body)
	return api.UpdateFleetDriver200JSONResponse(driver), err
}

// RemoveFleetDriver handles DELETE /fleets/{id}/drivers/{inviteId}.
func (h *Handler) RemoveFleetDriver(ctx context.Context, request api.RemoveFleetDriverRequestObject) (api.RemoveFleetDriverResponseObject, error) {
	return api.RemoveFleetDriver204Response{}, h.Fleets.RemoveDriver(ctx, getProfileID(ctx), request.ID, request.InviteID)
}

// ListFleetPositions handles GET /fleets/{id}/positions.
func (h *Handler) ListFleetPositions(ctx context.Context, request api.ListFleetPositionsRequestObject) (api.ListFleetPositionsResponseObject, error) {
	positions, err := h.Fleets.ListPositions(ctx, getProfileID(ctx), request.ID)
	return api.ListFleetPositions200JSONResponse(positions), err
}
