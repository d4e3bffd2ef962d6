package fleet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/calendar"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
	"vaiven/internal/job"
)

// ReportParams selects the completed jobs of a report.
type ReportParams = api.GetFleetEarningsParams

// ListTrips returns a page of the jobs completed for the fleet, newest first.
func (s *Service) ListTrips(ctx context.Context, ownerID, fleetID uuid.UUID, params api.ListFleetTripsParams) (api.JobList, error) {
	filter, err := s.buildTripFilter(ctx, ownerID, fleetID, ReportParams{From: params.From, To: params.To, DriverID: params.DriverID})
	if err != nil {
		return api.JobList{}, err
	}
	return s.Jobs.ListTrips(ctx, job.Viewer{ProfileID: ownerID, Role: api.RoleFleet}, filter, params.Cursor, params.Limit)
}

// GetEarnings totals the fleet's final fares by day, in the host's time zone, and by driver.
func (s *Service) GetEarnings(ctx context.Context, ownerID, fleetID uuid.UUID, params ReportParams) (api.FleetEarnings, error) {
	filter, err := s.buildTripFilter(ctx, ownerID, fleetID, params)
	if err != nil {
		return api.FleetEarnings{}, err
	}
	earnings, err := s.Jobs.GetEarnings(ctx, filter)
	if err != nil {
		return api.FleetEarnings{}, err
	}
	rows, err := s.Store.SumFleetFaresByDriver(ctx, db.SumFleetFaresByDriverParams{
		FleetID: fleetID, DriverID: filter.DriverID, StartTime: filter.Range.Start, EndTime: filter.Range.End,
	})
	if err != nil {
		return api.FleetEarnings{}, fmt.Errorf("sum fares of fleet %s by driver: %w", fleetID, err)
	}

	byDriver := make([]api.DriverEarnings, len(rows))
	for index, row := range rows {
		byDriver[index] = api.DriverEarnings{
			DriverID: row.DriverID, Name: formatDriverName(ctx, row.DriverName), Total: row.Total, TripCount: row.TripCount,
		}
	}
	return api.FleetEarnings{
		From:      earnings.From,
		To:        earnings.To,
		Total:     earnings.Total,
		TripCount: earnings.TripCount,
		ByDay:     earnings.ByDay,
		ByDriver:  byDriver,
	}, nil
}

// buildTripFilter checks that ownerID owns the fleet and validates the date range.
func (s *Service) buildTripFilter(ctx context.Context, ownerID, fleetID uuid.UUID, params ReportParams) (job.TripFilter, error) {
	if _, err := s.GetFleet(ctx, ownerID, fleetID); err != nil {
		return job.TripFilter{}, err
	}
	dateRange, err := calendar.ParseRange(params.From, params.To, s.Clock.Now(), s.Config.TimeZone)
	return job.TripFilter{FleetID: &fleetID, DriverID: params.DriverID, Range: dateRange}, err
}

// formatDriverName replaces the nil name of a deleted account.
func formatDriverName(ctx context.Context, name *string) string {
	if name == nil {
		return i18n.Translate(i18n.GetLanguage(ctx), "report.deleted_driver", nil)
	}
	return *name
}
