package httpapi

import (
	"context"
	"time"

	"vaiven/api"
	"vaiven/internal/apperror"
)

const readinessTimeout = 2 * time.Second

// GetHealth handles GET /healthz.
func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

// ProbeHealth handles HEAD /healthz.
func (h *Handler) ProbeHealth(context.Context, api.ProbeHealthRequestObject) (api.ProbeHealthResponseObject, error) {
	return api.ProbeHealth204Response{}, nil
}

// GetReadiness handles GET /readyz.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.Store.Pool.Ping(ctx); err != nil {
		h.Logger.WarnContext(ctx, "ping database", "error", err)
		return nil, apperror.ErrUnavailable
	}
	return api.GetReadiness204Response{}, nil
}

// GetConfig handles GET /config.
func (h *Handler) GetConfig(context.Context, api.GetConfigRequestObject) (api.GetConfigResponseObject, error) {
	return api.GetConfig200JSONResponse{
		Currency:         h.Config.Currency.Code,
		CurrencySymbol:   h.Config.GetCurrencySymbol(),
		CurrencyDecimals: h.Config.Currency.Decimals,
		TimeZone:         h.Config.TimeZone.String(),
		PhoneRegion:      h.Config.PhoneRegion,
		MapCenter:        api.Point(h.Geocoder.GetMapCenter()),
		SupportContact:   h.Config.SupportContact,
		SignInMethods:    h.Auth.ListSignInMethods(),
	}, nil
}
