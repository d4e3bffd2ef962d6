package app

import "time"

const addressReloadInterval = 5 * time.Second

// scheduleTasks registers the periodic work of the services. wireGeocoder adds the address reload.
func (a *App) scheduleTasks() {
	a.scheduleTask("flush positions", 200*time.Millisecond, a.Drivers.FlushPositions)
	a.scheduleTask("sweep job deadlines", time.Second, a.Jobs.SweepDeadlines)
	a.scheduleTask("measure queue lag", 15*time.Second, a.measureQueueLag)
	a.scheduleTask("recheck socket tokens", time.Minute, a.Hub.CloseUnauthenticatedSockets)
	a.scheduleTask("send document reminders", time.Minute, a.Fleets.SendDocumentReminders)
	a.scheduleTask("remove unreferenced uploads", 10*time.Minute, a.Media.RemoveUnreferencedUploads)
	a.scheduleTask("enqueue retention", 10*time.Minute, a.enqueueRetention)
}
