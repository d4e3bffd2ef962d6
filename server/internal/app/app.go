// Package app is the composition root: it creates the services and runs the server.
package app

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"vaiven/internal/auth"
	"vaiven/internal/clock"
	"vaiven/internal/config"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/httpapi"
	"vaiven/internal/metrics"
	"vaiven/internal/notification"
	"vaiven/internal/realtime"
)

// Dependencies replaces the server's edges. The zero value selects the production implementations.
type Dependencies struct {
	Clock      clock.Clock
	Logger     *slog.Logger
	SMSSender  auth.SMSSender
	MailSender auth.MailSender
	Geocoder   geo.Geocoder
	// WrapPushSender decorates or replaces the sender that delivers over the profile's sockets.
	WrapPushSender func(notification.PushSender) notification.PushSender
	// WrapHandler decorates the API router, for example with more routes.
	WrapHandler func(http.Handler) http.Handler
	// AllowedOrigins lists the browser origins that may call the server; "*" allows all.
	AllowedOrigins []string
}

// App is one server process.
type App struct {
	httpapi.Services
	Store *db.Store

	config       config.Config
	dependencies Dependencies
	clock        clock.Clock
	logger       *slog.Logger
	metrics      *metrics.Metrics
	publisher    *realtime.Publisher
	queue        *river.Client[pgx.Tx]
	tasks        []*scheduledTask
}

// New connects to a migrated database and creates the services. The caller must call Close.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	store, err := db.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	a := &App{
		Store:        store,
		config:       settings,
		dependencies: dependencies,
		clock:        cmp.Or[clock.Clock](dependencies.Clock, clock.System{}),
		logger:       cmp.Or(dependencies.Logger, slog.Default()),
		metrics:      metrics.New(),
	}
	if err := a.wireServices(ctx); err != nil {
		store.Close()
		return nil, err
	}
	return a, nil
}

// Close sends the queued events and closes the database connections.
func (a *App) Close() {
	a.publisher.Flush(context.Background())
	a.Store.Close()
}
