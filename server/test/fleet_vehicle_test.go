package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func (o fleetOperator) listVehicles(params api.ListVehiclesParams) *api.VehicleList {
	t := o.server.t
	t.Helper()
	return requireSuccess(t, must(o.ListVehiclesWithResponse(t.Context(), o.fleetID, &params))).JSON200
}

func (o fleetOperator) listPlates(params api.ListVehiclesParams) []string {
	var plates []string
	for _, vehicle := range o.listVehicles(params).Items {
		plates = append(plates, vehicle.Plate)
	}
	return plates
}

func TestAcceptance09_DuplicatePlateIsRejected(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	operator.addVehicle("SBA 1234", nil)

	for _, plate := range []string{"SBA 1234", "sba1234", " SBA-12 34 ", "SBA–1234"} {
		requireError(t, operator.requestVehicle(plate, nil), http.StatusConflict, "duplicate_plate")
	}
}

func TestCreateVehicle_AllowsPlateOfAnotherFleet(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.registerFleet().addVehicle("SBA 1234", nil)

	requireSuccess(t, server.registerFleet().requestVehicle("SBA 1234", nil))
}

func TestUpdateVehicle_RejectsDuplicatePlate(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	operator.addVehicle("SBA 1234", nil)

	response := operator.requestVehicleUpdate(operator.addVehicle("SBB 1", nil), api.VehicleUpdate{Plate: new("sba-1234")})

	requireError(t, response, http.StatusConflict, "duplicate_plate")
}

func TestUpdateVehicle_LimitsSeatsFrom1To8(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	vehicleID := operator.addVehicle("SBA 1234", nil)

	for seatCount, expectedStatus := range map[int]int{0: http.StatusBadRequest, 1: http.StatusOK, 8: http.StatusOK, 9: http.StatusBadRequest} {
		response := operator.requestVehicleUpdate(vehicleID, api.VehicleUpdate{Seats: &seatCount})
		assert.Equal(t, expectedStatus, response.StatusCode(), "%d seats", seatCount)
	}
}

func TestUpdateVehicle_KeepsOmittedExpiryAndRemovesNullOne(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	vehicleID := operator.addVehicle("SBA 1234", getTestDate(90))

	kept := operator.requestVehicleUpdate(vehicleID, api.VehicleUpdate{Seats: new(6)})
	removed := operator.requestVehicleUpdate(vehicleID, api.VehicleUpdate{DocExpiry: nullable.NewNullNullable[types.Date]()})

	assert.Equal(t, getTestDate(90), requireSuccess(t, kept).JSON200.DocExpiry)
	assert.Nil(t, requireSuccess(t, removed).JSON200.DocExpiry)
}

func TestCreateVehicle_KeepsExpiryDateInAnyTimeZone(t *testing.T) {
	t.Parallel()
	docExpiry := &types.Date{Time: time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)}
	for _, timeZone := range []string{"America/Los_Angeles", "Pacific/Auckland"} {
		operator := createTestServer(t, withSetting("TIME_ZONE", timeZone)).registerFleet()

		assert.Equal(t, "2027-03-01", requireSuccess(t, operator.requestVehicle("SBA 1234", docExpiry)).JSON201.DocExpiry.String())
	}
}

func TestUpdateVehicle_SetsIdleDriverOfflineOnlyForNewClass(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")

	requireSuccess(t, operator.requestVehicleUpdate(member.vehicleID, api.VehicleUpdate{Model: new("C4")}))
	assert.True(t, member.getDriverProfile().Online)

	requireSuccess(t, operator.requestVehicleUpdate(member.vehicleID, api.VehicleUpdate{RideClass: new(api.RideClassComfort)}))
	assert.False(t, member.getDriverProfile().Online)
}

func TestDeleteVehicle_IsRejectedDuringActiveJob(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")
	member.acceptRide()

	requireError(t, must(operator.DeleteVehicleWithResponse(t.Context(), member.vehicleID)), http.StatusConflict, "vehicle_in_use")
}

func TestDeleteVehicle_SetsIdleDriverOffline(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")

	requireSuccess(t, must(operator.DeleteVehicleWithResponse(t.Context(), member.vehicleID)))

	assert.False(t, member.getDriverProfile().Online)
}

func TestListVehicles_PagesInOrderOfPlate(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	for _, plate := range []string{"C 3", "a-1", "B2"} {
		operator.addVehicle(plate, nil)
	}
	firstPage := api.ListVehiclesParams{Limit: new(2)}

	assert.Equal(t, []string{"a-1", "B2"}, operator.listPlates(firstPage))
	assert.Equal(t, []string{"C 3"}, operator.listPlates(api.ListVehiclesParams{Cursor: operator.listVehicles(firstPage).NextCursor}))
}

func TestListVehicles_FiltersAndCountsUnassignedAndExpiring(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	operator.addOnlineMember("Diego", "ASSIGNED")
	operator.addVehicle("EXPIRED", getTestDate(-1))
	operator.addVehicle("EXPIRING", getTestDate(30))
	operator.addVehicle("VALID", getTestDate(31))

	assert.Equal(t, []string{"EXPIRED", "EXPIRING", "VALID"}, operator.listPlates(api.ListVehiclesParams{Filter: new(api.VehicleFilterUnassigned)}))
	assert.Equal(t, []string{"EXPIRED", "EXPIRING"}, operator.listPlates(api.ListVehiclesParams{Filter: new(api.VehicleFilterExpiring)}))
	assert.Equal(t, api.VehicleCounts{All: 4, Unassigned: 3, Expiring: 2}, operator.listVehicles(api.ListVehiclesParams{Q: new("valid")}).Counts)
}

func TestListVehicles_SearchesPlateMakeAndDriver(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	operator.addOnlineMember("Martín Núñez", "SBA 1234")
	operator.addVehicle("SCC 9876", nil)

	for _, query := range []string{"sba-12", "NUNEZ", "citroen martin"} {
		assert.Equal(t, []string{"SBA 1234"}, operator.listPlates(api.ListVehiclesParams{Q: &query}), query)
	}
	assert.Empty(t, operator.listPlates(api.ListVehiclesParams{Q: new("%")}))
}

func TestDocumentReminder_IsSentOnceAt30DaysAndOnceAtOneDay(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	operator.addVehicle("SBA 1234", getTestDate(32))

	for range 35 {
		operator.server.advanceClock(24 * time.Hour)
	}

	assert.Equal(t, []string{"Document expires soon", "Document expires tomorrow"}, operator.listPushTitles())
	assert.Equal(t, "The document of SBA 1234 expires in 30 days.", operator.server.pushSender.getMessages(operator.ID)[0].Body)
}

func TestDocumentReminder_IsSentAgainForRenewedDocument(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	vehicleID := operator.addVehicle("SBA 1234", getTestDate(10))
	operator.server.runScheduledTasks()

	requireSuccess(t, operator.requestVehicleUpdate(vehicleID, api.VehicleUpdate{DocExpiry: nullable.NewNullableWithValue(*getTestDate(31))}))
	operator.server.advanceClock(24 * time.Hour)

	assert.Equal(t, []string{"Document expires soon", "Document expires soon"}, operator.listPushTitles())
}
