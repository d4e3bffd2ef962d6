package httpapi

import (
	"context"

	"vaiven/api"
)

// AcceptOrder handles POST /orders/{jobId}/accept.
func (h *Handler) AcceptOrder(ctx context.Context, request api.AcceptOrderRequestObject) (api.AcceptOrderResponseObject, error) {
	job, err := h.Jobs.AcceptOrder(ctx, getProfileID(ctx), request.JobID)
	return api.AcceptOrder200JSONResponse(job), err
}

// RejectOrder handles POST /orders/{jobId}/reject.
func (h *Handler) RejectOrder(ctx context.Context, request api.RejectOrderRequestObject) (api.RejectOrderResponseObject, error) {
	job, err := h.Jobs.RejectOrder(ctx, getProfileID(ctx), request.JobID, *request.Body)
	return api.RejectOrder200JSONResponse(job), err
}

// MarkOrderReady handles POST /orders/{jobId}/ready.
func (h *Handler) MarkOrderReady(ctx context.Context, request api.MarkOrderReadyRequestObject) (api.MarkOrderReadyResponseObject, error) {
	job, err := h.Jobs.MarkOrderReady(ctx, getProfileID(ctx), request.JobID)
	return api.MarkOrderReady200JSONResponse(job), err
}

// DismissOrderAlert handles POST /orders/{jobId}/dismiss-alert.
func (h *Handler) DismissOrderAlert(ctx context.Context, request api.DismissOrderAlertRequestObject) (api.DismissOrderAlertResponseObject, error) {
	job, err := h.Jobs.DismissOrderAlert(ctx, getProfileID(ctx), request.JobID)
	return api.DismissOrderAlert200JSONResponse(job), err
}

// GetRestaurantSummary handles GET /restaurants/{id}/summary.
func (h *Handler) GetRestaurantSummary(ctx context.Context, request api.GetRestaurantSummaryRequestObject) (api.GetRestaurantSummaryResponseObject, error) {
	summary, err := h.Jobs.GetRestaurantSummary(ctx, getProfileID(ctx), request.ID)
	return api.GetRestaurantSummary200JSONResponse(summary), err
}
