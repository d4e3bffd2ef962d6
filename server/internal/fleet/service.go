// Package fleet manages fleets: their vehicles, their drivers and their reports.
package fleet

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"vaiven/internal/clock"
	"vaiven/internal/config"
	"vaiven/internal/db"
	"vaiven/internal/driver"
	"vaiven/internal/job"
	"vaiven/internal/notification"
)

// Service manages fleets. A method that takes ownerID returns apperror.ErrNotFound for a record
// of any other account.
type Service struct {
	Store         *db.Store
	Config        config.Config
	Clock         clock.Clock
	Logger        *slog.Logger
	Notifications *notification.Service
	Drivers       *driver.Service
	Jobs          *job.Service
}

func (s *Service) getLocalTime() time.Time {
	return s.Clock.Now().In(s.Config.TimeZone)
}

// stopOffersAfterCommit sets the idle ones of driverIDs offline. It runs after the commit to keep
// the lock order job, offer, driver. A failure is only logged, because dispatch reads the
// committed membership and vehicle itself.
func (s *Service) stopOffersAfterCommit(tx *db.Tx, driverIDs ...uuid.UUID) {
	tx.AfterCommit(func(ctx context.Context) {
		if err := s.Drivers.StopOffers(ctx, driverIDs...); err != nil {
			s.Logger.ErrorContext(ctx, "stop offers after fleet change", "error", err)
		}
	})
}
