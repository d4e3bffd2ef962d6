// Package pricing calculates fares and fees. Amounts are integers in minor currency units.
package pricing

const (
	cancellationFeePercent   = 10
	distanceTolerancePercent = 20

	metersPerKm      = 1000
	secondsPerMinute = 60
	// fareDenominator is the least common multiple of metersPerKm and secondsPerMinute.
	fareDenominator = 3000
)

// CalculateFare returns the fare of a route, rounded half up to the whole currency unit.
func CalculateFare(rate Rate, currency Currency, distanceM, durationS int) int64 {
	numerator := int64(rate.Base)*fareDenominator +
		int64(rate.PerKm)*int64(distanceM)*(fareDenominator/metersPerKm) +
		int64(rate.PerMinute)*int64(durationS)*(fareDenominator/secondsPerMinute)
	return currency.ToMinorUnits(divideHalfUp(numerator, fareDenominator*int64(WholeUnit)))
}

// CalculateCancellationFee returns 10% of fareEstimate, rounded half up to the minor unit.
func CalculateCancellationFee(fareEstimate int64) int64 {
	return divideHalfUp(fareEstimate*cancellationFeePercent, 100)
}

// ExceedsDistanceTolerance reports whether finalDistanceM differs from estimatedDistanceM by
// more than 20%, in which case the fare is recomputed.
func ExceedsDistanceTolerance(estimatedDistanceM, finalDistanceM int) bool {
	differenceM := max(finalDistanceM-estimatedDistanceM, estimatedDistanceM-finalDistanceM)
	return differenceM*100 > estimatedDistanceM*distanceTolerancePercent
}

func divideHalfUp(numerator, denominator int64) int64 {
	return (numerator + denominator/2) / denominator
}
