package fleet

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/calendar"
	"vaiven/internal/db"
	"vaiven/internal/pagination"
	"vaiven/internal/text"
	"vaiven/internal/vehicle"
)

// ListVehicles returns a page of the fleet's vehicles in order of plate.
func (s *Service) ListVehicles(ctx context.Context, ownerID, fleetID uuid.UUID, params api.ListVehiclesParams) (api.VehicleList, error) {
	if _, err := s.GetFleet(ctx, ownerID, fleetID); err != nil {
		return api.VehicleList{}, err
	}
	page, err := pagination.Parse(params.Cursor, params.Limit, "")
	if err != nil {
		return api.VehicleList{}, err
	}
	rows, err := s.Store.ListFleetVehicles(ctx, db.ListFleetVehiclesParams{
		FleetID:         fleetID,
		Query:           text.NormalizeQuery(params.Q),
		OnlyUnassigned:  params.Filter != nil && *params.Filter == api.VehicleFilterUnassigned,
		OnlyExpiring:    params.Filter != nil && *params.Filter == api.VehicleFilterExpiring,
		ExpiringThrough: s.getLastExpiringDate(),
		AfterPlate:      page.After,
		RowLimit:        page.RowLimit(),
	})
	if err != nil {
		return api.VehicleList{}, fmt.Errorf("list vehicles of fleet %s: %w", fleetID, err)
	}
	counts, err := s.Store.CountFleetVehicles(ctx, db.CountFleetVehiclesParams{FleetID: fleetID, ExpiringThrough: s.getLastExpiringDate()})
	if err != nil {
		return api.VehicleList{}, fmt.Errorf("count vehicles of fleet %s: %w", fleetID, err)
	}

	rows, nextCursor := pagination.Cut(page, rows, func(row db.Vehicle) string { return row.Plate })
	vehicles, err := s.loadVehicles(ctx, rows...)
	return api.VehicleList{
		Items:      vehicles,
		NextCursor: nextCursor,
		Counts:     api.VehicleCounts{All: counts.AllCount, Unassigned: counts.UnassignedCount, Expiring: counts.ExpiringCount},
	}, err
}

// getLastExpiringDate returns the latest expiry date that counts as expiring today.
func (s *Service) getLastExpiringDate() time.Time {
	return calendar.GetDate(s.Clock.Now(), s.Config.TimeZone).AddDate(0, 0, vehicle.ExpiringDayCount)
}

// loadVehicles converts rows and loads their drivers.
func (s *Service) loadVehicles(ctx context.Context, rows ...db.Vehicle) ([]api.Vehicle, error) {
	vehicles := make([]api.Vehicle, len(rows))
	vehicleIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		vehicles[index], vehicleIDs[index] = vehicle.ToAPI(row, s.getLocalTime()), row.ID
	}
	drivers, err := s.Store.ListFleetDriversByVehicle(ctx, vehicleIDs)
	if err != nil {
		return nil, fmt.Errorf("list drivers of vehicles: %w", err)
	}
	for _, driver := range drivers {
		index := slices.Index(vehicleIDs, *driver.VehicleID)
		vehicles[index].Driver = &api.VehicleDriver{
			InviteID: driver.ID, DriverProfileID: driver.DriverProfileID, Name: driver.Name, Activity: api.DriverActivity(driver.Activity),
		}
	}
	return vehicles, nil
}
