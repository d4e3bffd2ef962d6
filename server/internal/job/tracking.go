package job

import (
	"context"
	"sync"
	"time"

	"vaiven/api"
	"vaiven/internal/clock"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/realtime"
)

const (
	// etaTimeout bounds the routing for the ETAs of one response or one batch of positions.
	etaTimeout              = 500 * time.Millisecond
	maxConcurrentRouteCount = 16
)

// PublishPositions sends each position, with its ETA, to the parties of the driver's active job.
func (s *Service) PublishPositions(ctx context.Context, rows []db.UpdateDriverPositionsRow) {
	views := make([]api.Job, len(rows))
	for index, row := range rows {
		views[index] = buildBaseView(row.Job)
		views[index].DriverPosition = &api.DriverPosition{
			JobID: row.Job.ID, Lat: row.Lat, Lng: row.Lng, Heading: row.Heading,
			AgeMs: clock.CountMilliseconds(row.ReportedAt, s.Clock.Now()),
		}
	}
	s.addETAs(ctx, views...)
	for index, row := range rows {
		job := record{Job: row.Job, restaurantOwnerID: row.RestaurantOwnerID}
		s.Publisher.Publish(realtime.Event{Type: "driver:position", Data: views[index].DriverPosition}, job.listPartyIDs()...)
	}
}

// addETAs sets the ETA in the driver position of each view. Call it outside transactions.
func (s *Service) addETAs(ctx context.Context, views ...api.Job) {
	routingCtx, cancel := context.WithTimeout(ctx, etaTimeout)
	defer cancel()
	var group sync.WaitGroup
	semaphore := make(chan struct{}, maxConcurrentRouteCount)
	for _, view := range views {
		position := view.DriverPosition
		if position == nil || view.Status == api.JobStatusArrived {
			continue
		}
		nextStop := geo.Point{Lat: view.DropLat, Lng: view.DropLng}
		if view.Status == api.JobStatusAccepted {
			nextStop = geo.Point{Lat: view.PickupLat, Lng: view.PickupLng}
		}
		semaphore <- struct{}{}
		group.Go(func() {
			position.EtaS = new(s.estimateRoute(routingCtx, geo.Point{Lat: position.Lat, Lng: position.Lng}, nextStop).DurationS)
			<-semaphore
		})
	}
	group.Wait()
}

// estimateRoute returns the route for an ETA, or the straight line if routing fails.
func (s *Service) estimateRoute(ctx context.Context, from, to geo.Point) geo.Route {
	if route, err := s.Router.CalculateRoute(ctx, from, to); err == nil {
		return route
	}
	return geo.MeasureStraightLine(from, to)
}
