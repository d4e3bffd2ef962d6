package httpapi

import (
	"context"

	"vaiven/api"
)

// GetProfile handles GET /me.
func (h *Handler) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.Profiles.GetProfile(ctx, getProfileID(ctx))
	return api.GetProfile200JSONResponse(profile), err
}

// UpdateProfile handles PATCH /me.
func (h *Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	profile, err := h.Profiles.UpdateProfile(ctx, getProfileID(ctx), *request.Body)
	return api.UpdateProfile200JSONResponse(profile), err
}

// DeleteAccount handles DELETE /me.
func (h *Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Profiles.DeleteAccount(ctx, getProfileID(ctx))
}
