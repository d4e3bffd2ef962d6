package app

import "vaiven/internal/fleet"

func (a *App) wireFleet() error {
	a.Fleets = &fleet.Service{}
	return nil
}
