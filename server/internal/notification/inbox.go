package notification

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
	"vaiven/internal/pagination"
)

// ListNotifications returns a page of the inbox, newest first, in the language of ctx.
func (s *Service) ListNotifications(ctx context.Context, profileID uuid.UUID, params api.ListNotificationsParams) (api.NotificationList, error) {
	page, err := pagination.Parse(params.Cursor, params.Limit, int64(math.MaxInt64))
	if err != nil {
		return api.NotificationList{}, err
	}
	rows, err := s.Store.ListNotifications(ctx, db.ListNotificationsParams{
		ProfileID: profileID, BeforeSequence: page.After, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.NotificationList{}, fmt.Errorf("list notifications: %w", err)
	}
	unreadCount, err := s.Store.CountUnreadNotifications(ctx, profileID)
	if err != nil {
		return api.NotificationList{}, fmt.Errorf("count unread notifications: %w", err)
	}

	rows, nextCursor := pagination.Cut(page, rows, func(row db.Notification) int64 { return row.Sequence })
	items := make([]api.Notification, len(rows))
	for index, row := range rows {
		items[index] = s.renderNotification(row, i18n.GetLanguage(ctx))
	}
	return api.NotificationList{Items: items, NextCursor: nextCursor, UnreadCount: unreadCount}, nil
}

// MarkNotificationRead marks one of the profile's notifications as read.
func (s *Service) MarkNotificationRead(ctx context.Context, profileID, notificationID uuid.UUID) error {
	_, err := s.Store.MarkNotificationRead(ctx, db.MarkNotificationReadParams{ID: notificationID, ProfileID: profileID})
	return db.ReplaceNoRows(err, apperror.ErrNotFound)
}

// MarkInboxRead marks all of the profile's notifications as read.
func (s *Service) MarkInboxRead(ctx context.Context, profileID uuid.UUID) error {
	return s.Store.MarkInboxRead(ctx, profileID)
}
