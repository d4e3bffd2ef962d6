package test

import (
	"github.com/google/uuid"

	"vaiven/api"
)

// orderableRestaurant is an open restaurant at pickupPoint with one item, whose price is 10000.
type orderableRestaurant struct {
	owner  restaurantOwner
	itemID uuid.UUID
}

func (s *testServer) createOrderableRestaurant() orderableRestaurant {
	s.t.Helper()
	owner := s.registerRestaurant("La Rambla", 0)
	owner.openRestaurant()
	return orderableRestaurant{owner: owner, itemID: owner.addDish("Chivito").ID}
}

// buildOrderRequest returns an order of two items over 5 km: subtotal 20000, delivery fee 7000.
func (r orderableRestaurant) buildOrderRequest() api.JobRequest {
	drop := offsetFromPickup(5000)
	lines := []api.OrderLineInput{{MenuItemID: r.itemID, Qty: 2}}
	return api.JobRequest{
		Type:     api.JobTypeFood,
		DropText: "Avenida Millán 4015", DropLat: drop.Lat, DropLng: drop.Lng,
		Food: &api.FoodInput{RestaurantID: r.owner.restaurantID, Lines: lines, Note: new("No onions")},
	}
}

func (r orderableRestaurant) getSummary() *api.RestaurantSummary {
	t := r.owner.server.t
	t.Helper()
	return requireSuccess(t, must(r.owner.GetRestaurantSummaryWithResponse(t.Context(), r.owner.restaurantID))).JSON200
}

type testOrder struct {
	testJob
	orderableRestaurant
}

// createPlacedOrder creates an order that has no partner yet.
func (s *testServer) createPlacedOrder() testOrder {
	s.t.Helper()
	restaurant, customer := s.createOrderableRestaurant(), s.createAccount("Ana Pereira")
	return testOrder{testJob{Job: customer.createJob(restaurant.buildOrderRequest()), customer: customer}, restaurant}
}

// createAssignedOrder creates an order that the restaurant and a partner have accepted.
func (s *testServer) createAssignedOrder() testOrder {
	s.t.Helper()
	order := s.createPlacedOrder()
	order.driver = s.createOnlinePartner(2000)
	order.acceptOrder()
	order.driver.acceptPendingOffer()
	return order
}

func (o testOrder) acceptOrder() *api.Job {
	t := o.owner.server.t
	t.Helper()
	return requireSuccess(t, must(o.owner.AcceptOrderWithResponse(t.Context(), o.ID))).JSON200
}
