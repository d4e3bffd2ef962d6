// Package chat carries messages between a job's customer and its current driver.
package chat

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/clock"
	"vaiven/internal/db"
	"vaiven/internal/job"
	"vaiven/internal/notification"
	"vaiven/internal/pagination"
	"vaiven/internal/realtime"
)

// ErrChatClosed means that the job has no driver or has ended.
var ErrChatClosed = apperror.New(apperror.Conflict, "chat_closed")

// Service stores and lists messages.
type Service struct {
	Store         *db.Store
	Clock         clock.Clock
	Jobs          *job.Service
	Publisher     *realtime.Publisher
	Notifications *notification.Service
}

// ListMessages returns one page of the conversation with the job's current driver, newest first.
func (s *Service) ListMessages(ctx context.Context, profileID, jobID uuid.UUID, params api.ListMessagesParams) (api.MessageList, error) {
	list := api.MessageList{Items: []api.Message{}}
	view, err := s.getParticipantView(ctx, profileID, jobID)
	if err != nil || !slices.Contains(view.AllowedActions, api.JobActionReadMessages) {
		return list, err
	}
	page, err := pagination.Parse[int64](params.Cursor, params.Limit, math.MaxInt64)
	if err != nil {
		return list, err
	}
	rows, err := s.Store.ListMessages(ctx, db.ListMessagesParams{
		JobID: jobID, DriverID: *view.DriverID, BeforeSequenceNumber: page.After, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return list, fmt.Errorf("list messages of job %s: %w", jobID, err)
	}
	rows, list.NextCursor = pagination.Cut(page, rows, func(row db.JobMessage) int64 { return row.SequenceNumber })
	for _, row := range rows {
		list.Items = append(list.Items, toAPIMessage(row, profileID))
	}
	return list, nil
}

// MarkMessagesRead marks the other party's messages as read and removes their inbox row.
func (s *Service) MarkMessagesRead(ctx context.Context, profileID, jobID uuid.UUID) error {
	view, err := s.getParticipantView(ctx, profileID, jobID)
	if err != nil || !slices.Contains(view.AllowedActions, api.JobActionReadMessages) {
		return err
	}
	return s.Store.WithTx(ctx, func(tx *db.Tx) error {
		if err := tx.MarkMessagesRead(ctx, db.MarkMessagesReadParams{JobID: jobID, DriverID: *view.DriverID, ReaderID: profileID}); err != nil {
			return fmt.Errorf("mark messages of job %s as read: %w", jobID, err)
		}
		return tx.DeleteMessageNotifications(ctx, db.DeleteMessageNotificationsParams{ProfileID: profileID, JobID: jobID})
	})
}

func (s *Service) getParticipantView(ctx context.Context, profileID, jobID uuid.UUID) (api.Job, error) {
	view, err := s.Jobs.GetJob(ctx, profileID, jobID)
	if err != nil {
		return view, err
	}
	return view, checkParticipant(view)
}

// checkParticipant rejects the restaurant and the fleet operator, who see the job but not its conversation.
func checkParticipant(view api.Job) error {
	if view.ViewerRole == api.RoleRestaurant || view.ViewerRole == api.RoleFleet {
		return apperror.ErrNotFound
	}
	return nil
}

func toAPIMessage(row db.JobMessage, viewerID uuid.UUID) api.Message {
	message := api.Message{ID: row.ID, JobID: row.JobID, SenderID: row.SenderID, Text: row.Text, CreatedAt: row.CreatedAt}
	if row.SenderID == viewerID {
		message.IdempotencyKey = &row.IdempotencyKey
	}
	return message
}
