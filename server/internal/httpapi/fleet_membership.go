package httpapi

import (
	"context"

	"vaiven/api"
)

// ListOwnInvites handles GET /me/invites.
func (h *Handler) ListOwnInvites(ctx context.Context, _ api.ListOwnInvitesRequestObject) (api.ListOwnInvitesResponseObject, error) {
	invites, err := h.Fleets.ListOwnInvites(ctx, getProfileID(ctx))
	return api.ListOwnInvites200JSONResponse(invites), err
}

// JoinFleet handles POST /me/invites/{id}/accept.
func (h *Handler) JoinFleet(ctx context.Context, request api.JoinFleetRequestObject) (api.JoinFleetResponseObject, error) {
	driver, err := h.Fleets.JoinFleet(ctx, getProfileID(ctx), getCaller(ctx).SessionID, request.ID)
	return api.JoinFleet200JSONResponse(driver), err
}

// LeaveFleet handles DELETE /me/driver/fleet.
func (h *Handler) LeaveFleet(ctx context.Context, _ api.LeaveFleetRequestObject) (api.LeaveFleetResponseObject, error) {
	driver, err := h.Fleets.LeaveFleet(ctx, getProfileID(ctx), getCaller(ctx).SessionID)
	return api.LeaveFleet200JSONResponse(driver), err
}
