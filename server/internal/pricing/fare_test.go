package pricing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"vaiven/internal/pricing"
	"vaiven/test/property"
)

var (
	yen   = pricing.Currency{Code: "JPY", Decimals: 0}
	peso  = pricing.Currency{Code: "UYU", Decimals: 2}
	dinar = pricing.Currency{Code: "KWD", Decimals: 3}
)

func TestCalculateFare_AppliesDefaultRates(t *testing.T) {
	fares := pricing.DefaultFareTable()
	testCases := map[string]struct {
		rate         pricing.Rate
		expectedFare int64
	}{
		"economy":       {fares.Economy, 12200},
		"comfort":       {fares.Comfort, 17800},
		"xl":            {fares.XL, 22400},
		"small parcel":  {fares.GetParcelRate("S"), 9000},
		"medium parcel": {fares.GetParcelRate("M"), 11000},
		"large parcel":  {fares.GetParcelRate("L"), 14000},
		"food":          {fares.Food, 7000},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedFare, pricing.CalculateFare(testCase.rate, peso, 5000, 720))
		})
	}
}

func TestCalculateFare_RoundsHalfUpToWholeUnit(t *testing.T) {
	economy := pricing.DefaultFareTable().Economy

	assert.EqualValues(t, 12200, pricing.CalculateFare(economy, peso, 5000, 749))
	assert.EqualValues(t, 12300, pricing.CalculateFare(economy, peso, 5000, 750))
}

func TestCalculateFare_UsesMinorUnitOfCurrency(t *testing.T) {
	economy := pricing.DefaultFareTable().Economy

	assert.EqualValues(t, 122, pricing.CalculateFare(economy, yen, 5000, 720))
	assert.EqualValues(t, 122000, pricing.CalculateFare(economy, dinar, 5000, 720))
}

func TestCalculateFare_ReturnsWholeUnitNearestToFormula(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		prices := rapid.SliceOfN(rapid.Int64Range(0, 9_999_999_999), 3, 3).Draw(t, "prices")
		rate := pricing.Rate{Base: pricing.Price(prices[0]), PerKm: pricing.Price(prices[1]), PerMinute: pricing.Price(prices[2])}
		currency := rapid.SampledFrom([]pricing.Currency{yen, peso, dinar}).Draw(t, "currency")
		distanceM := rapid.IntRange(0, 200_000).Draw(t, "distanceM")
		durationS := rapid.IntRange(0, 86_400).Draw(t, "durationS")
		thousandths := float64(rate.Base) + float64(rate.PerKm)*float64(distanceM)/1000 + float64(rate.PerMinute)*float64(durationS)/60

		fare := pricing.CalculateFare(rate, currency, distanceM, durationS)

		assert.Zero(t, fare%currency.ToMinorUnits(1))
		assert.InDelta(t, thousandths/1000, fare/currency.ToMinorUnits(1), 0.5001)
	})
}

func TestCalculateCancellationFee_IsNotRoundedToWholeUnit(t *testing.T) {
	assert.EqualValues(t, 1220, pricing.CalculateCancellationFee(12200))
}

func TestCalculateCancellationFee_RoundsHalfUpToMinorUnit(t *testing.T) {
	assert.EqualValues(t, 12, pricing.CalculateCancellationFee(124))
	assert.EqualValues(t, 13, pricing.CalculateCancellationFee(125))
}

func TestExceedsDistanceTolerance_StartsOneMeterBeyondTwentyPercent(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		toleranceM := rapid.IntRange(20, 40_000).Draw(t, "toleranceM")
		sign := rapid.SampledFrom([]int{-1, 1}).Draw(t, "sign")
		estimatedDistanceM := toleranceM * 5

		assert.False(t, pricing.ExceedsDistanceTolerance(estimatedDistanceM, estimatedDistanceM+sign*toleranceM))
		assert.True(t, pricing.ExceedsDistanceTolerance(estimatedDistanceM, estimatedDistanceM+sign*(toleranceM+1)))
	})
}
