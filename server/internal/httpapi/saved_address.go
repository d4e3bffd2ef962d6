package httpapi

import (
	"context"

	"vaiven/api"
)

// ListSavedAddresses handles GET /me/addresses.
func (h *Handler) ListSavedAddresses(ctx context.Context, _ api.ListSavedAddressesRequestObject) (api.ListSavedAddressesResponseObject, error) {
	addresses, err := h.Profiles.ListSavedAddresses(ctx, getProfileID(ctx))
	return api.ListSavedAddresses200JSONResponse(addresses), err
}

// CreateSavedAddress handles POST /me/addresses.
func (h *Handler) CreateSavedAddress(ctx context.Context, request api.CreateSavedAddressRequestObject) (api.CreateSavedAddressResponseObject, error) {
	address, err := h.Profiles.CreateSavedAddress(ctx, getProfileID(ctx), *request.Body)
	return api.CreateSavedAddress201JSONResponse(address), err
}

// UpdateSavedAddress handles PUT /me/addresses/{id}.
func (h *Handler) UpdateSavedAddress(ctx context.Context, request api.UpdateSavedAddressRequestObject) (api.UpdateSavedAddressResponseObject, error) {
	address, err := h.Profiles.UpdateSavedAddress(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.UpdateSavedAddress200JSONResponse(address), err
}

// DeleteSavedAddress handles DELETE /me/addresses/{id}.
func (h *Handler) DeleteSavedAddress(ctx context.Context, request api.DeleteSavedAddressRequestObject) (api.DeleteSavedAddressResponseObject, error) {
	return api.DeleteSavedAddress204Response{}, h.Profiles.DeleteSavedAddress(ctx, getProfileID(ctx), request.ID)
}
