package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"vaiven/api"
	"vaiven/internal/calendar"
	"vaiven/internal/db"
	"vaiven/internal/pagination"
)

// TripFilter selects the jobs completed within Range by a fleet, a driver, or a driver in a fleet.
type TripFilter struct {
	FleetID  *uuid.UUID
	DriverID *uuid.UUID
	Range    calendar.Range
}

// ListTrips returns a page of completed jobs, latest completion first. The caller authorizes filter.
func (s *Service) ListTrips(ctx context.Context, viewer Viewer, filter TripFilter, cursor *string, limit *int) (api.JobList, error) {
	page, err := pagination.Parse(cursor, limit, pagination.TimeKey{Time: filter.Range.End})
	if err != nil {
		return api.JobList{}, err
	}
	rows, err := s.Store.ListTripKeys(ctx, db.ListTripKeysParams{
		FleetID:   filter.FleetID,
		DriverID:  filter.DriverID,
		StartTime: filter.Range.Start,
		AfterTime: page.After.Time,
		AfterID:   page.After.ID,
		RowLimit:  page.RowLimit(),
	})
	if err != nil {
		return api.JobList{}, fmt.Errorf("list trips: %w", err)
	}
	keys := make([]pagination.TimeKey, len(rows))
	for index, row := range rows {
		keys[index] = pagination.TimeKey{Time: row.CompletedAt, ID: row.ID}
	}
	return s.loadPage(ctx, viewer, page, keys)
}

// GetEarnings totals the final fares that filter selects, for every day of its range.
func (s *Service) GetEarnings(ctx context.Context, filter TripFilter) (api.Earnings, error) {
	earnings := api.Earnings{From: types.Date{Time: filter.Range.From}, To: types.Date{Time: filter.Range.To}}
	for _, date := range filter.Range.ListDates() {
		earnings.ByDay = append(earnings.ByDay, api.DayEarnings{Date: types.Date{Time: date}})
	}
	rows, err := s.Store.SumFaresByDay(ctx, db.SumFaresByDayParams{
		FleetID: filter.FleetID, DriverID: filter.DriverID,
		StartTime: filter.Range.Start, EndTime: filter.Range.End, DayStartTimes: filter.Range.ListStartTimes(),
	})
	if err != nil {
		return api.Earnings{}, fmt.Errorf("sum fares by day: %w", err)
	}
	for _, row := range rows {
		day := &earnings.ByDay[row.DayNumber-1]
		day.Total, day.TripCount = row.Total, row.TripCount
		earnings.Total += row.Total
		earnings.TripCount += row.TripCount
	}
	return earnings, nil
}
