package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/calendar"
)

func TestAcceptance10_VehicleWithExpiredDocumentCannotBeAssigned(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addMember("Diego")

	response := operator.requestAssignment(member.inviteID, operator.addVehicle("SBA 1234", getTestDate(-1)))

	requireError(t, response, http.StatusConflict, "document_expired")
	assert.Nil(t, operator.getDriver(member.inviteID).Vehicle)
}

func TestAssignVehicle_AcceptsDocumentUntilMidnightInHostTimeZone(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member, vehicleID := operator.addMember("Diego"), operator.addVehicle("SBA 1234", getTestDate(0))
	operator.server.clock.Set(calendar.GetStartTime(getTestDate(1).Time, operator.server.config.TimeZone).Add(-time.Minute))

	driver := requireSuccess(t, operator.requestAssignment(member.inviteID, vehicleID)).JSON200

	assert.Equal(t, "SBA 1234", driver.Vehicle.Plate)
}

func TestAssignVehicle_GivesVehicleToOneOfTwoConcurrentDrivers(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	members, vehicleID := []fleetMember{operator.addMember("Diego"), operator.addMember("Marta")}, operator.addVehicle("SBA 1234", nil)

	statuses := runConcurrently(2, func(index int) int {
		return operator.requestAssignment(members[index].inviteID, vehicleID).StatusCode()
	})

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestAssignVehicle_RejectsVehicleOutsideFleet(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	operator := server.registerFleet()
	member := operator.addMember("Diego")
	ownVehicleID := *operator.registerDriver(api.DriverKindDriver, buildOwnVehicle(api.RideClassEconomy)).VehicleID

	for _, vehicleID := range []uuid.UUID{ownVehicleID, server.registerFleet().addVehicle("SBA 1234", nil)} {
		requireError(t, operator.requestAssignment(member.inviteID, vehicleID), http.StatusNotFound, "not_found")
	}
}

func TestAssignVehicle_SetsIdleDriverOfflineOnlyForAnotherVehicle(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")

	requireSuccess(t, operator.requestAssignment(member.inviteID, member.vehicleID))
	assert.True(t, member.getDriverProfile().Online)

	requireSuccess(t, operator.requestAssignment(member.inviteID, operator.addVehicle("SBB 5678", nil)))
	assert.False(t, member.getDriverProfile().Online)
}

func TestAssignVehicle_KeepsPlateOfActiveJob(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")
	ride := member.acceptRide()

	requireSuccess(t, operator.requestAssignment(member.inviteID, operator.addVehicle("SBB 5678", nil)))

	assert.Equal(t, "SBA 1234", ride.customer.getJob(ride.ID).Vehicle.Plate)
}

func TestUnassignVehicle_FreesVehicleForAnotherDriver(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	first, second := operator.addOnlineMember("Diego", "SBA 1234"), operator.addMember("Marta")
	requireError(t, operator.requestAssignment(second.inviteID, first.vehicleID), http.StatusConflict, "vehicle_assigned")

	requireSuccess(t, operator.requestDriverUpdate(first.inviteID, api.FleetInviteUpdate{VehicleID: nullable.NewNullNullable[uuid.UUID]()}))

	requireSuccess(t, operator.requestAssignment(second.inviteID, first.vehicleID))
}

func TestSuspendFleetDriver_DeclinesPendingOffer(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member, customer := operator.addOnlineMember("Diego", "SBA 1234"), operator.server.createAccount("Ana")
	ride := customer.createJob(buildRideRequest())
	member.getPendingOffer()

	operator.setDriverStatus(member.inviteID, api.InviteStatusSuspended)

	assert.Empty(t, member.listOffers())
	assert.Equal(t, api.JobStatusNoDriver, customer.getJob(ride.ID).Status)
}

func TestSuspendFleetDriver_LastsThroughSignInUntilReinstatement(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")

	operator.setDriverStatus(member.inviteID, api.InviteStatusSuspended)
	requireError(t, operator.server.signIn(member.Phone).goOnline(api.DriverKindDriver, pickupPoint), http.StatusForbidden, "suspended_by_fleet")

	operator.setDriverStatus(member.inviteID, api.InviteStatusActive)
	requireSuccess(t, member.goOnline(api.DriverKindDriver, pickupPoint))
}

func TestUpdateFleetDriver_CannotActivateOpenInvite(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	inviteID := operator.invitePhone(operator.server.createAccount("Diego").Phone)

	response := operator.requestDriverUpdate(inviteID, api.FleetInviteUpdate{Status: new(api.InviteStatusActive)})

	requireError(t, response, http.StatusConflict, "driver_not_joined")
}
