package fleet

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/clock"
	"vaiven/internal/db"
	"vaiven/internal/job"
	"vaiven/internal/pagination"
	"vaiven/internal/text"
	"vaiven/internal/vehicle"
)

// nameSortLength is how many characters of a name order the list. More could exceed the length limit of a cursor.
const nameSortLength = 50

type driverKey struct {
	Name string
	ID   uuid.UUID
}

// ListDrivers returns a page of the fleet's invited and member drivers in order of name.
func (s *Service) ListDrivers(ctx context.Context, ownerID, fleetID uuid.UUID, params api.ListFleetDriversParams) (api.FleetInviteList, error) {
	if _, err := s.GetFleet(ctx, ownerID, fleetID); err != nil {
		return api.FleetInviteList{}, err
	}
	page, err := pagination.Parse(params.Cursor, params.Limit, driverKey{})
	if err != nil {
		return api.FleetInviteList{}, err
	}
	rows, err := s.Store.ListFleetDrivers(ctx, db.ListFleetDriversParams{
		FleetID:    fleetID,
		Query:      text.NormalizeQuery(params.Q),
		SortLength: nameSortLength,
		AfterName:  page.After.Name,
		AfterID:    page.After.ID,
		RowLimit:   page.RowLimit(),
	})
	if err != nil {
		return api.FleetInviteList{}, fmt.Errorf("list drivers of fleet %s: %w", fleetID, err)
	}
	rows, nextCursor := pagination.Cut(page, rows, func(row db.FleetDriver) driverKey {
		return driverKey{Name: fmt.Sprintf("%.*s", nameSortLength, row.Name), ID: row.ID}
	})
	drivers, err := s.loadDrivers(ctx, rows...)
	return api.FleetInviteList{Items: drivers, NextCursor: nextCursor}, err
}

// GetDriver returns an invited or member driver.
func (s *Service) GetDriver(ctx context.Context, ownerID, fleetID, inviteID uuid.UUID) (api.FleetInvite, error) {
	if _, err := s.GetFleet(ctx, ownerID, fleetID); err != nil {
		return api.FleetInvite{}, err
	}
	row, err := s.Store.GetFleetDriver(ctx, db.GetFleetDriverParams{ID: inviteID, FleetID: fleetID})
	if err != nil {
		return api.FleetInvite{}, db.ReplaceNoRows(err, apperror.ErrNotFound)
	}
	drivers, err := s.loadDrivers(ctx, row)
	if err != nil {
		return api.FleetInvite{}, err
	}
	return drivers[0], nil
}

// ListPositions returns the positions of the members who are online or on one of the fleet's jobs.
func (s *Service) ListPositions(ctx context.Context, ownerID, fleetID uuid.UUID) (api.FleetPositionList, error) {
	if _, err := s.GetFleet(ctx, ownerID, fleetID); err != nil {
		return api.FleetPositionList{}, err
	}
	rows, err := s.Store.ListFleetPositions(ctx, fleetID)
	if err != nil {
		return api.FleetPositionList{}, fmt.Errorf("list positions of fleet %s: %w", fleetID, err)
	}
	positions := make([]api.FleetPosition, len(rows))
	for index, row := range rows {
		positions[index] = api.FleetPosition{
			InviteID: row.ID,
			Name:     row.Name,
			Plate:    row.Plate,
			Kind:     &row.Kind,
			Activity: api.DriverActivity(row.Activity),
			Lat:      row.Lat,
			Lng:      row.Lng,
			Heading:  row.Heading,
			AgeMs:    clock.CountMilliseconds(row.ReportedAt, s.Clock.Now()),
		}
	}
	return api.FleetPositionList{Items: positions}, nil
}

// loadDrivers converts rows and loads their vehicles.
func (s *Service) loadDrivers(ctx context.Context, rows ...db.FleetDriver) ([]api.FleetInvite, error) {
	drivers := make([]api.FleetInvite, len(rows))
	vehicleIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		drivers[index] = s.toAPIDriver(row)
		if row.VehicleID != nil {
			vehicleIDs[index] = *row.VehicleID
		}
	}
	vehicleRows, err := s.Store.ListVehiclesByID(ctx, vehicleIDs)
	if err != nil {
		return nil, fmt.Errorf("list vehicles of drivers: %w", err)
	}
	for _, vehicleRow := range vehicleRows {
		drivers[slices.Index(vehicleIDs, vehicleRow.ID)].Vehicle = new(vehicle.ToAPI(vehicleRow, s.getLocalTime()))
	}
	return drivers, nil
}

func (s *Service) toAPIDriver(row db.FleetDriver) api.FleetInvite {
	driver := api.FleetInvite{
		ID:              row.ID,
		FleetID:         row.FleetID,
		FleetName:       row.FleetName,
		Phone:           row.Phone,
		Status:          api.InviteStatus(row.Status),
		DriverProfileID: row.DriverProfileID,
		VehicleID:       row.VehicleID,
		LastSeenAt:      row.LastSeenAt,
		CreatedAt:       row.CreatedAt,
	}
	if row.DriverProfileID != nil {
		driver.Name = &row.Name
		driver.Activity = new(api.DriverActivity(row.Activity))
		driver.Rating = new(job.SummarizeRatings(row.RatingSum, row.RatingCount))
	}
	if row.LastSeenAt != nil {
		driver.LastSeenAgeMs = new(clock.CountMilliseconds(*row.LastSeenAt, s.Clock.Now()))
	}
	return driver
}
