// Package job prices, creates and dispatches rides, parcels and food orders, and moves them through
// their statuses.
//
// Transactions lock rows in one order: profile, job, offer, driver, vehicle.
package job

import (
	"log/slog"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"vaiven/internal/clock"
	"vaiven/internal/config"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/media"
	"vaiven/internal/metrics"
	"vaiven/internal/notification"
	"vaiven/internal/realtime"
)

// Service holds the operations on jobs and offers.
type Service struct {
	Store         *db.Store
	Config        config.Config
	Clock         clock.Clock
	Logger        *slog.Logger
	Router        geo.Router
	Queue         *river.Client[pgx.Tx]
	Publisher     *realtime.Publisher
	Notifications *notification.Service
	Media         *media.Service
	Metrics       *metrics.Metrics
}
