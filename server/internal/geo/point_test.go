package geo_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"vaiven/internal/geo"
	"vaiven/test/property"
)

var plazaIndependencia = geo.Point{Lat: -34.9065, Lng: -56.1998}

func TestValidate_RejectsUnusablePositions(t *testing.T) {
	for _, point := range []geo.Point{{}, {Lat: 90.1, Lng: 1}, {Lat: 1, Lng: -180.1}, {Lat: math.NaN(), Lng: 1}} {
		assert.ErrorIs(t, point.Validate(), geo.ErrInvalidPosition, point)
	}
}

func TestValidate_AcceptsOneZeroCoordinate(t *testing.T) {
	assert.NoError(t, geo.Point{Lat: 51.48, Lng: 0}.Validate())
}

func TestCalculateDistanceM_UsesMeanEarthRadius(t *testing.T) {
	assert.InDelta(t, 111_195, geo.CalculateDistanceM(geo.Point{Lat: 10, Lng: 5}, geo.Point{Lat: 11, Lng: 5}), 1)
}

func TestOffsetPoint_IsInverseOfDistanceAndBearing(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		origin := geo.Point{Lat: rapid.Float64Range(-80, 80).Draw(t, "lat"), Lng: rapid.Float64Range(-180, 180).Draw(t, "lng")}
		bearing := rapid.Float64Range(1, 359).Draw(t, "bearing")
		distanceM := rapid.Float64Range(10, 200_000).Draw(t, "distanceM")

		point := geo.OffsetPoint(origin, bearing, distanceM)

		assert.InDelta(t, distanceM, geo.CalculateDistanceM(origin, point), 0.01)
		assert.InDelta(t, bearing, geo.CalculateBearing(origin, point), 0.01)
	})
}
