package calendar

import (
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createDate(year int, month time.Month, day int) *types.Date {
	return &types.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

func TestParseRange_DefaultsToLastSevenDaysInZone(t *testing.T) {
	t.Parallel()
	now := time.Date(2030, time.June, 8, 2, 0, 0, 0, time.UTC)

	week, err := ParseRange(nil, nil, now, time.FixedZone("UTC-3", -3*60*60))

	require.NoError(t, err)
	assert.Len(t, week.ListDates(), 7)
	assert.Equal(t, "2030-06-01T00:00:00-03:00", week.Start.Format(time.RFC3339))
	assert.Equal(t, "2030-06-08T00:00:00-03:00", week.End.Format(time.RFC3339))
}

func TestParseRange_EndsOnFutureStartDateByDefault(t *testing.T) {
	t.Parallel()
	today, tomorrow := createDate(2030, time.June, 1), createDate(2030, time.June, 2)

	dateRange, err := ParseRange(tomorrow, nil, today.Time, time.UTC)

	require.NoError(t, err)
	assert.Equal(t, []time.Time{tomorrow.Time}, dateRange.ListDates())
}

func TestParseRange_RejectsReversedRange(t *testing.T) {
	t.Parallel()
	_, err := ParseRange(createDate(2030, time.June, 2), createDate(2030, time.June, 1), time.Time{}, time.UTC)

	assert.ErrorIs(t, err, ErrInvalidRange)
}

func TestParseRange_AllowsAtMost366Days(t *testing.T) {
	t.Parallel()
	from := createDate(2030, time.January, 1)

	_, err := ParseRange(from, createDate(2031, time.January, 1), time.Time{}, time.UTC)
	require.NoError(t, err)
	_, err = ParseRange(from, createDate(2031, time.January, 2), time.Time{}, time.UTC)
	assert.ErrorIs(t, err, ErrInvalidRange)
}

func TestGetStartTime_HandlesDayWithoutMidnight(t *testing.T) {
	t.Parallel()
	santiago, err := time.LoadLocation("America/Santiago")
	require.NoError(t, err)

	start := GetStartTime(createDate(2023, time.September, 3).Time, santiago)

	assert.Equal(t, "2023-09-03T01:00:00-03:00", start.Format(time.RFC3339))
}

func TestParseRange_RejectsDatesBefore2000(t *testing.T) {
	t.Parallel()
	_, err := ParseRange(nil, createDate(0, time.January, 1), time.Time{}, time.UTC)

	assert.ErrorIs(t, err, ErrInvalidRange)
}
