package httpapi

import (
	"context"

	"vaiven/api"
)

// ListOffers handles GET /offers.
func (h *Handler) ListOffers(ctx context.Context, _ api.ListOffersRequestObject) (api.ListOffersResponseObject, error) {
	offers, err := h.Jobs.ListOffers(ctx, getProfileID(ctx))
	return api.ListOffers200JSONResponse(offers), err
}

// AcceptOffer handles POST /offers/{id}/accept.
func (h *Handler) AcceptOffer(ctx context.Context, request api.AcceptOfferRequestObject) (api.AcceptOfferResponseObject, error) {
	job, err := h.Jobs.AcceptOffer(ctx, getProfileID(ctx), request.ID)
	return api.AcceptOffer200JSONResponse(job), err
}

// DeclineOffer handles POST /offers/{id}/decline.
func (h *Handler) DeclineOffer(ctx context.Context, request api.DeclineOfferRequestObject) (api.DeclineOfferResponseObject, error) {
	return api.DeclineOffer204Response{}, h.Jobs.DeclineOffer(ctx, getProfileID(ctx), request.ID)
}
