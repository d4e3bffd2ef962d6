package geo_test

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/internal/geo"
)

var tresCruces = geo.Point{Lat: -34.8938, Lng: -56.1663}

func requestRouteFromStub(t *testing.T, statusCode int, responseBody string) (geo.Route, error) {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(statusCode)
		_, _ = io.WriteString(writer, responseBody)
	}))
	t.Cleanup(server.Close)
	return geo.NewValhallaRouter(server.URL, slog.New(slog.DiscardHandler)).CalculateRoute(t.Context(), plazaIndependencia, tresCruces)
}

func TestValhallaRouter_ConvertsTripToRoute(t *testing.T) {
	route, err := requestRouteFromStub(t, http.StatusOK, `{"trip":{"summary":{"length":4.321,"time":480.6},"legs":[{"shape":"_p~iF~ps|U_ulLnnqC"}]}}`)

	require.NoError(t, err)
	expectedPoints := []geo.Point{{Lat: 3.85, Lng: -12.02}, {Lat: 4.07, Lng: -12.095}}
	assert.Equal(t, geo.Route{DistanceM: 4321, DurationS: 481, Metric: geo.MetricRoad, Points: expectedPoints}, route)
}

func TestValhallaRouter_RejectsRoadDistanceOver200Kilometers(t *testing.T) {
	_, err := requestRouteFromStub(t, http.StatusOK, `{"trip":{"summary":{"length":200.1,"time":9000},"legs":[{"shape":"_p~iF~ps|U"}]}}`)

	assert.ErrorIs(t, err, geo.ErrRouteTooLong)
}

func TestValhallaRouter_ReportsMissingRoadAsRouteNotFound(t *testing.T) {
	_, err := requestRouteFromStub(t, http.StatusBadRequest, `{"error_code":171,"error":"No suitable edges near location"}`)

	assert.ErrorIs(t, err, geo.ErrRouteNotFound)
}

func TestValhallaRouter_ReportsServiceFailureAsUnavailable(t *testing.T) {
	for _, responseBody := range []string{"Bad Gateway", `{"error_code":102,"error":"The service is shutting down"}`} {
		_, err := requestRouteFromStub(t, http.StatusServiceUnavailable, responseBody)

		assert.ErrorIs(t, err, geo.ErrRoutingUnavailable)
	}
}
