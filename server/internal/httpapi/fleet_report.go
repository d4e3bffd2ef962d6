package httpapi

import (
	"bytes"
	"context"

	"vaiven/api"
	"vaiven/internal/fleet"
)

// ListFleetTrips handles GET /fleets/{id}/trips.
func (h *Handler) ListFleetTrips(ctx context.Context, request api.ListFleetTripsRequestObject) (api.ListFleetTripsResponseObject, error) {
	trips, err := h.Fleets.ListTrips(ctx, getProfileID(ctx), request.ID, request.Params)
	return api.ListFleetTrips200JSONResponse(trips), err
}

// GetFleetEarnings handles GET /fleets/{id}/earnings.
func (h *Handler) GetFleetEarnings(ctx context.Context, request api.GetFleetEarningsRequestObject) (api.GetFleetEarningsResponseObject, error) {
	earnings, err := h.Fleets.GetEarnings(ctx, getProfileID(ctx), request.ID, request.Params)
	return api.GetFleetEarnings200JSONResponse(earnings), err
}

// ExportFleetTrips handles GET /fleets/{id}/trips.csv.
func (h *Handler) ExportFleetTrips(ctx context.Context, request api.ExportFleetTripsRequestObject) (api.ExportFleetTripsResponseObject, error) {
	content, err := h.Fleets.ExportTrips(ctx, getProfileID(ctx), request.ID, fleet.ReportParams(request.Params))
	return api.ExportFleetTrips200TextCsvResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

// ExportFleetEarnings handles GET /fleets/{id}/earnings.csv.
func (h *Handler) ExportFleetEarnings(ctx context.Context, request api.ExportFleetEarningsRequestObject) (api.ExportFleetEarningsResponseObject, error) {
	content, err := h.Fleets.ExportEarnings(ctx, getProfileID(ctx), request.ID, fleet.ReportParams(request.Params))
	return api.ExportFleetEarnings200TextCsvResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}
