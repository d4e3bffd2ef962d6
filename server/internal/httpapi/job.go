package httpapi

import (
	"context"

	"vaiven/api"
	"vaiven/internal/idempotency"
)

// GetQuote handles POST /quotes.
func (h *Handler) GetQuote(ctx context.Context, request api.GetQuoteRequestObject) (api.GetQuoteResponseObject, error) {
	quote, err := h.Jobs.GetQuote(ctx, getProfileID(ctx), *request.Body)
	return api.GetQuote200JSONResponse(quote), err
}

// CreateJob handles POST /jobs.
func (h *Handler) CreateJob(ctx context.Context, request api.CreateJobRequestObject) (api.CreateJobResponseObject, error) {
	job, err := h.Jobs.CreateJob(ctx, getProfileID(ctx), idempotency.GetKey(ctx), *request.Body)
	return api.CreateJob201JSONResponse(job), err
}

// ListJobs handles GET /jobs.
func (h *Handler) ListJobs(ctx context.Context, request api.ListJobsRequestObject) (api.ListJobsResponseObject, error) {
	jobs, err := h.Jobs.ListJobs(ctx, getProfileID(ctx), request.Params)
	return api.ListJobs200JSONResponse(jobs), err
}

// ListRecentAddresses handles GET /me/recent-addresses.
func (h *Handler) ListRecentAddresses(ctx context.Context, _ api.ListRecentAddressesRequestObject) (api.ListRecentAddressesResponseObject, error) {
	addresses, err := h.Jobs.ListRecentAddresses(ctx, getProfileID(ctx))
	return api.ListRecentAddresses200JSONResponse(addresses), err
}

// GetJob handles GET /jobs/{id}.
func (h *Handler) GetJob(ctx context.Context, request api.GetJobRequestObject) (api.GetJobResponseObject, error) {
	job, err := h.Jobs.GetJob(ctx, getProfileID(ctx), request.ID)
	return api.GetJob200JSONResponse(job), err
}

// MarkArrived handles POST /jobs/{id}/arrive.
func (h *Handler) MarkArrived(ctx context.Context, request api.MarkArrivedRequestObject) (api.MarkArrivedResponseObject, error) {
	job, err := h.Jobs.MarkArrived(ctx, getProfileID(ctx), request.ID)
	return api.MarkArrived200JSONResponse(job), err
}

// StartRide handles POST /jobs/{id}/start.
func (h *Handler) StartRide(ctx context.Context, request api.StartRideRequestObject) (api.StartRideResponseObject, error) {
	job, err := h.Jobs.StartRide(ctx, getProfileID(ctx), request.ID)
	return api.StartRide200JSONResponse(job), err
}

// PickUpDelivery handles POST /jobs/{id}/pick-up.
func (h *Handler) PickUpDelivery(ctx context.Context, request api.PickUpDeliveryRequestObject) (api.PickUpDeliveryResponseObject, error) {
	job, err := h.Jobs.PickUpDelivery(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.PickUpDelivery200JSONResponse(job), err
}

// CompleteJob handles POST /jobs/{id}/complete.
func (h *Handler) CompleteJob(ctx context.Context, request api.CompleteJobRequestObject) (api.CompleteJobResponseObject, error) {
	job, err := h.Jobs.CompleteJob(ctx, getProfileID(ctx), request.ID, idempotency.GetKey(ctx), *request.Body)
	return api.CompleteJob200JSONResponse(job), err
}

// CancelJob handles POST /jobs/{id}/cancel.
func (h *Handler) CancelJob(ctx context.Context, request api.CancelJobRequestObject) (api.CancelJobResponseObject, error) {
	job, err := h.Jobs.CancelJob(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.CancelJob200JSONResponse(job), err
}

// WithdrawFromJob handles POST /jobs/{id}/withdraw.
func (h *Handler) WithdrawFromJob(ctx context.Context, request api.WithdrawFromJobRequestObject) (api.WithdrawFromJobResponseObject, error) {
	job, err := h.Jobs.WithdrawFromJob(ctx, getProfileID(ctx), request.ID, *request.Body)
	return api.WithdrawFromJob200JSONResponse(job), err
}
