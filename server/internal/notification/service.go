// Package notification stores inbox rows and pushes them after the commit.
package notification

import (
	"context"
	"fmt"
	"log/slog"
	"maps"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/clock"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
	"vaiven/internal/pricing"
)

// Notification is a message for one profile, stored independently of language.
type Notification struct {
	ProfileID uuid.UUID
	Category  api.NotificationCategory
	// Kind selects the catalogue keys "<Kind>.title" and "<Kind>.body".
	Kind   string
	Params i18n.Params
	// Amounts are placeholders in minor units, formatted as money in the reader's language.
	Amounts map[string]int64
	// SourceProfileID is the account that supplied text in Params. Its deletion removes the notification.
	SourceProfileID *uuid.UUID

	JobID     *uuid.UUID
	InviteID  *uuid.UUID
	VehicleID *uuid.UUID
}

// Service creates notifications and serves the inbox.
type Service struct {
	Store      *db.Store
	Clock      clock.Clock
	Logger     *slog.Logger
	PushSender PushSender
	Currency   pricing.Currency
	// Region is the ISO 3166 code that selects the money format.
	Region string
}

// Notify stores notification in tx and pushes it, in the profile's language, after the commit.
func (s *Service) Notify(ctx context.Context, tx *db.Tx, notification Notification) error {
	if !i18n.HasMessage(notification.Kind+".title") || !i18n.HasMessage(notification.Kind+".body") {
		return fmt.Errorf("notification kind %q has no title or body in package i18n", notification.Kind)
	}
	row, err := tx.CreateNotification(ctx, db.CreateNotificationParams{
		ProfileID:       notification.ProfileID,
		SourceProfileID: notification.SourceProfileID,
		Category:        notification.Category,
		Kind:            notification.Kind,
		Params:          notification.Params,
		Amounts:         notification.Amounts,
		JobID:           notification.JobID,
		InviteID:        notification.InviteID,
		VehicleID:       notification.VehicleID,
		CreatedAt:       s.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("create %s notification: %w", notification.Kind, err)
	}
	tx.AfterCommit(func(ctx context.Context) {
		message := s.renderNotification(row.Notification, i18n.Language(row.Language))
		if err := s.PushSender.Send(ctx, notification.ProfileID, message); err != nil {
			s.Logger.ErrorContext(ctx, "send push", "notification_id", message.ID, "error", err)
		}
	})
	return nil
}

func (s *Service) renderNotification(row db.Notification, language i18n.Language) api.Notification {
	params := i18n.Params{}
	maps.Copy(params, row.Params)
	for name, amount := range row.Amounts {
		params[name] = s.Currency.FormatMinorUnits(amount, string(language)+"-"+s.Region)
	}
	return api.Notification{
		ID:        row.ID,
		Category:  row.Category,
		Title:     i18n.Translate(language, row.Kind+".title", params),
		Body:      i18n.Translate(language, row.Kind+".body", params),
		JobID:     row.JobID,
		InviteID:  row.InviteID,
		VehicleID: row.VehicleID,
		Read:      row.Read,
		CreatedAt: row.CreatedAt,
	}
}
