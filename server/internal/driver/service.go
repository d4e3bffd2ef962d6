// Package driver manages the driver and partner roles: their vehicle, availability, positions and earnings.
package driver

import (
	"log/slog"

	"vaiven/internal/clock"
	"vaiven/internal/config"
	"vaiven/internal/db"
	"vaiven/internal/job"
	"vaiven/internal/realtime"
)

// Service holds the operations of drivers and partners.
type Service struct {
	Store     *db.Store
	Config    config.Config
	Clock     clock.Clock
	Logger    *slog.Logger
	Publisher *realtime.Publisher
	Jobs      *job.Service

	pendingReports reportBuffer
}
