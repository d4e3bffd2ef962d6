package job

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/pricing"
)

// maxPlausibleSpeedKmH keeps a faulty position from raising a fare.
const maxPlausibleSpeedKmH = 150

// CompleteJob records the final fare and completes the job. A delivery needs its drop-off code; a wrong
// code is counted once per idempotencyKey although the request fails.
func (s *Service) CompleteJob(ctx context.Context, driverID, jobID uuid.UUID, idempotencyKey string, request api.CompletionRequest) (api.Job, error) {
	// The route is calculated first, because a transaction must not wait for the router.
	estimate, err := s.loadView(ctx, s.Store.Queries, Viewer{ProfileID: driverID}, jobID)
	if err != nil {
		return api.Job{}, err
	}
	finalRoute := s.calculateFinalRoute(ctx, estimate, request)

	return s.updateJob(ctx, driverID, jobID, driverRoles, func(tx *db.Tx, job *record, actor Viewer) error {
		if job.Status == api.JobStatusPickedUp {
			if err := s.checkDropCode(ctx, tx, job, idempotencyKey, request.DropCode); err != nil {
				return err
			}
		}
		job.FareFinal = &job.FareEstimate
		if finalRoute != nil {
			s.recomputeFare(job, s.getJobRate(estimate), *finalRoute)
		}
		if err := s.applyTransition(ctx, tx, job, actor, api.JobActionComplete); err != nil {
			return err
		}
		if err := tx.IncrementCompletedJobCount(ctx, driverID); err != nil {
			return fmt.Errorf("count completed job of driver %s: %w", driverID, err)
		}
		return nil
	})
}

// calculateFinalRoute returns the route from the pickup to the position in request. It returns nil if
// that position is missing, invalid or within 100 m of the pickup, or if routing fails.
func (s *Service) calculateFinalRoute(ctx context.Context, view api.Job, request api.CompletionRequest) *geo.Route {
	if request.Lat == nil || request.Lng == nil {
		return nil
	}
	route, err := s.calculateRoute(ctx, geo.Point{Lat: view.PickupLat, Lng: view.PickupLng}, geo.Point{Lat: *request.Lat, Lng: *request.Lng})
	if err != nil {
		s.Logger.InfoContext(ctx, "no final route; keeping the fare estimate", "job_id", view.ID, "error", err)
		return nil
	}
	return &route
}

// recomputeFare replaces the job's final fare if the distance of route is outside the tolerance.
func (s *Service) recomputeFare(job *record, rate pricing.Rate, route geo.Route) {
	if string(route.Metric) != job.RouteMetric || !pricing.ExceedsDistanceTolerance(job.DistanceM, route.DistanceM) {
		return
	}
	fare := pricing.CalculateFare(rate, s.Config.Currency, route.DistanceM, route.DurationS)
	if fare > job.FareEstimate && !isPlausibleSpeed(route.DistanceM, s.Clock.Now().Sub(job.UpdatedAt)) {
		return
	}
	job.FareFinal, job.FinalDistanceM = &fare, &route.DistanceM
}

func isPlausibleSpeed(distanceM int, duration time.Duration) bool {
	return float64(distanceM)/1000 <= maxPlausibleSpeedKmH*duration.Hours()
}

func (s *Service) getJobRate(view api.Job) pricing.Rate {
	switch view.Type {
	case api.JobTypeRide:
		rate, _ := s.Config.Fares.GetRideRate(string(*view.RideClass))
		return rate
	case api.JobTypeParcel:
		return s.Config.Fares.GetParcelRate(string(view.Parcel.Size))
	default:
		return s.Config.Fares.Food
	}
}
