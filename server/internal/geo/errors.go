package geo

import "errors"

// Errors of positions and routes.
var (
	ErrInvalidPosition    = errors.New("position is out of range or (0, 0)")
	ErrRouteTooLong       = errors.New("route is longer than 200 km")
	ErrRouteNotFound      = errors.New("no road connects the points")
	ErrRoutingUnavailable = errors.New("routing engine is unavailable")
)
