package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func (s *testServer) createDriverWithDocument(expiry time.Time) *account {
	vehicle := buildOwnVehicle(api.RideClassEconomy)
	vehicle.DocExpiry = &types.Date{Time: expiry}
	driver := s.createAccount("Diego Silva")
	driver.registerDriver(api.DriverKindDriver, vehicle)
	return driver
}

func (a *account) saveOwnVehicle(vehicle *api.VehicleInput) *api.DriverProfile {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.SaveOwnVehicleWithResponse(t.Context(), *vehicle))).JSON200
}

func TestRegisterDriver_AddsEachRoleOnce(t *testing.T) {
	t.Parallel()
	driver := createTestServer(t).createAccount("Diego Silva")

	for _, kind := range []api.DriverKind{api.DriverKindDriver, api.DriverKindPartner, api.DriverKindDriver} {
		driver.registerDriver(kind, nil)
	}

	assert.Equal(t, []api.Role{api.RoleCustomer, api.RoleDriver, api.RolePartner}, driver.getProfile().Roles)
}

func TestRegisterDriver_AddsNoRoleWithInvalidVehicle(t *testing.T) {
	t.Parallel()
	driver := createTestServer(t).createAccount("Diego Silva")
	registration := api.DriverRegistration{Kind: api.DriverKindDriver, Vehicle: buildOwnVehicle(api.RideClassEconomy)}
	registration.Vehicle.Plate = " A "

	response := must(driver.RegisterDriverWithResponse(t.Context(), registration))

	assert.Equal(t, http.StatusBadRequest, response.StatusCode())
	requireError(t, must(driver.GetDriverProfileWithResponse(t.Context())), http.StatusForbidden, "driver_role_required")
}

func TestGoOnline_ActivatesPendingProfile(t *testing.T) {
	t.Parallel()
	partner := createTestServer(t).createAccount("Paula Costa")
	assert.Equal(t, api.DriverStatusPending, partner.registerDriver(api.DriverKindPartner, nil).Status)

	profile := requireSuccess(t, partner.goOnline(api.DriverKindPartner, pickupPoint)).JSON200

	assert.Equal(t, api.DriverStatusActive, profile.Status)
	assert.True(t, profile.Online)
}

func TestGoOnline_RequiresRoleOfKind(t *testing.T) {
	t.Parallel()
	driver := createTestServer(t).createOnlineDriver(100)

	requireError(t, driver.goOnline(api.DriverKindPartner, pickupPoint), http.StatusForbidden, "driver_role_required")
}

func TestGoOnline_RequiresPosition(t *testing.T) {
	t.Parallel()
	driver := createTestServer(t).createOnlineDriver(100)

	response := must(driver.SetDriverOnlineWithResponse(t.Context(), api.OnlineUpdate{Online: true, Kind: new(api.DriverKindDriver)}))

	assert.Equal(t, new("lat"), requireError(t, response, http.StatusBadRequest, "invalid_field").Details.Field)
}

func TestGoOnline_RequiresCarForRides(t *testing.T) {
	t.Parallel()
	driver := createTestServer(t).createAccount("Diego Silva")

	for _, vehicle := range []*api.VehicleInput{nil, buildOwnVehicle(api.RideClassBike)} {
		profile := driver.registerDriver(api.DriverKindDriver, vehicle)

		assert.Equal(t, new(api.DriverRestrictionNoVehicle), profile.Restriction)
		requireError(t, driver.goOnline(api.DriverKindDriver, pickupPoint), http.StatusConflict, "no_vehicle")
	}
}

func TestGoOnline_AcceptsDocumentThroughExpiryDayInHostTimeZone(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createDriverWithDocument(testStartTime)

	server.clock.Set(time.Date(2030, time.June, 3, 23, 59, 59, 0, server.config.TimeZone))
	requireSuccess(t, driver.goOnline(api.DriverKindDriver, pickupPoint))
	server.clock.Advance(time.Second)

	requireError(t, driver.goOnline(api.DriverKindDriver, pickupPoint), http.StatusConflict, "document_expired")
}

func TestGoOnline_InOtherRoleDeclinesPendingOffer(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	drivers := server.createOnlineDrivers(2)
	drivers[0].registerDriver(api.DriverKindPartner, nil)
	server.createAccount("Ana Pereira").createJob(buildRideRequest())

	requireSuccess(t, drivers[0].goOnline(api.DriverKindPartner, pickupPoint))

	assert.Len(t, drivers[1].listOffers(), 1)
}

func TestGoOffline_DeclinesPendingOffer(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	drivers := server.createOnlineDrivers(2)
	server.createAccount("Ana Pereira").createJob(buildRideRequest())

	requireSuccess(t, drivers[0].goOffline())

	assert.Len(t, drivers[1].listOffers(), 1)
}

func TestGoOffline_RejectedDuringActiveJob(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	requireError(t, ride.driver.goOffline(), http.StatusConflict, "active_job_exists")
}

func TestGoOffline_KeepsTimeOfLastPosition(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(100)
	server.advanceClock(time.Minute)
	driver.reportPosition(pickupPoint)
	server.advanceClock(time.Minute)

	profile := requireSuccess(t, driver.goOffline()).JSON200

	assert.Equal(t, testStartTime.Add(time.Minute), *profile.LastSeenAt)
}

func TestSignOut_SetsDriverOfflineOnlyFromReportingDevice(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	reportingDevice := server.createOnlineDriver(100)

	requireSuccess(t, must(server.signIn(reportingDevice.Phone).SignOutWithResponse(t.Context())))
	assert.True(t, reportingDevice.getDriverProfile().Online)
	requireSuccess(t, must(reportingDevice.SignOutWithResponse(t.Context())))

	assert.False(t, server.signIn(reportingDevice.Phone).getDriverProfile().Online)
}

func TestSignOut_LetsAnotherDeviceContinueActiveJob(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	requireSuccess(t, must(ride.driver.SignOutWithResponse(t.Context())))
	newDevice := server.signIn(ride.driver.Phone)

	requireSuccess(t, newDevice.goOnline(api.DriverKindDriver, offsetFromPickup(1500)))
	newDevice.reportPosition(offsetFromPickup(1000))

	assert.Equal(t, new(144), ride.customer.getJob(ride.ID).DriverPosition.EtaS)
}

func TestSignOut_StopsPositionsOfRevokedToken(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	requireSuccess(t, must(ride.driver.SignOutWithResponse(t.Context())))

	ride.driver.reportPosition(offsetFromPickup(1000))

	assert.Equal(t, new(288), ride.customer.getJob(ride.ID).DriverPosition.EtaS)
}

func TestSaveOwnVehicle_SetsIdleDriverOffline(t *testing.T) {
	t.Parallel()
	driver := createTestServer(t).createOnlineDriver(100)

	profile := driver.saveOwnVehicle(buildOwnVehicle(api.RideClassComfort))

	assert.Equal(t, api.RideClassComfort, profile.Vehicle.RideClass)
	assert.False(t, profile.Online)
}

func TestSaveOwnVehicle_AppliesAfterActiveJob(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	comfortRequest := buildRideRequest()
	comfortRequest.RideClass = new(api.RideClassComfort)

	ride.driver.saveOwnVehicle(buildOwnVehicle(api.RideClassComfort))

	assert.Equal(t, api.RideClassEconomy, ride.finishRide().Vehicle.RideClass)
	ride.customer.createJob(comfortRequest)
	assert.Len(t, ride.driver.listOffers(), 1)
}
