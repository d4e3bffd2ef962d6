package test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
	"vaiven/internal/geo"
)

var casinoPoint = geo.Point{Lat: 43.7393, Lng: 7.4283}

func formatPlaceFeature(name string, point geo.Point) string {
	return fmt.Sprintf(`{"type":"Feature","geometry":{"type":"Point","coordinates":[%v,%v]},"properties":{"name":%q}}`+"\n", point.Lng, point.Lat, name)
}

// importAddresses runs an import and lets the server notice it.
func (s *testServer) importAddresses(features string) error {
	err := geo.ImportAddresses(s.t.Context(), s.app.Store, strings.NewReader(features), func(int) {})
	s.runScheduledTasks()
	return err
}

func createServerWithCasino(t *testing.T) *testServer {
	t.Helper()
	server := createTestServer(t)
	require.NoError(t, server.importAddresses(formatPlaceFeature("Casino", casinoPoint)))
	return server
}

func (s *testServer) searchAddresses(params api.SearchAddressesParams) []api.Address {
	s.t.Helper()
	return requireSuccess(s.t, must(s.createAccount("Ana").SearchAddressesWithResponse(s.t.Context(), &params))).JSON200.Items
}

func (s *testServer) describePin(pin geo.Point) api.PinAddress {
	s.t.Helper()
	return *requireSuccess(s.t, must(s.createAccount("Ana").GetPinAddressWithResponse(s.t.Context(), new(api.GetPinAddressParams(pin))))).JSON200
}

func TestSearchAddresses_ReportsDistanceFromCaller(t *testing.T) {
	t.Parallel()
	server := createServerWithCasino(t)
	origin := geo.OffsetPoint(casinoPoint, 0, 750)

	addresses := server.searchAddresses(api.SearchAddressesParams{Q: "casi", Lat: &origin.Lat, Lng: &origin.Lng})

	assert.Equal(t, []api.Address{{Text: "Casino", Lat: casinoPoint.Lat, Lng: casinoPoint.Lng, DistanceM: new(750)}}, addresses)
}

func TestGetPinAddress_NamesNearbyAddressWithoutMovingPin(t *testing.T) {
	t.Parallel()
	pin := geo.OffsetPoint(casinoPoint, 0, 150)

	address := createServerWithCasino(t).describePin(pin)

	assert.Equal(t, api.PinAddress{Text: "Casino", Lat: pin.Lat, Lng: pin.Lng, Matched: true}, address)
}

func TestGetPinAddress_ReturnsPinnedLocationBeyond200Meters(t *testing.T) {
	t.Parallel()
	pin := geo.OffsetPoint(casinoPoint, 0, 250)

	address := createServerWithCasino(t).describePin(pin)

	assert.Equal(t, api.PinAddress{Text: "Pinned location", Lat: pin.Lat, Lng: pin.Lng}, address)
}

func TestImportAddresses_ReplacesAddressesOfRunningReplica(t *testing.T) {
	t.Parallel()
	server := createServerWithCasino(t)
	replica := createTestServer(t, withSetting("DATABASE_URL", server.config.DatabaseURL))

	require.NoError(t, server.importAddresses(formatPlaceFeature("Teatro", pickupPoint)))
	replica.runScheduledTasks()

	assert.Len(t, replica.searchAddresses(api.SearchAddressesParams{Q: "teatro"}), 1)
	assert.Empty(t, replica.searchAddresses(api.SearchAddressesParams{Q: "casino"}))
}

func TestImportAddresses_MovesMapCenter(t *testing.T) {
	t.Parallel()
	server := createServerWithCasino(t)

	settings := requireSuccess(t, must(server.anonymous.GetConfigWithResponse(t.Context()))).JSON200

	assert.Equal(t, api.Point(casinoPoint), settings.MapCenter)
}

func TestImportAddresses_ChangesNothingWhenLastLineIsTruncated(t *testing.T) {
	t.Parallel()
	server := createServerWithCasino(t)
	feature := formatPlaceFeature("Teatro", pickupPoint)

	err := server.importAddresses(strings.Repeat(feature, 20_001) + feature[:30])

	require.ErrorContains(t, err, "line 20002:")
	assert.Equal(t, 1, server.countRows("addresses"))
	assert.Len(t, server.searchAddresses(api.SearchAddressesParams{Q: "casino"}), 1)
}

func TestImportAddresses_RejectsFileWithoutAddresses(t *testing.T) {
	t.Parallel()
	server := createServerWithCasino(t)

	require.ErrorContains(t, server.importAddresses("\n"), "no feature")
	assert.Equal(t, 1, server.countRows("addresses"))
}

func TestLoadBundledAddresses_KeepsImportedCity(t *testing.T) {
	t.Parallel()
	server := createServerWithCasino(t)

	require.NoError(t, geo.LoadBundledAddresses(t.Context(), server.app.Store))

	assert.Equal(t, 1, server.countRows("addresses"))
}
