package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRide_UsesMinorUnitsOfHostCurrency(t *testing.T) {
	t.Parallel()
	for currency, expected := range map[string]struct {
		fare, cancellationFee int64
		fareText              string
	}{
		"JPY": {fare: 122, cancellationFee: 12, fareText: "¥122"},
		"KWD": {fare: 122_000, cancellationFee: 12_200, fareText: "KWD\u00a0122"},
	} {
		t.Run(currency, func(t *testing.T) {
			t.Parallel()
			ride := createTestServer(t, withSetting("CURRENCY", currency)).createAcceptedRide()

			assert.Equal(t, expected.cancellationFee, ride.customer.getJob(ride.ID).PendingCancellationFee)
			assert.Equal(t, &expected.fare, ride.finishRide().FareFinal)
			assert.Contains(t, ride.customer.getInbox().Items[0].Body, expected.fareText+", paid in cash")
		})
	}
}
