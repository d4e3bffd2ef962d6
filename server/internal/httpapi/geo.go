package httpapi

import (
	"context"

	"vaiven/api"
	"vaiven/internal/geo"
)

// SearchAddresses handles GET /geo/search.
func (h *Handler) SearchAddresses(_ context.Context, request api.SearchAddressesRequestObject) (api.SearchAddressesResponseObject, error) {
	return api.SearchAddresses200JSONResponse(h.Geo.SearchAddresses(request.Params)), nil
}

// GetPinAddress handles GET /geo/reverse.
func (h *Handler) GetPinAddress(ctx context.Context, request api.GetPinAddressRequestObject) (api.GetPinAddressResponseObject, error) {
	address, err := h.Geo.GetPinAddress(ctx, geo.Point(request.Params))
	return api.GetPinAddress200JSONResponse(address), err
}

// GetRoute handles GET /geo/route.
func (h *Handler) GetRoute(ctx context.Context, request api.GetRouteRequestObject) (api.GetRouteResponseObject, error) {
	from := geo.Point{Lat: request.Params.FromLat, Lng: request.Params.FromLng}
	to := geo.Point{Lat: request.Params.ToLat, Lng: request.Params.ToLng}
	route, err := h.Geocoder.CalculateRoute(ctx, from, to)
	return api.GetRoute200JSONResponse(route.ToAPI()), err
}
