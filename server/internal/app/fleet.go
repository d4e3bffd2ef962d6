package app

import (
	"time"

	"vaiven/internal/fleet"
)

const documentReminderInterval = time.Minute

func (a *App) wireFleet() error {
	a.Fleets = &fleet.Service{
		Store:         a.Store,
		Config:        a.config,
		Clock:         a.clock,
		Logger:        a.logger,
		Notifications: a.Notifications,
		Drivers:       a.Drivers,
		Jobs:          a.Jobs,
	}
	a.schedule("send document reminders", documentReminderInterval, a.Fleets.SendDocumentReminders)
	return nil
}
