package geo

import (
	"cmp"
	"context"
	"math"

	"vaiven/api"
)

const (
	// MaxRouteDistanceM is the length of the longest route that a Router returns.
	MaxRouteDistanceM = 200_000

	straightLineSpeedKmH = 25
	arcSegmentCount      = 24
	// arcHeightRatio is the arc's largest offset from the straight line, relative to its length.
	arcHeightRatio = 0.08
)

// Metric says how a route was measured. Distances of different metrics are not comparable.
type Metric string

// The metrics of StraightLineRouter and ValhallaRouter.
const (
	MetricStraightLine Metric = "straight_line"
	MetricRoad         Metric = "road"
)

// Route is a path between two points.
type Route struct {
	DistanceM int
	DurationS int
	Metric    Metric
	// Points is the line to draw on a map.
	Points []Point
}

// ToAPI converts r to its API model.
func (r Route) ToAPI() api.Route {
	points := make([]api.Point, len(r.Points))
	for index, point := range r.Points {
		points[index] = api.Point(point)
	}
	return api.Route{DistanceM: r.DistanceM, DurationS: r.DurationS, Points: points}
}

// StraightLineRouter is the default Router: the great-circle distance at 25 km/h.
type StraightLineRouter struct{}

// CalculateRoute implements Router. The points form a shallow arc, so that the line is not
// mistaken for a street.
func (StraightLineRouter) CalculateRoute(_ context.Context, from, to Point) (Route, error) {
	if err := validateEndpoints(from, to); err != nil {
		return Route{}, err
	}
	route := MeasureStraightLine(from, to)
	route.Points = buildArc(from, to)
	return route, nil
}

// MeasureStraightLine returns the great-circle distance and its duration, without Points.
func MeasureStraightLine(from, to Point) Route {
	distanceM := math.Round(CalculateDistanceM(from, to))
	return Route{DistanceM: int(distanceM), DurationS: EstimateDurationS(distanceM), Metric: MetricStraightLine}
}

// EstimateDurationS returns the time to cover a straight-line distance at 25 km/h.
func EstimateDurationS(distanceM float64) int {
	return int(math.Round(distanceM / 1000 / straightLineSpeedKmH * 3600))
}

func validateEndpoints(from, to Point) error {
	if err := cmp.Or(from.Validate(), to.Validate()); err != nil {
		return err
	}
	if math.Round(CalculateDistanceM(from, to)) <= MaxRouteDistanceM {
		return nil
	}
	return ErrRouteTooLong
}

func buildArc(from, to Point) []Point {
	distanceM := CalculateDistanceM(from, to)
	bearing := CalculateBearing(from, to)
	// The arc bends north in both directions of travel.
	offsetBearing := math.Mod(bearing, 180) - 90

	points := []Point{from}
	for index := 1; index < arcSegmentCount; index++ {
		fraction := float64(index) / arcSegmentCount
		linePoint := OffsetPoint(from, bearing, distanceM*fraction)
		offsetM := distanceM * arcHeightRatio * 4 * fraction * (1 - fraction)
		points = append(points, OffsetPoint(linePoint, offsetBearing, offsetM))
	}
	return append(points, to)
}
