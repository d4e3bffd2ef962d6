package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestRetention_DeletesOnlyRowsPastTheirPeriod(t *testing.T) {
	t.Parallel()
	for table, period := range map[string]time.Duration{
		"verification_codes":  70 * time.Minute,
		"idempotency_records": 24 * time.Hour,
		"sessions":            tokenLifetime,
		"notifications":       90 * 24 * time.Hour,
	} {
		t.Run(table, func(t *testing.T) {
			t.Parallel()
			server := createTestServer(t)
			createRowInEachTable := func() {
				customer := server.createAccount("Ana")
				server.requestPhoneCode(customer.Phone)
				server.createNotification(customer.ID)
			}
			createRowInEachTable()
			server.clock.Advance(2 * time.Second)
			createRowInEachTable()

			server.advanceClock(period - time.Second)

			waitUntil(t, func() bool { return server.countRows(table) < 2 })
			assert.Equal(t, 1, server.countRows(table))
		})
	}
}

func TestRetention_DeletesOffersAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	ride.finishRide()
	server.clock.Advance(time.Minute)
	server.createAcceptedJob(buildRideRequest(), ride.driver).finishRide()

	server.advanceClock(30 * 24 * time.Hour)

	waitUntil(t, func() bool { return server.countRows("offers") < 2 })
	assert.Equal(t, 1, server.countRows("offers"))
}
