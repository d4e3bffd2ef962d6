package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestCheckout_PlacesOrderAndPublishesItToRestaurant(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	restaurant := server.createOrderableRestaurant()
	socket := restaurant.owner.openSocket()

	order := server.createAccount("Ana Pereira").createJob(restaurant.buildOrderRequest())

	assert.Equal(t, api.JobStatusPlaced, order.Status)
	assert.EqualValues(t, 27000, order.Total)
	assert.Equal(t, order.ID, waitForEvent[api.JobReference](socket, "order:new").JobID)
	assert.Equal(t, []string{"New order " + order.Reference}, restaurant.owner.listPushTitles())
}

func TestCheckout_RejectsChangedTotal(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	restaurant := server.createOrderableRestaurant()
	request := restaurant.buildOrderRequest()
	request.ExpectedTotal = new(int64(27000))
	restaurant.owner.updateItem(restaurant.itemID, api.MenuItemUpdate{Price: new(int64(12000))})

	response := server.createAccount("Ana Pereira").requestJob(request)

	assert.EqualValues(t, 24000+7000, *requireError(t, response, http.StatusConflict, "total_changed").Details.Total)
	assert.Zero(t, server.countRows("jobs"))
}

func TestCheckout_ListsSoldOutUnknownAndForeignItems(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	restaurant := server.createOrderableRestaurant()
	restaurant.owner.updateItem(restaurant.itemID, api.MenuItemUpdate{Available: new(false)})
	unknownItemID, foreignItemID := uuid.New(), server.createOrderableRestaurant().itemID
	request := restaurant.buildOrderRequest()
	request.Food.Lines = append(request.Food.Lines, api.OrderLineInput{MenuItemID: unknownItemID, Qty: 1}, api.OrderLineInput{MenuItemID: foreignItemID, Qty: 1})

	apiError := requireError(t, server.createAccount("Ana Pereira").requestJob(request), http.StatusConflict, "items_unavailable")

	assert.Equal(t, []uuid.UUID{restaurant.itemID, unknownItemID, foreignItemID}, *apiError.Details.MenuItemIds)
}

func TestCheckout_RejectsClosedRestaurant(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	restaurant := server.createOrderableRestaurant()
	requireSuccess(t, restaurant.owner.requestUpdate(api.RestaurantUpdate{IsOpen: new(false)}))

	response := server.createAccount("Ana Pereira").requestJob(restaurant.buildOrderRequest())

	requireError(t, response, http.StatusConflict, "restaurant_closed")
}

func TestCheckout_NamesDeletedRestaurantAsCause(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	restaurant := server.createOrderableRestaurant()
	requireSuccess(t, must(restaurant.owner.DeleteAccountWithResponse(t.Context())))

	response := server.createAccount("Ana Pereira").requestJob(restaurant.buildOrderRequest())

	requireError(t, response, http.StatusNotFound, "restaurant_unlisted")
}

func TestCheckout_DeliversWithin10Km(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	request, customer := server.createOrderableRestaurant().buildOrderRequest(), server.createAccount("Ana Pereira")

	request.DropLat = offsetFromPickup(10001).Lat
	requireError(t, customer.requestJob(request), http.StatusBadRequest, "outside_delivery_area")
	request.DropLat = offsetFromPickup(10000).Lat
	requireSuccess(t, customer.requestJob(request))
}

func TestCheckout_LimitsQuantityFrom1To20(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	request, customer := server.createOrderableRestaurant().buildOrderRequest(), server.createAccount("Ana Pereira")

	for quantity, expectedStatus := range map[int]int{0: http.StatusBadRequest, 20: http.StatusCreated, 21: http.StatusBadRequest} {
		request.Food.Lines[0].Qty = quantity
		assert.Equal(t, expectedStatus, customer.requestJob(request).StatusCode(), "quantity %d", quantity)
	}
}

func TestOrderLines_SurviveDeletionOfMenuItem(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createPlacedOrder()

	requireSuccess(t, must(order.owner.DeleteMenuItemWithResponse(t.Context(), order.itemID)))

	expectedLines := []api.OrderLine{{MenuItemID: order.itemID, NameSnapshot: "Chivito", PriceSnapshot: 10000, Qty: 2}}
	assert.Equal(t, expectedLines, order.customer.getJob(order.ID).Food.Lines)
}
