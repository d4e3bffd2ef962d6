package app

import "vaiven/internal/admin"

// NewAdminService returns the support commands, recorded under the name operator.
func (a *App) NewAdminService(operator string) *admin.Service {
	return &admin.Service{
		Operator:      operator,
		Store:         a.Store,
		Clock:         a.clock,
		PhoneRegion:   a.config.PhoneRegion,
		Profiles:      a.Profiles,
		Drivers:       a.Drivers,
		Restaurants:   a.Restaurants,
		Jobs:          a.Jobs,
		Notifications: a.Notifications,
	}
}
