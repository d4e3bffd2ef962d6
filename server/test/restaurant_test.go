package test

import (
	"net/http"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func (o restaurantOwner) suspendRestaurant() {
	must(o.server.createAdminService().SuspendRestaurant(o.server.t.Context(), o.restaurantID))
}

func TestCreateRestaurant_AddsRestaurantRole(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)

	assert.Contains(t, owner.getProfile().Roles, api.RoleRestaurant)
}

func TestCreateRestaurant_RejectsSecondRestaurant(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)

	response := must(owner.CreateRestaurantWithResponse(t.Context(), buildRestaurantInput("La Otra", 0)))

	requireError(t, response, http.StatusConflict, "restaurant_exists")
}

func TestUpdateRestaurant_ChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)
	update := api.RestaurantUpdate{IsOpen: new(true), ImageURL: nullable.NewNullableWithValue(owner.uploadImage())}
	expectedRestaurant := requireSuccess(t, owner.requestUpdate(update)).JSON200
	expectedRestaurant.Cuisine = "Pizza"

	restaurant := requireSuccess(t, owner.requestUpdate(api.RestaurantUpdate{Cuisine: new(" Pizza ")})).JSON200

	assert.Equal(t, expectedRestaurant, restaurant)
}

func TestUpdateRestaurant_RejectsBlankName(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)

	apiError := requireError(t, owner.requestUpdate(api.RestaurantUpdate{Name: new("  ")}), http.StatusBadRequest, "invalid_field")

	assert.Equal(t, "name", *apiError.Details.Field)
}

func TestUpdateRestaurant_RejectsZeroPosition(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)

	requireError(t, owner.requestUpdate(api.RestaurantUpdate{Lat: new(0.0), Lng: new(0.0)}), http.StatusBadRequest, "invalid_position")
}

func TestGetRestaurant_HasDeliveryFeeOnlyWithinRange(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)

	for distanceM, expectedFee := range map[float64]*int64{5000: new(int64(7000)), 10_100: nil} {
		destination := offsetFromPickup(distanceM)
		response := must(owner.GetRestaurantWithResponse(t.Context(), owner.restaurantID, &api.GetRestaurantParams{Lat: &destination.Lat, Lng: &destination.Lng}))

		assert.Equal(t, expectedFee, requireSuccess(t, response).JSON200.DeliveryFee)
	}
}

func TestSuspendedRestaurant_CannotOpen(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)

	owner.suspendRestaurant()

	requireError(t, owner.requestUpdate(api.RestaurantUpdate{IsOpen: new(true)}), http.StatusForbidden, "restaurant_suspended")
}

func TestSuspendedRestaurant_IsVisibleOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	owner, customer := server.registerRestaurant("El Fogón", 0), server.createAccount("Ana")
	owner.openRestaurant()

	owner.suspendRestaurant()

	assert.Empty(t, customer.listRestaurants(api.ListRestaurantsParams{}).Items)
	requireError(t, must(customer.GetMenuWithResponse(t.Context(), owner.restaurantID)), http.StatusNotFound, "not_found")
	requireSuccess(t, must(owner.GetMenuWithResponse(t.Context(), owner.restaurantID)))
}
