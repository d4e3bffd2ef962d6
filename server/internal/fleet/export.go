package fleet

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"vaiven/internal/db"
	"vaiven/internal/i18n"
)

// maxExportedTripCount bounds the memory of one export, on the server and on the phone.
const maxExportedTripCount = 100_000

// ExportTrips returns the fleet's completed jobs as CSV, newest first, in the host's time zone.
func (s *Service) ExportTrips(ctx context.Context, ownerID, fleetID uuid.UUID, params ReportParams) ([]byte, error) {
	filter, err := s.buildTripFilter(ctx, ownerID, fleetID, params)
	if err != nil {
		return nil, err
	}
	rows, err := s.Store.ListFleetTripsForExport(ctx, db.ListFleetTripsForExportParams{
		FleetID: fleetID, DriverID: filter.DriverID, StartTime: filter.Range.Start, EndTime: filter.Range.End,
		RowLimit: maxExportedTripCount + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list trips of fleet %s for export: %w", fleetID, err)
	}
	if len(rows) > maxExportedTripCount {
		return nil, ErrExportTooLarge
	}

	records := [][]string{translateHeader(ctx, "report.trip_columns")}
	for _, row := range rows {
		localTime := row.CompletedAt.In(s.Config.TimeZone)
		records = append(records, []string{
			localTime.Format(time.DateOnly),
			localTime.Format(time.TimeOnly),
			// Without the prefix, a spreadsheet reads a reference such as 23E4 as a number.
			"#" + row.Reference,
			i18n.Translate(i18n.GetLanguage(ctx), "report.job_type."+string(row.Type), nil),
			formatDriverName(ctx, row.DriverName),
			row.VehiclePlate,
			row.PickupText,
			row.DropText,
			strconv.FormatFloat(float64(row.DistanceM)/1000, 'f', 2, 64),
			s.Config.Currency.FormatDecimal(row.FareFinal),
			s.Config.Currency.Code,
		})
	}
	return encodeCSV(records)
}

// ExportEarnings returns the fleet's totals as CSV, one row per day and driver, oldest first.
func (s *Service) ExportEarnings(ctx context.Context, ownerID, fleetID uuid.UUID, params ReportParams) ([]byte, error) {
	filter, err := s.buildTripFilter(ctx, ownerID, fleetID, params)
	if err != nil {
		return nil, err
	}
	dayStarts := filter.Range.ListStartTimes()
	rows, err := s.Store.SumFleetFaresByDayAndDriver(ctx, db.SumFleetFaresByDayAndDriverParams{
		FleetID: fleetID, DriverID: filter.DriverID, StartTime: filter.Range.Start, EndTime: filter.Range.End, DayStarts: dayStarts,
	})
	if err != nil {
		return nil, fmt.Errorf("sum fares of fleet %s by day and driver: %w", fleetID, err)
	}

	records := [][]string{translateHeader(ctx, "report.earnings_columns")}
	for _, row := range rows {
		records = append(records, []string{
			dayStarts[row.DayNumber-1].Format(time.DateOnly),
			formatDriverName(ctx, row.DriverName),
			strconv.Itoa(row.TripCount),
			s.Config.Currency.FormatDecimal(row.Total),
			s.Config.Currency.Code,
		})
	}
	return encodeCSV(records)
}

func translateHeader(ctx context.Context, key string) []string {
	return strings.Split(i18n.Translate(i18n.GetLanguage(ctx), key, nil), ",")
}
