package test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/geo"
)

func (s *testServer) requestRoute(destination geo.Point) *api.GetRouteResponse {
	params := api.GetRouteParams{FromLat: pickupPoint.Lat, FromLng: pickupPoint.Lng, ToLat: destination.Lat, ToLng: destination.Lng}
	return must(s.createAccount("Ana").GetRouteWithResponse(s.t.Context(), &params))
}

// withValhallaStub sets VALHALLA_URL to a server that responds to every request with responseBody.
func withValhallaStub(t *testing.T, responseBody string) serverOption {
	t.Helper()
	valhalla := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		must(io.WriteString(writer, responseBody))
	}))
	t.Cleanup(valhalla.Close)
	return withSetting("VALHALLA_URL", valhalla.URL)
}

func TestGetRoute_DefaultsToStraightLine(t *testing.T) {
	t.Parallel()
	route := requireSuccess(t, createTestServer(t).requestRoute(offsetFromPickup(5000))).JSON200

	assert.Equal(t, 5000, route.DistanceM)
	assert.Equal(t, 720, route.DurationS)
}

func TestGetRoute_RejectsRouteOver200Kilometers(t *testing.T) {
	t.Parallel()
	response := createTestServer(t).requestRoute(offsetFromPickup(201_000))

	requireError(t, response, http.StatusBadRequest, "route_too_long")
}

func TestCreateJob_IsPricedByRoadDistanceWithValhalla(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withValhallaStub(t, `{"trip":{"summary":{"length":7,"time":900},"legs":[{"shape":"_p~iF~ps|U"}]}}`))

	ride := server.createAccount("Ana").createJob(buildRideRequest())

	assert.EqualValues(t, (50+7*12+15)*100, ride.FareEstimate)
}

func TestGetRoute_ReportsValhallaFailure(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withValhallaStub(t, "Bad Gateway"))

	requireError(t, server.requestRoute(offsetFromPickup(5000)), http.StatusServiceUnavailable, "routing_unavailable")
}
