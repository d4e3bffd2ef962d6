package job

import (
	"math"

	"vaiven/api"
)

// SummarizeRatings returns the count and the average, to two decimals, of ratings whose stars total starSum.
func SummarizeRatings(starSum, count int) api.RatingSummary {
	if count == 0 {
		return api.RatingSummary{}
	}
	return api.RatingSummary{Count: count, Average: new(math.Round(100*float64(starSum)/float64(count)) / 100)}
}
