package chat

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
	"vaiven/internal/notification"
	"vaiven/internal/text"
)

// CreateMessage stores input and notifies the other party. A repeated idempotencyKey returns the
// first message, also after the job has ended.
func (s *Service) CreateMessage(ctx context.Context, senderID, jobID uuid.UUID, idempotencyKey string, input api.MessageInput) (api.Message, error) {
	if err := text.NormalizeRequired("text", &input.Text); err != nil {
		return api.Message{}, err
	}
	var row db.JobMessage
	err := s.Store.WithTx(ctx, func(tx *db.Tx) error {
		view, err := s.Jobs.LockView(ctx, tx, senderID, jobID)
		if err != nil {
			return err
		}
		if err := checkParticipant(view); err != nil {
			return err
		}
		row, err = tx.GetMessageByIdempotencyKey(ctx, db.GetMessageByIdempotencyKeyParams{
			JobID: jobID, SenderID: senderID, IdempotencyKey: idempotencyKey,
		})
		if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if !slices.Contains(view.AllowedActions, api.JobActionSendMessage) {
			return ErrChatClosed
		}
		row, err = tx.CreateMessage(ctx, db.CreateMessageParams{
			JobID:          jobID,
			DriverID:       *view.DriverID,
			CustomerID:     *view.CustomerID,
			SenderID:       senderID,
			Text:           input.Text,
			IdempotencyKey: idempotencyKey,
			CreatedAt:      s.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("create message in job %s: %w", jobID, err)
		}
		return s.notifyRecipient(ctx, tx, view, row)
	})
	return toAPIMessage(row, senderID), err
}

// notifyRecipient replaces the conversation's inbox row, so that a chat occupies one row.
func (s *Service) notifyRecipient(ctx context.Context, tx *db.Tx, senderView api.Job, message db.JobMessage) error {
	sender, recipientID := senderView.Driver, message.CustomerID
	if message.SenderID == message.CustomerID {
		sender, recipientID = senderView.Customer, message.DriverID
	}
	if err := tx.DeleteMessageNotifications(ctx, db.DeleteMessageNotificationsParams{ProfileID: recipientID, JobID: message.JobID}); err != nil {
		return fmt.Errorf("delete message notifications of job %s: %w", message.JobID, err)
	}
	s.Publisher.PublishAfterCommit(tx, "message:new", api.JobReference{JobID: message.JobID}, recipientID)
	return s.Notifications.Notify(ctx, tx, notification.Notification{
		ProfileID:       recipientID,
		Category:        api.NotificationCategoryMessage,
		Kind:            "message_received",
		Params:          i18n.Params{"name": sender.Name, "text": message.Text},
		SourceProfileID: &message.SenderID,
		JobID:           &message.JobID,
	})
}
