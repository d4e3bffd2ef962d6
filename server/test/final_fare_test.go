package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/geo"
)

func (j testJob) completeAt(point geo.Point) *api.Job {
	t := j.driver.server.t
	t.Helper()
	return requireSuccess(t, j.requestCompletion(api.CompletionRequest{DropCode: j.DropCode, Lat: &point.Lat, Lng: &point.Lng})).JSON200
}

func TestFinalFare_DependsOnCompletionPosition(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name              string
		point             geo.Point
		duration          time.Duration
		expectedFare      int64
		expectedDistanceM *int
	}{
		{"at the drop-off", offsetFromPickup(5000), time.Hour, 12200, nil},
		{"exactly 20% longer", offsetFromPickup(6000), time.Hour, 12200, nil},
		{"exactly 20% shorter", offsetFromPickup(4000), time.Hour, 12200, nil},
		{"over 20% longer", offsetFromPickup(6001), time.Hour, 13600, new(6001)},
		{"shorter at any speed", offsetFromPickup(2500), 0, 8600, new(2500)},
		{"longer at 149 km/h", offsetFromPickup(10000), 241 * time.Second, 19400, new(10000)},
		{"longer at 151 km/h", offsetFromPickup(10000), 239 * time.Second, 12200, nil},
		{"within 100 m of the pickup", offsetFromPickup(100), time.Hour, 12200, nil},
		{"at zero coordinates", geo.Point{}, time.Hour, 12200, nil},
	}
	server := createTestServer(t)
	for _, testCase := range testCases {
		ride := server.createAcceptedRide()
		ride.startRide()
		server.advanceClock(testCase.duration)

		completed := ride.completeAt(testCase.point)

		assert.Equal(t, testCase.expectedFare, *completed.FareFinal, testCase.name)
		assert.Equal(t, testCase.expectedDistanceM, completed.FinalDistanceM, testCase.name)
		requireSuccess(t, ride.driver.goOffline())
	}
}

func TestFinalFare_EqualsEstimateWithoutPosition(t *testing.T) {
	t.Parallel()
	assert.EqualValues(t, 12200, *createTestServer(t).createAcceptedRide().finishRide().FareFinal)
}

func TestFinalFare_KeepsParcelSizeSurcharge(t *testing.T) {
	t.Parallel()
	parcel := createTestServer(t).createPickedUpParcel()

	assert.EqualValues(t, 8000, parcel.completeAt(offsetFromPickup(2000)).Total)
}

func TestFinalFare_ChangesOnlyDeliveryFeeOfOrder(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()
	order.pickUp()

	completed := order.completeAt(offsetFromPickup(2000))

	assert.EqualValues(t, 4600, completed.Food.DeliveryFee)
	assert.EqualValues(t, 24600, completed.Total)
}

func TestFinalFare_EqualsEstimateWhenRoutingFails(t *testing.T) {
	t.Parallel()
	geocoder := &fakeGeocoder{}
	ride := createTestServer(t, withGeocoder(geocoder)).createAcceptedRide()
	ride.startRide()

	geocoder.setFailure(geo.ErrRoutingUnavailable)

	assert.EqualValues(t, 12200, ride.completeAt(offsetFromPickup(2500)).Total)
}

func TestFinalFare_EqualsEstimateWhenMetricChanged(t *testing.T) {
	t.Parallel()
	geocoder := &fakeGeocoder{}
	ride := createTestServer(t, withGeocoder(geocoder)).createAcceptedRide()
	ride.startRide()

	geocoder.setMetric(geo.MetricRoad)

	assert.EqualValues(t, 12200, ride.completeAt(offsetFromPickup(2500)).Total)
}
