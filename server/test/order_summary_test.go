package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestRestaurantAlert_StaysFromCancellationUntilDismissal(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()

	requireSuccess(t, order.customer.cancelJob(order.ID))
	assert.Equal(t, []uuid.UUID{order.ID}, listJobIDs(order.getSummary().Alerts))
	requireSuccess(t, must(order.owner.DismissOrderAlertWithResponse(t.Context(), order.ID)))

	assert.Empty(t, order.getSummary().Alerts)
}

func TestRestaurantAlert_ReportsOrderWithoutCourier(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createPlacedOrder()

	order.acceptOrder()
	order.owner.server.runScheduledTasks()

	assert.Equal(t, []uuid.UUID{order.ID}, listJobIDs(order.getSummary().Alerts))
	assert.Contains(t, order.owner.listPushTitles(), "No courier for order "+order.Reference)
}

func TestRestaurantAlert_OmitsOrderThatWasNeverAccepted(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createPlacedOrder()

	requireSuccess(t, order.customer.cancelJob(order.ID))

	assert.Empty(t, order.getSummary().Alerts)
}

func TestRestaurantSummary_TotalsSubtotalsUntilMidnightInHostTimeZone(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	order := server.createAssignedOrder()
	order.finishDelivery()

	server.clock.Set(time.Date(2030, time.June, 3, 23, 59, 59, 0, server.config.TimeZone))
	assert.Equal(t, &api.RestaurantSummary{TodayTotal: 20000, TodayOrderCount: 1, Alerts: []api.Job{}}, order.getSummary())
	server.clock.Advance(time.Second)

	assert.Zero(t, order.getSummary().TodayTotal)
}
