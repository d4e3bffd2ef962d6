package test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

func TestOwnEarnings_ListsEveryDayOfLastWeek(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	ride.finishRide()
	server.createAcceptedJob(buildRideRequest(), ride.driver).finishRide()

	earnings := ride.driver.getOwnEarnings()

	require.Len(t, earnings.ByDay, 7)
	assert.Equal(t, api.DayEarnings{Date: earnings.To, Total: 24400, TripCount: 2}, earnings.ByDay[6])
	assert.EqualValues(t, 24400, earnings.Total)
}

func TestOwnEarnings_SplitsDaysInHostTimeZone(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withSetting("TIME_ZONE", "Asia/Kolkata"))
	driver := server.createOnlineDriver(100)
	for _, minute := range []int{29, 31} {
		server.clock.Set(time.Date(2030, time.June, 3, 18, minute, 0, 0, time.UTC))
		driver.reportPosition(pickupPoint)
		server.createAcceptedJob(buildRideRequest(), driver).finishRide()
	}

	days := driver.getOwnEarnings().ByDay

	assert.Equal(t, "2030-06-04", days[6].Date.String())
	assert.Equal(t, []int{1, 1}, []int{days[5].TripCount, days[6].TripCount})
}

func TestOwnEarnings_ExcludesCancellationFees(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	requireSuccess(t, ride.customer.cancelJob(ride.ID))

	assert.Zero(t, ride.driver.getOwnEarnings().Total)
}

func TestOwnEarnings_CountsOnlyDeliveryFeeOfOrder(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()

	order.finishDelivery()

	assert.EqualValues(t, 7000, order.driver.getOwnEarnings().Total)
}

func TestOwnTrips_PagesByLatestCompletion(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	firstRide := server.createAcceptedRide()
	firstRide.finishRide()
	server.advanceClock(time.Second)
	driver := firstRide.driver
	secondRide := server.createAcceptedJob(buildRideRequest(), driver).finishRide()

	params := api.ListOwnTripsParams{Limit: new(1)}
	firstPage := requireSuccess(t, must(driver.ListOwnTripsWithResponse(t.Context(), &params))).JSON200
	params.Cursor = firstPage.NextCursor
	secondPage := requireSuccess(t, must(driver.ListOwnTripsWithResponse(t.Context(), &params))).JSON200

	assert.Equal(t, []uuid.UUID{secondRide.ID, firstRide.ID}, listJobIDs(slices.Concat(firstPage.Items, secondPage.Items)))
	assert.Nil(t, secondPage.NextCursor)
}
