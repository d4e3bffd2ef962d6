package test

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"vaiven/api"
	"vaiven/internal/calendar"
)

// fleetOperator is an account with its fleet.
type fleetOperator struct {
	*account
	fleetID uuid.UUID
}

// fleetMember is a driver's account with its membership. vehicleID is zero without a vehicle.
type fleetMember struct {
	*account
	inviteID, vehicleID uuid.UUID
}

func (s *testServer) registerFleet() fleetOperator {
	s.t.Helper()
	operator := s.createAccount("Olga Ferrer")
	response := must(operator.CreateFleetWithResponse(s.t.Context(), api.FleetInput{Name: "Taxis del Sur"}))
	return fleetOperator{account: operator, fleetID: requireSuccess(s.t, response).JSON201.ID}
}

// getTestDate returns the date dayCount days after that of testStartTime.
func getTestDate(dayCount int) *types.Date {
	return &types.Date{Time: calendar.GetDate(testStartTime, time.UTC).AddDate(0, 0, dayCount)}
}

func (o fleetOperator) requestVehicle(plate string, docExpiry *types.Date) *api.CreateVehicleResponse {
	input := api.VehicleInput{Plate: plate, Make: "Citroën", Model: "C3", Seats: 4, RideClass: api.RideClassEconomy, DocExpiry: docExpiry}
	return must(o.CreateVehicleWithResponse(o.server.t.Context(), o.fleetID, input))
}

func (o fleetOperator) addVehicle(plate string, docExpiry *types.Date) uuid.UUID {
	o.server.t.Helper()
	return requireSuccess(o.server.t, o.requestVehicle(plate, docExpiry)).JSON201.ID
}

func (o fleetOperator) requestVehicleUpdate(vehicleID uuid.UUID, update api.VehicleUpdate) *api.UpdateVehicleResponse {
	return must(o.UpdateVehicleWithResponse(o.server.t.Context(), vehicleID, update))
}

func (o fleetOperator) requestInvite(phone string) *api.InviteFleetDriverResponse {
	return must(o.InviteFleetDriverWithResponse(o.server.t.Context(), o.fleetID, api.FleetInviteInput{Phone: phone}))
}

func (o fleetOperator) invitePhone(phone string) uuid.UUID {
	o.server.t.Helper()
	return requireSuccess(o.server.t, o.requestInvite(phone)).JSON201.ID
}

// addMember invites a new phone and signs in with it.
func (o fleetOperator) addMember(name string) fleetMember {
	o.server.t.Helper()
	phone := o.server.generatePhone()
	inviteID := o.invitePhone(phone)
	driver := o.server.signIn(phone)
	driver.updateProfile(api.ProfileUpdate{Name: &name})
	return fleetMember{account: driver, inviteID: inviteID}
}

// addOnlineMember adds a member who is online at pickupPoint in an economy car of the fleet.
func (o fleetOperator) addOnlineMember(name, plate string) fleetMember {
	t := o.server.t
	t.Helper()
	member := o.addMember(name)
	member.vehicleID = o.addVehicle(plate, nil)
	requireSuccess(t, o.requestAssignment(member.inviteID, member.vehicleID))
	requireSuccess(t, member.goOnline(api.DriverKindDriver, pickupPoint))
	return member
}

func (o fleetOperator) requestDriverUpdate(inviteID uuid.UUID, update api.FleetInviteUpdate) *api.UpdateFleetDriverResponse {
	return must(o.UpdateFleetDriverWithResponse(o.server.t.Context(), o.fleetID, inviteID, update))
}

func (o fleetOperator) requestAssignment(inviteID, vehicleID uuid.UUID) *api.UpdateFleetDriverResponse {
	return o.requestDriverUpdate(inviteID, api.FleetInviteUpdate{VehicleID: nullable.NewNullableWithValue(vehicleID)})
}

func (o fleetOperator) setDriverStatus(inviteID uuid.UUID, status api.InviteStatus) {
	o.server.t.Helper()
	requireSuccess(o.server.t, o.requestDriverUpdate(inviteID, api.FleetInviteUpdate{Status: &status}))
}

func (o fleetOperator) getDriver(inviteID uuid.UUID) *api.FleetInvite {
	t := o.server.t
	t.Helper()
	return requireSuccess(t, must(o.GetFleetDriverWithResponse(t.Context(), o.fleetID, inviteID))).JSON200
}

func (a *account) joinFleet(inviteID uuid.UUID) *api.DriverProfile {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.JoinFleetWithResponse(t.Context(), inviteID))).JSON200
}

func (a *account) leaveFleet() *api.DriverProfile {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.LeaveFleetWithResponse(t.Context()))).JSON200
}

// acceptRide gives the member, who must be the nearest driver, a ride whose fare is 12200.
func (m fleetMember) acceptRide() testJob {
	m.server.t.Helper()
	return m.server.createAcceptedJob(buildRideRequest(), m.account)
}
