// Package geo holds coordinates, routes and the Geocoder interface.
package geo

import (
	"math"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
)

const (
	meanEarthRadiusM = 6_371_008.8
	// radiusRatio converts orb's distances, which use the equatorial radius, to the mean radius.
	radiusRatio = meanEarthRadiusM / orb.EarthRadius

	// MetersPerDegree is the length of one degree of latitude.
	MetersPerDegree = meanEarthRadiusM * math.Pi / 180
)

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// ParseOptionalPoint returns the position in optional lat and lng parameters, or false if either
// is missing or the position is not valid.
func ParseOptionalPoint(lat, lng *float64) (Point, bool) {
	if lat == nil || lng == nil {
		return Point{}, false
	}
	point := Point{Lat: *lat, Lng: *lng}
	return point, point.IsValid()
}

// IsValid reports whether p is in range and is not (0, 0), which devices report without a fix.
func (p Point) IsValid() bool {
	return math.Abs(p.Lat) <= 90 && math.Abs(p.Lng) <= 180 && p != Point{}
}

// Validate returns ErrInvalidPosition unless p is valid.
func (p Point) Validate() error {
	if !p.IsValid() {
		return ErrInvalidPosition
	}
	return nil
}

// CalculateDistanceM returns the great-circle distance in meters.
func CalculateDistanceM(from, to Point) float64 {
	return orbgeo.DistanceHaversine(from.toOrb(), to.toOrb()) * radiusRatio
}

// CalculateBearing returns the initial bearing in degrees clockwise from north, in [0, 360).
func CalculateBearing(from, to Point) float64 {
	return math.Mod(orbgeo.Bearing(from.toOrb(), to.toOrb())+360, 360)
}

// OffsetPoint returns the point distanceM from origin along bearing.
func OffsetPoint(origin Point, bearing, distanceM float64) Point {
	point := orbgeo.PointAtBearingAndDistance(origin.toOrb(), bearing, distanceM/radiusRatio)
	return Point{Lat: point.Lat(), Lng: math.Remainder(point.Lon(), 360)}
}

func (p Point) toOrb() orb.Point {
	return orb.Point{p.Lng, p.Lat}
}
