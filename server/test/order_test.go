package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

func TestAcceptance07_OrderNotAcceptedInFiveMinutesIsCancelledWithPush(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	order := server.createPlacedOrder()

	server.advanceClock(5*time.Minute - time.Second)
	assert.Equal(t, api.JobStatusPlaced, order.customer.getJob(order.ID).Status)
	server.advanceClock(time.Second)

	assertCancelledWithoutFee(t, order.customer.getJob(order.ID), api.CancelCauseRestaurantTimeout)
	assert.Equal(t, []string{"Order " + order.Reference + " was cancelled"}, order.customer.listPushTitles())
}

func TestOrder_IsListedWithRemainingTimeForRestaurantWithoutSocket(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	order := server.createPlacedOrder()
	server.advanceClock(15 * time.Second)

	orders := order.owner.listJobs(api.ListJobsParams{Role: new(api.RoleRestaurant), Status: new(api.JobFilterActive)}).Items

	require.Equal(t, []uuid.UUID{order.ID}, listJobIDs(orders))
	assert.Equal(t, new(285_000), orders[0].Food.AcceptWithinMs)
	assert.Contains(t, orders[0].AllowedActions, api.JobActionAcceptOrder)
}

func TestOrder_CompletesWithoutBeingMarkedReady(t *testing.T) {
	t.Parallel()
	completed := createTestServer(t).createAssignedOrder().finishDelivery()

	assert.Equal(t, []api.JobStatus{"placed", "requested", "accepted", "picked_up", "completed"}, listEventStatuses(completed))
}

func TestOrder_FromOwnRestaurantCanBeAccepted(t *testing.T) {
	t.Parallel()
	restaurant := createTestServer(t).createOrderableRestaurant()
	order := testOrder{testJob{Job: restaurant.owner.createJob(restaurant.buildOrderRequest())}, restaurant}

	assert.Equal(t, api.RoleRestaurant, order.acceptOrder().ViewerRole)
}

func TestAcceptOrder_OffersAmountsToPayCollectAndEarn(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	partner := server.createOnlinePartner(500)
	order := server.createPlacedOrder()
	assert.Empty(t, partner.listOffers())

	order.acceptOrder()

	offer := partner.getPendingOffer()
	assert.Equal(t, []int64{20000, 27000, 7000}, []int64{offer.AmountToPay, offer.AmountToCollect, offer.FareEstimate})
}

func TestAcceptOrder_RejectsOverdueOrderBeforeSweep(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	order := server.createPlacedOrder()

	server.clock.Advance(5 * time.Minute)

	requireError(t, must(order.owner.AcceptOrderWithResponse(t.Context(), order.ID)), http.StatusConflict, "invalid_transition")
}

func TestRejectOrder_CancelsWithReason(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createPlacedOrder()

	requireSuccess(t, must(order.owner.RejectOrderWithResponse(t.Context(), order.ID, api.RejectionRequest{Reason: new("Too busy")})))

	view := order.customer.getJob(order.ID)
	assertCancelledWithoutFee(t, view, api.CancelCauseRestaurant)
	assert.Equal(t, api.RestaurantStatusRejected, view.Food.RestaurantStatus)
	assert.Equal(t, new("Too busy"), view.CancelReason)
}

func TestMarkOrderReady_NotifiesCustomerAndPartner(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()
	assert.Contains(t, order.owner.getJob(order.ID).AllowedActions, api.JobActionMarkReady)

	ready := requireSuccess(t, must(order.owner.MarkOrderReadyWithResponse(t.Context(), order.ID))).JSON200

	assert.Equal(t, api.RestaurantStatusReady, ready.Food.RestaurantStatus)
	assert.NotContains(t, ready.AllowedActions, api.JobActionMarkReady)
	for _, recipient := range []*account{order.customer, order.driver} {
		assert.Contains(t, recipient.listPushTitles(), "Order "+order.Reference+" is ready")
	}
}

func TestMarkOrderReady_RejectsCancelledOrder(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()
	requireSuccess(t, order.customer.cancelJob(order.ID))

	requireError(t, must(order.owner.MarkOrderReadyWithResponse(t.Context(), order.ID)), http.StatusConflict, "invalid_transition")
}

func TestCancelOrder_ChargesCustomerTenPercentOfDeliveryFee(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()

	assert.EqualValues(t, 700, requireSuccess(t, order.customer.cancelJob(order.ID)).JSON200.Total)
}

func TestCancelOrder_ByRestaurantIsFree(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()

	assertCancelledWithoutFee(t, requireSuccess(t, order.owner.cancelJob(order.ID)).JSON200, api.CancelCauseRestaurant)
}

func TestCancelOrder_ByRestaurantIsRejectedAfterPickup(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()
	order.pickUp()

	requireError(t, order.owner.cancelJob(order.ID), http.StatusConflict, "invalid_transition")
}
