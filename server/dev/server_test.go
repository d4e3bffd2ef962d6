package main

import (
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
	"vaiven/dev/account"
	"vaiven/dev/seed"
	"vaiven/dev/simulation"
	"vaiven/internal/geo"
)

// The subtests share one server, because the seed takes several seconds.
func TestDevServer(t *testing.T) {
	server := createSeededServer(t)

	t.Run("a second seed adds no duplicates", server.testRepeatedSeed)
	t.Run("the test customer's e-mail address is verified", server.testVerifiedEmail)
	t.Run("the test logins have read the notifications of the fleet's creation", server.testReadNotifications)
	t.Run("a simulated driver completes a ride in about a minute", server.testRide)
	t.Run("simulated accounts prepare and deliver an order", server.testFoodOrder)
	t.Run("a new partner gets a delivery and its drop-off code", server.testNewPartner)
	t.Run("a new restaurant gets an order", server.testNewRestaurant)
	t.Run("an invitable driver completes a trip for a new fleet", server.testFleetInvite)
	t.Run("drivers and restaurants follow the centre", server.testMovedCenter)
}

func TestPrepareDatabase_ReportsUnreachableServerInOneLine(t *testing.T) {
	socketDirectory := t.TempDir()

	err := prepareDatabase(t.Context(), "postgres:///vaiven?port=5432&host="+socketDirectory)

	assert.EqualError(t, err, "cannot reach PostgreSQL at "+socketDirectory+":5432: start it, or set DATABASE_URL")
}

func (s seededServer) testRepeatedSeed(t *testing.T) {
	countRecords := func() (recordCount int) {
		require.NoError(t, s.Store.Pool.QueryRow(t.Context(), `SELECT (SELECT count(*) FROM menu_items) + (SELECT count(*) FROM vehicles)
			+ (SELECT count(*) FROM saved_addresses) + (SELECT count(*) - count(DISTINCT (driver_id, created_at)) FROM jobs)`).Scan(&recordCount))
		return recordCount
	}
	expectedCount := countRecords()

	require.NoError(t, seed.Apply(t.Context(), s.authenticator, s.Store, s.config))

	assert.Equal(t, expectedCount, countRecords())
}

func (s seededServer) testVerifiedEmail(t *testing.T) {
	assert.True(t, must(s.authenticator.SignIn(t.Context(), seed.TestLogins[0].Phone)).Profile.EmailVerified)
}

func (s seededServer) testReadNotifications(t *testing.T) {
	for _, login := range seed.TestLogins {
		user := must(s.authenticator.SignIn(t.Context(), login.Phone))
		for _, notification := range must(user.ListNotificationsWithResponse(t.Context(), nil)).JSON200.Items {
			isDocumentReminder := notification.Category == api.NotificationCategoryVehicle
			assert.Equal(t, !isDocumentReminder, notification.Read, "%s: %s", login.Role, notification.Title)
		}
	}
}

func (s seededServer) testRide(t *testing.T) {
	customer := s.signInUser(t, "+12025550190")
	s.waitForNearbyDrivers(t, customer, seed.Center)

	s.runJobToCompletion(t, customer, api.JobRequest{
		Type: api.JobTypeRide, RideClass: new(api.RideClassComfort),
		PickupText: new("Plaza Independencia"), PickupLat: &seed.Center.Lat, PickupLng: &seed.Center.Lng,
		DropText: "Punta Carretas", DropLat: -34.923, DropLng: -56.159,
	})
}

func (s seededServer) testFoodOrder(t *testing.T) {
	customer := s.signInUser(t, "+12025550191")
	restaurant := listRestaurants(t, customer, seed.Center)[0]
	item := must(customer.GetMenuWithResponse(t.Context(), restaurant.ID)).JSON200.Categories[0].Items[0]

	s.runJobToCompletion(t, customer, api.JobRequest{
		Type: api.JobTypeFood, DropText: "Plaza Independencia", DropLat: seed.Center.Lat, DropLng: seed.Center.Lng,
		Food: &api.FoodInput{RestaurantID: restaurant.ID, Lines: []api.OrderLineInput{{MenuItemID: item.ID, Qty: 1}}},
	})
}

func (s seededServer) testNewPartner(t *testing.T) {
	partner := s.signInUser(t, "+12025550192")
	must(partner.RegisterDriverWithResponse(t.Context(), api.DriverRegistration{Kind: api.DriverKindPartner}))
	must(partner.SetDriverOnlineWithResponse(t.Context(), api.OnlineUpdate{
		Online: true, Kind: new(api.DriverKindPartner), Lat: &seed.Center.Lat, Lng: &seed.Center.Lng,
	}))

	var offers []api.Offer
	s.runTicksUntil(t, 7, func() bool {
		offers = must(partner.ListOffersWithResponse(t.Context())).JSON200.Items
		return len(offers) > 0
	})

	assert.NotNil(t, s.endpoints.simulation.FindSimulatedDropCode(t.Context(), offers[0].JobID))
}

func (s seededServer) testNewRestaurant(t *testing.T) {
	owner := s.signInUser(t, "+12025550193")
	restaurant := must(owner.CreateRestaurantWithResponse(t.Context(), api.RestaurantInput{
		Name: "Nuevo", Cuisine: "Pizza", AddressText: "Colonia 900", Lat: -34.904, Lng: -56.197,
	})).JSON201
	category := must(owner.CreateMenuCategoryWithResponse(t.Context(), restaurant.ID, api.MenuCategoryInput{Name: "Pizzas"})).JSON201
	must(owner.CreateMenuItemWithResponse(t.Context(), category.ID, api.MenuItemInput{Name: "Fugazza", Price: 30000, Available: true}))

	must(owner.UpdateRestaurantWithResponse(t.Context(), restaurant.ID, api.RestaurantUpdate{IsOpen: new(true)}))

	s.runTicksUntil(t, 7, func() bool {
		return len(must(owner.ListJobsWithResponse(t.Context(), &api.ListJobsParams{Role: new(api.RoleRestaurant)})).JSON200.Items) > 0
	})
}

func (s seededServer) testFleetInvite(t *testing.T) {
	operator := s.signInUser(t, "+12025550194")
	fleet := must(operator.CreateFleetWithResponse(t.Context(), api.FleetInput{Name: "Nueva"})).JSON201

	invite := must(operator.InviteFleetDriverWithResponse(t.Context(), fleet.ID, api.FleetInviteInput{Phone: seed.InvitableDrivers[0].Phone})).JSON201

	s.runTicksUntil(t, 1, func() bool {
		return must(operator.GetFleetDriverWithResponse(t.Context(), fleet.ID, invite.ID)).JSON200.Status == api.InviteStatusActive
	})

	vehicle := must(operator.CreateVehicleWithResponse(t.Context(), fleet.ID, api.VehicleInput{
		Plate: "NUE 1000", Make: "Fiat", Model: "Cronos", Seats: 4, RideClass: api.RideClassEconomy,
	})).JSON201
	must(operator.UpdateFleetDriverWithResponse(t.Context(), fleet.ID, invite.ID, api.FleetInviteUpdate{VehicleID: nullable.NewNullableWithValue(vehicle.ID)}))

	s.runTicksUntil(t, 45, func() bool {
		return must(operator.GetFleetEarningsWithResponse(t.Context(), fleet.ID, nil)).JSON200.TripCount == 1
	})
}

func (s seededServer) testMovedCenter(t *testing.T) {
	customer := s.signInUser(t, "+12025550195")
	madrid := geo.Point{Lat: 40.4168, Lng: -3.7038}

	s.endpoints.simulation.SetSettings(simulation.Settings{Enabled: true, Lat: madrid.Lat, Lng: madrid.Lng})

	s.waitForNearbyDrivers(t, customer, madrid)
	assert.Len(t, listRestaurants(t, customer, madrid), len(seed.Restaurants))
}

func (s seededServer) runJobToCompletion(t *testing.T, customer *account.Account, request api.JobRequest) {
	t.Helper()
	job := must(customer.CreateJobWithResponse(t.Context(), request)).JSON201
	s.runTicksUntil(t, 35, func() bool {
		return must(customer.GetJobWithResponse(t.Context(), job.ID)).JSON200.Status == api.JobStatusCompleted
	})
}

func (s seededServer) waitForNearbyDrivers(t *testing.T, customer *account.Account, position geo.Point) {
	t.Helper()
	s.runTicksUntil(t, 2, func() bool {
		params := api.ListNearbyDriversParams{Lat: position.Lat, Lng: position.Lng}
		return len(must(customer.ListNearbyDriversWithResponse(t.Context(), &params)).JSON200.Items) > 0
	})
}

func listRestaurants(t *testing.T, customer *account.Account, position geo.Point) []api.Restaurant {
	t.Helper()
	return must(customer.ListRestaurantsWithResponse(t.Context(), &api.ListRestaurantsParams{Lat: position.Lat, Lng: position.Lng})).JSON200.Items
}
