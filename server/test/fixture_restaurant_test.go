package test

import (
	"github.com/google/uuid"

	"vaiven/api"
)

// restaurantOwner is an account with its restaurant.
type restaurantOwner struct {
	*account
	restaurantID uuid.UUID
}

func buildRestaurantInput(name string, distanceM float64) api.RestaurantInput {
	position := offsetFromPickup(distanceM)
	return api.RestaurantInput{Name: name, Cuisine: "Parrilla", AddressText: "San José 1080", Lat: position.Lat, Lng: position.Lng}
}

// registerRestaurant creates a closed restaurant without a menu, distanceM from pickupPoint.
func (s *testServer) registerRestaurant(name string, distanceM float64) restaurantOwner {
	s.t.Helper()
	owner := s.createAccount("Rita Olivera")
	response := must(owner.CreateRestaurantWithResponse(s.t.Context(), buildRestaurantInput(name, distanceM)))
	return restaurantOwner{account: owner, restaurantID: requireSuccess(s.t, response).JSON201.ID}
}

func (o restaurantOwner) requestUpdate(update api.RestaurantUpdate) *api.UpdateRestaurantResponse {
	return must(o.UpdateRestaurantWithResponse(o.server.t.Context(), o.restaurantID, update))
}

func (o restaurantOwner) openRestaurant() {
	o.server.t.Helper()
	requireSuccess(o.server.t, o.requestUpdate(api.RestaurantUpdate{IsOpen: new(true)}))
}

func (o restaurantOwner) addCategory(name string) uuid.UUID {
	t := o.server.t
	t.Helper()
	return requireSuccess(t, must(o.CreateMenuCategoryWithResponse(t.Context(), o.restaurantID, api.MenuCategoryInput{Name: name}))).JSON201.ID
}

func (o restaurantOwner) requestItem(categoryID uuid.UUID, name string, price int64) *api.CreateMenuItemResponse {
	return must(o.CreateMenuItemWithResponse(o.server.t.Context(), categoryID, api.MenuItemInput{Name: name, Price: price, Available: true}))
}

func (o restaurantOwner) addItem(categoryID uuid.UUID, name string) *api.MenuItem {
	o.server.t.Helper()
	return requireSuccess(o.server.t, o.requestItem(categoryID, name, 10000)).JSON201
}

// addDish adds an item in a category of its own.
func (o restaurantOwner) addDish(name string) *api.MenuItem {
	o.server.t.Helper()
	return o.addItem(o.addCategory("Mains"), name)
}

func (o restaurantOwner) updateItem(itemID uuid.UUID, update api.MenuItemUpdate) *api.MenuItem {
	t := o.server.t
	t.Helper()
	return requireSuccess(t, must(o.UpdateMenuItemWithResponse(t.Context(), itemID, update))).JSON200
}

// listRestaurants lists from pickupPoint.
func (a *account) listRestaurants(params api.ListRestaurantsParams) *api.RestaurantList {
	t := a.server.t
	t.Helper()
	params.Lat, params.Lng = pickupPoint.Lat, pickupPoint.Lng
	return requireSuccess(t, must(a.ListRestaurantsWithResponse(t.Context(), &params))).JSON200
}
