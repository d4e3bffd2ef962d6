package app

import (
	"time"

	"vaiven/internal/driver"
)

const positionFlushInterval = 200 * time.Millisecond

func (a *App) wireDriver() error {
	a.Drivers = &driver.Service{Store: a.Store, Config: a.config, Clock: a.clock, Logger: a.logger, Publisher: a.publisher, Jobs: a.Jobs}
	a.schedule("flush positions", positionFlushInterval, a.Drivers.FlushPositions)
	return nil
}
