package test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

func listRestaurantNames(list *api.RestaurantList) []string {
	var names []string
	for _, restaurant := range list.Items {
		names = append(names, restaurant.Name)
	}
	return names
}

func (a *account) searchRestaurantNames(query string) []string {
	a.server.t.Helper()
	return listRestaurantNames(a.listRestaurants(api.ListRestaurantsParams{Q: &query}))
}

func TestListRestaurants_OrdersOpenThenClosedByDistance(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.registerRestaurant("Closed far", 4000)
	server.registerRestaurant("Open far", 3000).openRestaurant()
	server.registerRestaurant("Closed near", 0)
	server.registerRestaurant("Open near", 2000).openRestaurant()

	names := server.createAccount("Ana").searchRestaurantNames("")

	assert.Equal(t, []string{"Open near", "Open far", "Closed near", "Closed far"}, names)
}

func TestListRestaurants_EndsAtTenKilometers(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.registerRestaurant("Inside", 9999)
	server.registerRestaurant("Outside", 10_001)

	assert.Equal(t, []string{"Inside"}, server.createAccount("Ana").searchRestaurantNames(""))
}

func TestListRestaurants_PagesThroughEqualDistancesIntoClosedOnes(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	for index := range 4 {
		server.registerRestaurant(fmt.Sprint("Open ", index), 500).openRestaurant()
		server.registerRestaurant(fmt.Sprint("Closed ", index), 100)
	}
	customer := server.createAccount("Ana")

	var names []string
	for cursor := new(""); cursor != nil; {
		page := customer.listRestaurants(api.ListRestaurantsParams{Cursor: cursor, Limit: new(1)})
		names, cursor = append(names, listRestaurantNames(page)...), page.NextCursor
	}

	require.Len(t, names, 8)
	assert.Equal(t, customer.searchRestaurantNames(""), names)
}

func TestListRestaurants_SearchesNameCuisineAndDishWithoutCaseOrAccents(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.registerRestaurant("La Otra", 0)
	owner := server.registerRestaurant("El Fogón", 0)
	requireSuccess(t, owner.requestUpdate(api.RestaurantUpdate{Cuisine: new("Pastas")}))
	owner.addDish("Ñoquis caseros")

	for _, query := range []string{"FOGON", " fogón  el ", "pasta", "noqui", "fogon ñoquis"} {
		assert.Equal(t, []string{"El Fogón"}, owner.searchRestaurantNames(query), query)
	}
}

func TestListRestaurants_FindsTwoLettersAnywhereInWord(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.registerRestaurant("La Otra", 0)
	owner := server.registerRestaurant("El Fogón", 0)
	owner.addDish("回転寿司")

	for _, query := range []string{"FO", "gó", "on", "el fo", "g fo", "寿司"} {
		assert.Equal(t, []string{"El Fogón"}, owner.searchRestaurantNames(query), query)
	}
}

func TestListRestaurants_NamesMatchedDish(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)
	owner.addDish("Chivito común")
	owner.addDish("Chivito al plato")

	restaurants := owner.listRestaurants(api.ListRestaurantsParams{Q: new("chivito plato")}).Items

	require.Len(t, restaurants, 1)
	assert.Equal(t, new("Chivito al plato"), restaurants[0].MatchedDish)
}

func TestListRestaurants_DoesNotMatchDeletedDish(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)

	requireSuccess(t, must(owner.DeleteMenuItemWithResponse(t.Context(), owner.addDish("Chivito").ID)))

	assert.Empty(t, owner.searchRestaurantNames("chivito"))
}

func TestListRestaurants_TreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.registerRestaurant("El Fogón", 0)
	owner := server.registerRestaurant("100% Natural", 0)

	assert.Equal(t, []string{"100% Natural"}, owner.searchRestaurantNames("%"))
	assert.Empty(t, owner.searchRestaurantNames("_"))
	assert.Empty(t, owner.searchRestaurantNames(`\`))
}
