package test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

func (o fleetOperator) getEarnings(params api.GetFleetEarningsParams) *api.FleetEarnings {
	t := o.server.t
	t.Helper()
	return requireSuccess(t, must(o.GetFleetEarningsWithResponse(t.Context(), o.fleetID, &params))).JSON200
}

func (o fleetOperator) listTrips(params api.ListFleetTripsParams) []api.Job {
	t := o.server.t
	t.Helper()
	return requireSuccess(t, must(o.ListFleetTripsWithResponse(t.Context(), o.fleetID, &params))).JSON200.Items
}

func readCSVLines(t *testing.T, response apiResponse) []string {
	t.Helper()
	return strings.Split(strings.Trim(string(requireSuccess(t, response).GetBody()), "\ufeff\r\n"), "\r\n")
}

// createFleetWithTrips completes one ride of Diego, then two of Marta, who is returned.
func createFleetWithTrips(t *testing.T) (fleetOperator, fleetMember) {
	t.Helper()
	operator := createTestServer(t).registerFleet()
	diego := operator.addOnlineMember("Diego", "SBA 1234")
	diego.acceptRide().finishRide()
	requireSuccess(t, diego.goOffline())
	marta := operator.addOnlineMember("Marta", "SBB 5678")
	marta.acceptRide().finishRide()
	marta.acceptRide().finishRide()
	return operator, marta
}

func TestGetFleetEarnings_TotalsByDriverHighestFirst(t *testing.T) {
	t.Parallel()
	operator, marta := createFleetWithTrips(t)

	earnings := operator.getEarnings(api.GetFleetEarningsParams{})

	assert.EqualValues(t, 36600, earnings.Total)
	require.Len(t, earnings.ByDriver, 2)
	assert.Equal(t, api.DriverEarnings{DriverID: &marta.ID, Name: "Marta", Total: 24400, TripCount: 2}, earnings.ByDriver[0])
}

func TestListFleetTrips_FiltersByDriver(t *testing.T) {
	t.Parallel()
	operator, marta := createFleetWithTrips(t)

	assert.Len(t, operator.listTrips(api.ListFleetTripsParams{DriverID: &marta.ID}), 2)
}

func TestListFleetTrips_FiltersByDateRange(t *testing.T) {
	t.Parallel()
	operator, _ := createFleetWithTrips(t)

	assert.Len(t, operator.listTrips(api.ListFleetTripsParams{From: getTestDate(0), To: getTestDate(0)}), 3)
	assert.Empty(t, operator.listTrips(api.ListFleetTripsParams{To: getTestDate(-1)}))
}

func TestListFleetTrips_HidesJobAcceptedBeforeJoining(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	ride := operator.server.createAcceptedRide()
	ride.driver.joinFleet(operator.invitePhone(ride.driver.Phone))

	ride.finishRide()

	assert.Empty(t, operator.listTrips(api.ListFleetTripsParams{DriverID: &ride.driver.ID}))
}

func TestListFleetTrips_KeepsTripAfterDriverAndVehicleAreGone(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")
	member.acceptRide().finishRide()

	member.leaveFleet()
	requireSuccess(t, must(operator.DeleteVehicleWithResponse(t.Context(), member.vehicleID)))

	trips := operator.listTrips(api.ListFleetTripsParams{})
	require.Len(t, trips, 1)
	assert.Equal(t, "SBA 1234", trips[0].Vehicle.Plate)
}

func TestGetFleetEarnings_ExcludesCancellationFee(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	ride := operator.addOnlineMember("Diego", "SBA 1234").acceptRide()

	requireSuccess(t, ride.customer.cancelJob(ride.ID))

	assert.Zero(t, operator.getEarnings(api.GetFleetEarningsParams{}).Total)
}

func TestFleetEarnings_SplitDaysAtMidnightInHostTimeZone(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withSetting("TIME_ZONE", "Asia/Kolkata"))
	operator := server.registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")
	for _, minute := range []int{29, 31} {
		server.clock.Set(time.Date(2030, time.June, 3, 18, minute, 0, 0, time.UTC))
		member.reportPosition(pickupPoint)
		member.acceptRide().finishRide()
	}

	earnings := operator.getEarnings(api.GetFleetEarningsParams{From: getTestDate(0)})
	lines := readCSVLines(t, must(operator.ExportFleetEarningsWithResponse(t.Context(), operator.fleetID, nil)))

	assert.Equal(t, []api.DayEarnings{
		{Date: *getTestDate(0), Total: 12200, TripCount: 1},
		{Date: *getTestDate(1), Total: 12200, TripCount: 1},
	}, earnings.ByDay)
	assert.Equal(t, []string{"2030-06-03,Diego,1,122.00,UYU", "2030-06-04,Diego,1,122.00,UYU"}, lines[1:])
}

func TestExportFleetTrips_KeepsFormulaInDriverNameAsText(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	ride := operator.addOnlineMember("=1+1", "SBA 1234").acceptRide().finishRide()

	lines := readCSVLines(t, must(operator.ExportFleetTripsWithResponse(t.Context(), operator.fleetID, nil)))

	assert.Equal(t, []string{
		"Date,Time,Reference,Type,Driver,Plate,Pickup,Drop-off,Distance (km),Fare,Currency",
		"2030-06-03,12:00:00,#" + ride.Reference + ",Ride,'=1+1,SBA 1234,Plaza Independencia,Avenida Millán 4015,5.00,122.00,UYU",
	}, lines)
}

func TestExportFleetEarnings_TranslatesHeader(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()

	lines := readCSVLines(t, must(operator.ExportFleetEarningsWithResponse(t.Context(), operator.fleetID, nil, withAcceptLanguage("es"))))

	assert.Equal(t, []string{"Fecha,Conductor,Viajes,Total,Moneda"}, lines)
}
