package httpapi

import (
	"context"

	"vaiven/api"
)

// ListNotifications handles GET /me/notifications.
func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	notifications, err := h.Notifications.ListNotifications(ctx, getProfileID(ctx), request.Params)
	return api.ListNotifications200JSONResponse(notifications), err
}

// MarkInboxRead handles POST /me/notifications/read.
func (h *Handler) MarkInboxRead(ctx context.Context, _ api.MarkInboxReadRequestObject) (api.MarkInboxReadResponseObject, error) {
	return api.MarkInboxRead204Response{}, h.Notifications.MarkInboxRead(ctx, getProfileID(ctx))
}

// MarkNotificationRead handles POST /me/notifications/{id}/read.
func (h *Handler) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	return api.MarkNotificationRead204Response{}, h.Notifications.MarkNotificationRead(ctx, getProfileID(ctx), request.ID)
}
