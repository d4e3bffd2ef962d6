package main

import (
	"sync/atomic"
	"time"
)

// offsetClock is the system clock plus an offset, which the app's tests increase to reach a deadline.
type offsetClock struct {
	offset atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return time.Now().UTC().Add(time.Duration(c.offset.Load()))
}

func (c *offsetClock) addOffset(duration time.Duration) {
	c.offset.Add(int64(duration))
}
