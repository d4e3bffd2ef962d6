// Package calendar converts between instants and calendar dates in the host's time zone.
// A date is a time.Time at midnight UTC, as in the API models and in PostgreSQL date columns.
package calendar

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"vaiven/internal/apperror"
)

const (
	defaultDayCount = 7
	maxDayCount     = 366
	minYear         = 2000
)

// ErrInvalidRange means that a range starts before 2000, ends before it starts or spans more than 366 days.
var ErrInvalidRange = apperror.New(apperror.Invalid, "invalid_date_range")

// GetDate returns the date of instant in zone.
func GetDate(instant time.Time, zone *time.Location) time.Time {
	year, month, day := instant.In(zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetStartTime returns the first instant of date in zone.
func GetStartTime(date time.Time, zone *time.Location) time.Time {
	start := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, zone)
	// Where daylight saving time skips midnight, time.Date may return an instant of the previous day.
	if GetDate(start, zone).Before(date) {
		_, start = start.ZoneBounds()
	}
	return start
}

// Range is a span of whole days.
type Range struct {
	// From and To are the first and the last date.
	From, To time.Time
	// Start is the first instant of From, and End the first instant after To.
	Start, End time.Time
}

// ParseRange validates the from and to parameters of a report. to defaults to the date of now, or
// to from if that is later. from defaults to six days before to.
func ParseRange(from, to *types.Date, now time.Time, zone *time.Location) (Range, error) {
	lastDate := GetDate(now, zone)
	if to != nil {
		lastDate = to.Time
	} else if from != nil && from.After(lastDate) {
		lastDate = from.Time
	}
	firstDate := lastDate.AddDate(0, 0, 1-defaultDayCount)
	if from != nil {
		firstDate = from.Time
	}
	if firstDate.Year() < minYear || firstDate.After(lastDate) || !lastDate.Before(firstDate.AddDate(0, 0, maxDayCount)) {
		return Range{}, ErrInvalidRange
	}
	return NewRange(firstDate, lastDate, zone), nil
}

// NewRange returns the days from firstDate through lastDate in zone.
func NewRange(firstDate, lastDate time.Time, zone *time.Location) Range {
	return Range{
		From:  firstDate,
		To:    lastDate,
		Start: GetStartTime(firstDate, zone),
		End:   GetStartTime(lastDate.AddDate(0, 0, 1), zone),
	}
}

// ListDates returns every date of r, oldest first.
func (r Range) ListDates() []time.Time {
	var dates []time.Time
	for date := r.From; !date.After(r.To); date = date.AddDate(0, 0, 1) {
		dates = append(dates, date)
	}
	return dates
}

// ListStartTimes returns the first instant of every date of r, oldest first.
func (r Range) ListStartTimes() []time.Time {
	var startTimes []time.Time
	for _, date := range r.ListDates() {
		startTimes = append(startTimes, GetStartTime(date, r.Start.Location()))
	}
	return startTimes
}
