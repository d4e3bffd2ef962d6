package pricing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/internal/pricing"
)

func TestPrice_ParsesWholeUnits(t *testing.T) {
	expectedPrices := map[string]pricing.Price{"12": 12000, " 1.5 ": 1500, "1,50": 1500, "0.125": 125, "0": 0}
	for text, expectedPrice := range expectedPrices {
		var price pricing.Price

		require.NoError(t, price.UnmarshalText([]byte(text)))
		assert.Equal(t, expectedPrice, price, text)
	}
}

func TestPrice_RejectsInvalidOrAmbiguousText(t *testing.T) {
	for _, text := range []string{"-1", "1,500", "1.2345", "1e3", "NaN", "$12", "10000000"} {
		var price pricing.Price

		assert.ErrorContains(t, price.UnmarshalText([]byte(text)), text)
	}
}

func TestGetRideRate_SelectsRateByClass(t *testing.T) {
	fares := pricing.DefaultFareTable()
	expectedRates := map[string]pricing.Rate{"economy": fares.Economy, "comfort": fares.Comfort, "xl": fares.XL}
	for rideClass, expectedRate := range expectedRates {
		rate, isRideClass := fares.GetRideRate(rideClass)

		assert.True(t, isRideClass)
		assert.Equal(t, expectedRate, rate)
	}
}

func TestGetRideRate_HasNoRateForBike(t *testing.T) {
	_, isRideClass := pricing.DefaultFareTable().GetRideRate("bike")

	assert.False(t, isRideClass)
}
