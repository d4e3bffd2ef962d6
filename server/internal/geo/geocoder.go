package geo

import "context"

// Address is a result of a search or a reverse lookup.
type Address struct {
	// Text identifies the address in one line: "Avenida 18 de Julio 1204" or "Teatro Solís".
	Text string
	// Detail distinguishes equal texts: a place's street address and the neighbourhood. It may be empty.
	Detail string
	Point  Point
}

// Router calculates routes.
type Router interface {
	// CalculateRoute returns ErrInvalidPosition, ErrRouteTooLong, ErrRouteNotFound or
	// ErrRoutingUnavailable when it has no route.
	CalculateRoute(ctx context.Context, from, to Point) (Route, error)
}

// Geocoder resolves addresses and routes in the host's city.
type Geocoder interface {
	Router
	// SearchAddresses returns the best matches of query, preferring those close to origin.
	SearchAddresses(query string, origin Point) []Address
	// FindNearestAddress returns the address nearest to point, or false if none is within 200 m.
	FindNearestAddress(point Point) (Address, bool)
	// GetMapCenter returns the centre of the address data.
	GetMapCenter() Point
}
