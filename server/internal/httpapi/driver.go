package httpapi

import (
	"context"

	"vaiven/api"
	"vaiven/internal/geo"
)

// GetDriverProfile handles GET /me/driver.
func (h *Handler) GetDriverProfile(ctx context.Context, _ api.GetDriverProfileRequestObject) (api.GetDriverProfileResponseObject, error) {
	profile, err := h.Drivers.GetProfile(ctx, getProfileID(ctx), getCaller(ctx).SessionID)
	return api.GetDriverProfile200JSONResponse(profile), err
}

// RegisterDriver handles POST /me/driver.
func (h *Handler) RegisterDriver(ctx context.Context, request api.RegisterDriverRequestObject) (api.RegisterDriverResponseObject, error) {
	profile, err := h.Drivers.RegisterRole(ctx, getProfileID(ctx), getCaller(ctx).SessionID, *request.Body)
	return api.RegisterDriver201JSONResponse(profile), err
}

// SetDriverOnline handles PUT /me/driver/online.
func (h *Handler) SetDriverOnline(ctx context.Context, request api.SetDriverOnlineRequestObject) (api.SetDriverOnlineResponseObject, error) {
	profile, err := h.Drivers.SetOnline(ctx, getProfileID(ctx), getCaller(ctx).SessionID, *request.Body)
	return api.SetDriverOnline200JSONResponse(profile), err
}

// SaveOwnVehicle handles PUT /me/driver/vehicle.
func (h *Handler) SaveOwnVehicle(ctx context.Context, request api.SaveOwnVehicleRequestObject) (api.SaveOwnVehicleResponseObject, error) {
	profile, err := h.Drivers.SaveOwnVehicle(ctx, getProfileID(ctx), getCaller(ctx).SessionID, *request.Body)
	return api.SaveOwnVehicle200JSONResponse(profile), err
}

// GetOwnEarnings handles GET /me/driver/earnings.
func (h *Handler) GetOwnEarnings(ctx context.Context, request api.GetOwnEarningsRequestObject) (api.GetOwnEarningsResponseObject, error) {
	earnings, err := h.Drivers.GetEarnings(ctx, getProfileID(ctx), request.Params)
	return api.GetOwnEarnings200JSONResponse(earnings), err
}

// ListOwnTrips handles GET /me/driver/trips.
func (h *Handler) ListOwnTrips(ctx context.Context, request api.ListOwnTripsRequestObject) (api.ListOwnTripsResponseObject, error) {
	trips, err := h.Drivers.ListTrips(ctx, getProfileID(ctx), request.Params)
	return api.ListOwnTrips200JSONResponse(trips), err
}

// ListNearbyDrivers handles GET /drivers/nearby.
func (h *Handler) ListNearbyDrivers(ctx context.Context, request api.ListNearbyDriversRequestObject) (api.ListNearbyDriversResponseObject, error) {
	positions, err := h.Drivers.ListNearbyCars(ctx, getProfileID(ctx), geo.Point(request.Params))
	return api.ListNearbyDrivers200JSONResponse(positions), err
}
