package app

import "vaiven/internal/driver"

func (a *App) wireDriver() error {
	a.Drivers = &driver.Service{}
	return nil
}
