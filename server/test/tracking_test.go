package test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/geo"
)

func TestTracking_PublishesPositionWithETAToPickup(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	socket := ride.customer.openSocket()
	point := offsetFromPickup(1000)

	requireSuccess(t, must(ride.driver.ReportLocationWithResponse(t.Context(), api.Position{Lat: point.Lat, Lng: point.Lng, Heading: new(180.0)})))

	expected := api.DriverPosition{JobID: ride.ID, Lat: point.Lat, Lng: point.Lng, Heading: new(180.0), EtaS: new(144)}
	assert.Equal(t, expected, waitForEvent[api.DriverPosition](socket, "driver:position"))
}

func TestTracking_HasETAToDropOffOnceStarted(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.startRide()

	ride.driver.reportPosition(offsetFromPickup(1000))

	assert.Equal(t, new(576), ride.customer.getJob(ride.ID).DriverPosition.EtaS)
}

func TestTracking_FollowsDriverOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	replica := createTestServer(t, withSetting("DATABASE_URL", server.config.DatabaseURL))
	ride := server.createAcceptedRide()
	socket := replica.openSocket(ride.customer.Token)

	ride.driver.reportPosition(offsetFromPickup(1000))

	assert.Equal(t, new(144), waitForEvent[api.DriverPosition](socket, "driver:position").EtaS)
}

func TestTracking_UsesStraightLineETAWhenRoutingFails(t *testing.T) {
	t.Parallel()
	geocoder := &fakeGeocoder{}
	ride := createTestServer(t, withGeocoder(geocoder)).createAcceptedRide()
	socket := ride.customer.openSocket()
	geocoder.setFailure(geo.ErrRoutingUnavailable)

	ride.driver.reportPosition(offsetFromPickup(1000))

	assert.Equal(t, new(144), waitForEvent[api.DriverPosition](socket, "driver:position").EtaS)
}

func TestTracking_ContinuesWithStalePositionAfter61Seconds(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()

	server.advanceClock(61 * time.Second)

	assert.Equal(t, 61000, ride.customer.getJob(ride.ID).DriverPosition.AgeMs)
	assert.Equal(t, api.JobStatusCompleted, ride.finishRide().Status)
}

func TestTracking_StopsWhenJobEnds(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.finishRide()
	socket := ride.customer.openSocket()

	ride.driver.reportPosition(offsetFromPickup(1000))

	// Events arrive in order, so a position would precede the next job's update.
	nextJob := ride.customer.createJob(buildParcelRequest())
	waitUntil(t, func() bool { return strings.Contains(socket.getReceivedText(), nextJob.ID.String()) })
	assert.NotContains(t, socket.getReceivedText(), "driver:position")
}
