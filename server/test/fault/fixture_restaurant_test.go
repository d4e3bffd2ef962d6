package fault

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"vaiven/api"
)

// restaurant is an open restaurant at pickupPoint with one menu item.
type restaurant struct {
	owner          *account
	id, menuItemID uuid.UUID
}

func (c *cluster) createRestaurant(t *testing.T) restaurant {
	t.Helper()
	owner := c.createAccount(t)
	input := api.RestaurantInput{Name: "La Rambla", Cuisine: "Parrilla", AddressText: "San José 1080", Lat: pickupPoint.Lat, Lng: pickupPoint.Lng}
	id := requireResponse[api.Restaurant](t, owner, buildPost("/restaurants", input)).ID
	path := "/restaurants/" + id.String()
	category := requireResponse[api.MenuCategory](t, owner, buildPost(path+"/categories", api.MenuCategoryInput{Name: "Mains"}))
	itemInput := api.MenuItemInput{Name: "Chivito", Price: 10000, Available: true}
	item := requireResponse[api.MenuItem](t, owner, buildPost("/categories/"+category.ID.String()+"/items", itemInput))
	requireResponse[api.Restaurant](t, owner, request{method: http.MethodPatch, path: path, body: api.RestaurantUpdate{IsOpen: new(true)}})
	return restaurant{owner: owner, id: id, menuItemID: item.ID}
}
