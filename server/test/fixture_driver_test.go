package test

import (
	"github.com/stretchr/testify/require"

	"vaiven/api"
	"vaiven/internal/geo"
)

// pickupPoint is where the jobs of the fixtures start.
var pickupPoint = geo.Point{Lat: -34.9075, Lng: -56.1990}

// offsetFromPickup returns the point distanceM north of pickupPoint.
func offsetFromPickup(distanceM float64) geo.Point {
	return geo.OffsetPoint(pickupPoint, 0, distanceM)
}

func buildOwnVehicle(rideClass api.RideClass) *api.VehicleInput {
	return &api.VehicleInput{Plate: "STX 1234", Make: "Toyota", Model: "Corolla", Seats: 4, RideClass: rideClass}
}

// createOnlineDriver creates a driver with an economy car, distanceM from pickupPoint.
func (s *testServer) createOnlineDriver(distanceM float64) *account {
	s.t.Helper()
	driver := s.createAccount("Diego Silva")
	driver.registerDriver(api.DriverKindDriver, buildOwnVehicle(api.RideClassEconomy))
	requireSuccess(s.t, driver.goOnline(api.DriverKindDriver, offsetFromPickup(distanceM)))
	return driver
}

// createOnlinePartner creates a partner without a vehicle, distanceM from pickupPoint.
func (s *testServer) createOnlinePartner(distanceM float64) *account {
	s.t.Helper()
	partner := s.createAccount("Paula Costa")
	partner.registerDriver(api.DriverKindPartner, nil)
	requireSuccess(s.t, partner.goOnline(api.DriverKindPartner, offsetFromPickup(distanceM)))
	return partner
}

// addOnlinePartner adds a member who is online as a partner at pickupPoint.
func (o fleetOperator) addOnlinePartner() *account {
	o.server.t.Helper()
	partner := o.addMember("Paula Costa").account
	partner.registerDriver(api.DriverKindPartner, nil)
	requireSuccess(o.server.t, partner.goOnline(api.DriverKindPartner, pickupPoint))
	return partner
}

func (a *account) registerDriver(kind api.DriverKind, vehicle *api.VehicleInput) *api.DriverProfile {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.RegisterDriverWithResponse(t.Context(), api.DriverRegistration{Kind: kind, Vehicle: vehicle}))).JSON201
}

func (a *account) getDriverProfile() *api.DriverProfile {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.GetDriverProfileWithResponse(t.Context()))).JSON200
}

func (a *account) goOnline(kind api.DriverKind, point geo.Point) *api.SetDriverOnlineResponse {
	update := api.OnlineUpdate{Online: true, Kind: &kind, Lat: &point.Lat, Lng: &point.Lng}
	return must(a.SetDriverOnlineWithResponse(a.server.t.Context(), update))
}

func (a *account) goOffline() *api.SetDriverOnlineResponse {
	return must(a.SetDriverOnlineWithResponse(a.server.t.Context(), api.OnlineUpdate{}))
}

// reportPosition returns once the position is written.
func (a *account) reportPosition(point geo.Point) {
	t := a.server.t
	t.Helper()
	requireSuccess(t, must(a.ReportLocationWithResponse(t.Context(), api.Position{Lat: point.Lat, Lng: point.Lng})))
	a.server.runScheduledTasks()
}

func (a *account) listOffers() []api.Offer {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.ListOffersWithResponse(t.Context()))).JSON200.Items
}

func (a *account) getPendingOffer() api.Offer {
	a.server.t.Helper()
	offers := a.listOffers()
	require.Len(a.server.t, offers, 1)
	return offers[0]
}

func (a *account) acceptPendingOffer() *api.Job {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.AcceptOfferWithResponse(t.Context(), a.getPendingOffer().ID))).JSON200
}

func (a *account) declinePendingOffer() {
	t := a.server.t
	t.Helper()
	requireSuccess(t, must(a.DeclineOfferWithResponse(t.Context(), a.getPendingOffer().ID)))
}

func (a *account) getOwnEarnings() *api.Earnings {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.GetOwnEarningsWithResponse(t.Context(), nil))).JSON200
}
