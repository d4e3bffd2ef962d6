// Package clock abstracts the current time, so that tests control deadlines and expiry.
package clock

import "time"

// Clock is the source of all business time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time in UTC.
func (System) Now() time.Time {
	return time.Now().UTC()
}

// CountMilliseconds returns the time from start to end, or 0 if end is earlier.
func CountMilliseconds(start, end time.Time) int {
	return int(max(end.Sub(start), 0).Milliseconds())
}
