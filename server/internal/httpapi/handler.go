// Package httpapi serves the OpenAPI contract: the router, its middleware and one handler file per resource.
package httpapi

import (
	"log/slog"

	"vaiven/internal/auth"
	"vaiven/internal/chat"
	"vaiven/internal/clock"
	"vaiven/internal/config"
	"vaiven/internal/db"
	"vaiven/internal/driver"
	"vaiven/internal/fleet"
	"vaiven/internal/geo"
	"vaiven/internal/job"
	"vaiven/internal/media"
	"vaiven/internal/metrics"
	"vaiven/internal/notification"
	"vaiven/internal/profile"
	"vaiven/internal/rating"
	"vaiven/internal/realtime"
	"vaiven/internal/restaurant"
	"vaiven/internal/share"
)

// Handler implements api.StrictServerInterface. Each method calls one service method and returns
// its result and error; when the error is not nil, writeError responds and the result is ignored.
type Handler struct {
	Services

	Config  config.Config
	Store   *db.Store
	Clock   clock.Clock
	Logger  *slog.Logger
	Metrics *metrics.Metrics
}

// Services holds the domain services.
type Services struct {
	Hub           *realtime.Hub
	Auth          *auth.Service
	Profiles      *profile.Service
	Notifications *notification.Service
	Geocoder      geo.Geocoder
	Geo           *geo.Service
	Media         *media.Service
	Jobs          *job.Service
	Restaurants   *restaurant.Service
	Drivers       *driver.Service
	Fleets        *fleet.Service
	Chat          *chat.Service
	Ratings       *rating.Service
	Shares        *share.Service
}
