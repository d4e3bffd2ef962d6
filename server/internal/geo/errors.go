package geo

import "vaiven/internal/apperror"

// Errors of positions and routes.
var (
	ErrInvalidPosition    = apperror.New(apperror.Invalid, "invalid_position")
	ErrRouteTooLong       = apperror.New(apperror.Invalid, "route_too_long")
	ErrRouteNotFound      = apperror.New(apperror.Invalid, "route_not_found")
	ErrRoutingUnavailable = apperror.New(apperror.Unavailable, "routing_unavailable")
)
