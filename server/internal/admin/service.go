// Package admin implements the host's support commands on the domain services.
package admin

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"vaiven/internal/clock"
	"vaiven/internal/db"
	"vaiven/internal/driver"
	"vaiven/internal/job"
	"vaiven/internal/notification"
	"vaiven/internal/profile"
	"vaiven/internal/restaurant"
)

// Service runs support commands and records each under the name Operator.
type Service struct {
	Operator      string
	Store         *db.Store
	Clock         clock.Clock
	PhoneRegion   string
	Profiles      *profile.Service
	Drivers       *driver.Service
	Restaurants   *restaurant.Service
	Jobs          *job.Service
	Notifications *notification.Service
}

// AuditRecord holds no personal data of its subject, so account deletion leaves it intact.
type AuditRecord struct {
	ID        int64     `json:"auditRecordId"`
	Operator  string    `json:"operator"`
	Action    string    `json:"action"`
	SubjectID uuid.UUID `json:"subjectId"`
	CreatedAt time.Time `json:"createdAt"`
}

// commitWithAuditRecord applies a change and stores its audit record in one transaction.
func (s *Service) commitWithAuditRecord(ctx context.Context, action string, subjectID uuid.UUID, applyChange func(*db.Tx) error) (AuditRecord, error) {
	var record AuditRecord
	err := s.Store.WithTx(ctx, func(tx *db.Tx) (err error) {
		if err := applyChange(tx); err != nil {
			return err
		}
		record, err = s.createAuditRecord(ctx, tx.Queries, action, subjectID)
		return err
	})
	return record, err
}

func (s *Service) createAuditRecord(ctx context.Context, queries *db.Queries, action string, subjectID uuid.UUID) (AuditRecord, error) {
	record, err := queries.CreateAuditRecord(ctx, db.CreateAuditRecordParams{
		Operator: s.Operator, Action: action, SubjectID: subjectID, CreatedAt: s.Clock.Now(),
	})
	if err != nil {
		return AuditRecord{}, fmt.Errorf("create audit record of %s: %w", action, err)
	}
	return AuditRecord(record), nil
}
