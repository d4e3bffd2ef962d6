package driver

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/calendar"
	"vaiven/internal/db"
	"vaiven/internal/job"
	"vaiven/internal/vehicle"
)

// GetProfile returns the driver profile as the device of sessionID sees it, or ErrRoleRequired.
func (s *Service) GetProfile(ctx context.Context, profileID, sessionID uuid.UUID) (api.DriverProfile, error) {
	return s.QueryProfile(ctx, s.Store.Queries, profileID, sessionID)
}

// QueryProfile is GetProfile on queries, which can belong to a transaction.
func (s *Service) QueryProfile(ctx context.Context, queries *db.Queries, profileID, sessionID uuid.UUID) (api.DriverProfile, error) {
	state, err := s.getState(ctx, queries, profileID)
	if err != nil {
		return api.DriverProfile{}, err
	}
	profile, err := s.loadProfile(ctx, queries, state)
	profile.ReportingDevice = isReportingSession(state, sessionID)
	return profile, err
}

// PublishProfileUpdate sends driver:update to the driver's devices after tx commits.
func (s *Service) PublishProfileUpdate(ctx context.Context, tx *db.Tx, profileID uuid.UUID) error {
	state, err := s.getState(ctx, tx.Queries, profileID)
	if err != nil {
		return fmt.Errorf("get state of driver %s: %w", profileID, err)
	}
	s.Publisher.PublishAfterCommit(tx, "driver:update", api.DriverUpdate{Online: state.DriverProfile.Online}, profileID)
	return nil
}

// RegisterRole adds the driver or the partner role, with an optional own vehicle.
func (s *Service) RegisterRole(ctx context.Context, profileID, sessionID uuid.UUID, registration api.DriverRegistration) (api.DriverProfile, error) {
	err := s.Store.WithTx(ctx, func(tx *db.Tx) error {
		if err := tx.AddDriverRole(ctx, db.AddDriverRoleParams{ProfileID: profileID, Kind: string(registration.Kind)}); err != nil {
			return fmt.Errorf("add role %s to profile %s: %w", registration.Kind, profileID, err)
		}
		if registration.Vehicle == nil {
			return nil
		}
		return s.replaceOwnVehicle(ctx, tx, profileID, *registration.Vehicle)
	})
	if err != nil {
		return api.DriverProfile{}, err
	}
	return s.GetProfile(ctx, profileID, sessionID)
}

// SaveOwnVehicle creates or replaces the driver's own vehicle. An idle driver who uses it goes offline.
func (s *Service) SaveOwnVehicle(ctx context.Context, profileID, sessionID uuid.UUID, input api.VehicleInput) (api.DriverProfile, error) {
	if err := s.Store.WithTx(ctx, func(tx *db.Tx) error { return s.replaceOwnVehicle(ctx, tx, profileID, input) }); err != nil {
		return api.DriverProfile{}, err
	}
	return s.GetProfile(ctx, profileID, sessionID)
}

func (s *Service) replaceOwnVehicle(ctx context.Context, tx *db.Tx, profileID uuid.UUID, input api.VehicleInput) error {
	state, err := s.Jobs.LockDriver(ctx, tx, profileID)
	if err != nil {
		return db.ReplaceNoRows(err, ErrRoleRequired)
	}
	if input, err = vehicle.NormalizeInput(input); err != nil {
		return err
	}
	vehicleID, err := tx.UpsertOwnVehicle(ctx, db.UpsertOwnVehicleParams{
		OwnerID: profileID, Plate: input.Plate, Make: input.Make, Model: input.Model, Seats: input.Seats,
		RideClass: string(input.RideClass), DocExpiry: vehicle.ToColumnDate(input.DocExpiry),
	})
	if err != nil {
		return fmt.Errorf("save own vehicle of driver %s: %w", profileID, err)
	}
	usesFleetVehicle := state.VehicleID != nil && *state.VehicleID != vehicleID
	if usesFleetVehicle {
		return nil
	}
	return s.setOfflineIfIdle(ctx, tx, state)
}

func (s *Service) getState(ctx context.Context, queries *db.Queries, profileID uuid.UUID) (db.GetDriverStateRow, error) {
	today := calendar.GetDate(s.Clock.Now(), s.Config.TimeZone)
	state, err := queries.GetDriverState(ctx, db.GetDriverStateParams{ProfileID: profileID, Today: today})
	return state, db.ReplaceNoRows(err, ErrRoleRequired)
}

// loadProfile combines state with the driver's vehicles.
func (s *Service) loadProfile(ctx context.Context, queries *db.Queries, state db.GetDriverStateRow) (api.DriverProfile, error) {
	driver := state.DriverProfile
	profile := api.DriverProfile{
		ProfileID:   driver.ProfileID,
		Kind:        driver.Kind,
		Status:      getStatus(state),
		Online:      driver.Online,
		FleetID:     state.FleetID,
		FleetName:   state.FleetName,
		VehicleID:   state.VehicleID,
		ActiveJobID: state.ActiveJobID,
		LastLat:     state.Lat,
		LastLng:     state.Lng,
		LastSeenAt:  cmp.Or(state.ReportedAt, driver.LastSeenAt),
		Rating:      job.SummarizeRatings(driver.RatingSum, driver.RatingCount),
	}
	rows, err := queries.ListDriverVehicles(ctx, db.ListDriverVehiclesParams{ProfileID: driver.ProfileID, VehicleID: state.VehicleID})
	if err != nil {
		return api.DriverProfile{}, fmt.Errorf("list vehicles of driver %s: %w", driver.ProfileID, err)
	}
	for _, row := range rows {
		view := vehicle.ToAPI(row, s.Clock.Now().In(s.Config.TimeZone))
		if row.FleetID == nil {
			profile.OwnVehicle = &view
		} else {
			profile.Vehicle = &view
		}
	}
	profile.Vehicle = cmp.Or(profile.Vehicle, profile.OwnVehicle)
	profile.Restriction = findRestriction(state, profile.Vehicle, slices.Contains(driver.Kinds, string(api.DriverKindDriver)))
	return profile, nil
}

func getStatus(state db.GetDriverStateRow) api.DriverStatus {
	switch {
	case state.SuspendedByHost || state.SuspendedByFleet:
		return api.DriverStatusSuspended
	case state.DriverProfile.LastSeenAt == nil:
		return api.DriverStatusPending
	default:
		return api.DriverStatusActive
	}
}

// findRestriction returns why the driver cannot go online, or nil. Only rides need a vehicle.
func findRestriction(state db.GetDriverStateRow, currentVehicle *api.Vehicle, needsVehicle bool) *api.DriverRestriction {
	switch {
	case state.SuspendedByHost:
		return new(api.DriverRestrictionSuspendedByHost)
	case state.SuspendedByFleet:
		return new(api.DriverRestrictionSuspendedByFleet)
	case !needsVehicle:
		return nil
	case currentVehicle == nil || currentVehicle.RideClass == api.RideClassBike:
		return new(api.DriverRestrictionNoVehicle)
	case currentVehicle.DocStatus == api.DocumentStatusExpired:
		return new(api.DriverRestrictionDocumentExpired)
	default:
		return nil
	}
}

func isReportingSession(state db.GetDriverStateRow, sessionID uuid.UUID) bool {
	return state.SessionID != nil && *state.SessionID == sessionID
}
