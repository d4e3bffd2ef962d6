package httpapi

import (
	"context"

	"vaiven/api"
	"vaiven/internal/idempotency"
)

// ListMessages handles GET /jobs/{id}/messages.
func (h *Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	messages, err := h.Chat.ListMessages(ctx, getProfileID(ctx), request.ID, request.Params)
	return api.ListMessages200JSONResponse(messages), err
}

// CreateMessage handles POST /jobs/{id}/messages.
func (h *Handler) CreateMessage(ctx context.Context, request api.CreateMessageRequestObject) (api.CreateMessageResponseObject, error) {
	message, err := h.Chat.CreateMessage(ctx, getProfileID(ctx), request.ID, idempotency.GetKey(ctx), *request.Body)
	return api.CreateMessage201JSONResponse(message), err
}

// MarkMessagesRead handles POST /jobs/{id}/messages/read.
func (h *Handler) MarkMessagesRead(ctx context.Context, request api.MarkMessagesReadRequestObject) (api.MarkMessagesReadResponseObject, error) {
	return api.MarkMessagesRead204Response{}, h.Chat.MarkMessagesRead(ctx, getProfileID(ctx), request.ID)
}
