package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/internal/geo"
)

func calculateStraightLine(t *testing.T, to geo.Point) (geo.Route, error) {
	t.Helper()
	return geo.StraightLineRouter{}.CalculateRoute(t.Context(), plazaIndependencia, to)
}

func TestStraightLineRouter_CoversFiveKilometersInTwelveMinutes(t *testing.T) {
	route, err := calculateStraightLine(t, geo.OffsetPoint(plazaIndependencia, 70, 5000))

	require.NoError(t, err)
	assert.Equal(t, 5000, route.DistanceM)
	assert.Equal(t, 720, route.DurationS)
}

func TestStraightLineRouter_DrawsShallowArcBetweenEndpoints(t *testing.T) {
	destination := geo.OffsetPoint(plazaIndependencia, 90, 5000)
	lineMidpoint := geo.OffsetPoint(plazaIndependencia, 90, 2500)

	route, err := calculateStraightLine(t, destination)

	require.NoError(t, err)
	assert.Equal(t, plazaIndependencia, route.Points[0])
	assert.Equal(t, destination, route.Points[len(route.Points)-1])
	assert.InDelta(t, 400, geo.CalculateDistanceM(lineMidpoint, route.Points[len(route.Points)/2]), 1)
}

func TestStraightLineRouter_LimitsRoutesTo200Kilometers(t *testing.T) {
	_, errAtLimit := calculateStraightLine(t, geo.OffsetPoint(plazaIndependencia, 0, 200_000))
	_, errOverLimit := calculateStraightLine(t, geo.OffsetPoint(plazaIndependencia, 0, 200_001))

	require.NoError(t, errAtLimit)
	assert.ErrorIs(t, errOverLimit, geo.ErrRouteTooLong)
}

func TestStraightLineRouter_RejectsZeroPosition(t *testing.T) {
	_, err := calculateStraightLine(t, geo.Point{})

	assert.ErrorIs(t, err, geo.ErrInvalidPosition)
}
