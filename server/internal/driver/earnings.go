package driver

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"vaiven/api"
	"vaiven/internal/calendar"
	"vaiven/internal/job"
)

// GetEarnings totals the final fares of the driver's rides and deliveries by day.
func (s *Service) GetEarnings(ctx context.Context, profileID uuid.UUID, params api.GetOwnEarningsParams) (api.Earnings, error) {
	filter, err := s.buildTripFilter(ctx, profileID, params.From, params.To)
	if err != nil {
		return api.Earnings{}, err
	}
	return s.Jobs.GetEarnings(ctx, filter)
}

// ListTrips returns a page of the rides and deliveries that the driver completed, latest first.
func (s *Service) ListTrips(ctx context.Context, profileID uuid.UUID, params api.ListOwnTripsParams) (api.JobList, error) {
	filter, err := s.buildTripFilter(ctx, profileID, params.From, params.To)
	if err != nil {
		return api.JobList{}, err
	}
	return s.Jobs.ListTrips(ctx, job.Viewer{ProfileID: profileID}, filter, params.Cursor, params.Limit)
}

func (s *Service) buildTripFilter(ctx context.Context, profileID uuid.UUID, from, to *types.Date) (job.TripFilter, error) {
	if _, err := s.getState(ctx, s.Store.Queries, profileID); err != nil {
		return job.TripFilter{}, err
	}
	dateRange, err := calendar.ParseRange(from, to, s.Clock.Now(), s.Config.TimeZone)
	return job.TripFilter{DriverID: &profileID, Range: dateRange}, err
}
