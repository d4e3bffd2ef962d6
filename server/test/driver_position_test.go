package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/geo"
)

func (a *account) getLastPosition() geo.Point {
	a.server.t.Helper()
	profile := a.getDriverProfile()
	return geo.Point{Lat: *profile.LastLat, Lng: *profile.LastLng}
}

func TestReportLocation_MovesDriverIntoDispatchRange(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(9000)
	server.advanceClock(2 * time.Minute)

	driver.reportPosition(pickupPoint)
	server.createAccount("Ana Pereira").createJob(buildRideRequest())

	assert.Len(t, driver.listOffers(), 1)
}

func TestReportLocation_AcceptsOnlyDeviceThatLastWentOnline(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	firstDevice := server.createOnlineDriver(100)
	secondDevice := server.signIn(firstDevice.Phone)
	requireSuccess(t, secondDevice.goOnline(api.DriverKindDriver, offsetFromPickup(200)))

	secondDevice.reportPosition(offsetFromPickup(300))
	firstDevice.reportPosition(offsetFromPickup(400))

	assert.Equal(t, offsetFromPickup(300), secondDevice.getLastPosition())
	assert.True(t, secondDevice.getDriverProfile().ReportingDevice)
	assert.False(t, firstDevice.getDriverProfile().ReportingDevice)
}

func TestReportLocation_IgnoresReportOlderThanStoredPosition(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(100)
	server.executeSQL("UPDATE driver_positions SET reported_at = reported_at + interval '1 second'")

	driver.reportPosition(offsetFromPickup(400))

	assert.Equal(t, offsetFromPickup(100), driver.getLastPosition())
}

func TestReportLocation_StoresNothingWhileOffline(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(100)
	requireSuccess(t, driver.goOffline())

	driver.reportPosition(pickupPoint)

	assert.Zero(t, server.countRows("driver_positions"))
}

func TestReportLocation_RejectsInvalidPosition(t *testing.T) {
	t.Parallel()
	driver := createTestServer(t).createOnlineDriver(100)

	for _, position := range []api.Position{{}, {Lat: 91, Lng: 1}, {Lat: 1, Lng: -181}, {Lat: 1, Lng: 1, Heading: new(-1.0)}} {
		response := must(driver.ReportLocationWithResponse(t.Context(), position))
		assert.Equal(t, http.StatusBadRequest, response.StatusCode(), "position %+v", position)
	}
}

func TestReportLocation_RejectsMissingCoordinate(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(100)

	for _, body := range []string{`{"lat": -34.9}`, `{"lng": -56.2}`, `{"lat": -34.9, "lng": null}`, `null`} {
		response := server.sendRawRequest(driver.Token, http.MethodPost, "/me/location", body)
		assert.Equal(t, http.StatusBadRequest, response.status, "body %s", body)
	}
}

func TestNearbyDrivers_ListsCoarsePositionsOfAvailableCars(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAcceptedRide().customer
	server.createOnlinePartner(100)
	server.createOnlineDriver(100).reportPosition(geo.Point{Lat: -34.90441, Lng: -56.19563})

	params := api.ListNearbyDriversParams(pickupPoint)
	nearby := requireSuccess(t, must(customer.ListNearbyDriversWithResponse(t.Context(), &params))).JSON200

	assert.Equal(t, []api.Position{{Lat: -34.904, Lng: -56.196}}, nearby.Items)
}
