package fleet

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/idempotency"
	"vaiven/internal/vehicle"
)

// CreateVehicle adds a vehicle to the fleet.
func (s *Service) CreateVehicle(ctx context.Context, ownerID, fleetID uuid.UUID, input api.VehicleInput) (api.Vehicle, error) {
	if _, err := s.GetFleet(ctx, ownerID, fleetID); err != nil {
		return api.Vehicle{}, err
	}
	input, err := vehicle.NormalizeInput(input)
	if err != nil {
		return api.Vehicle{}, err
	}
	return idempotency.CommitResult(ctx, s.Store, func(tx *db.Tx) (api.Vehicle, error) {
		row, err := tx.CreateFleetVehicle(ctx, db.CreateFleetVehicleParams{
			FleetID:   fleetID,
			OwnerID:   ownerID,
			Plate:     input.Plate,
			Make:      input.Make,
			Model:     input.Model,
			Seats:     input.Seats,
			RideClass: string(input.RideClass),
			DocExpiry: vehicle.ToColumnDate(input.DocExpiry),
		})
		return vehicle.ToAPI(row, s.getLocalTime()), replacePlateViolation(err)
	})
}

// GetVehicle returns a fleet vehicle with its driver, or a driver's own vehicle.
func (s *Service) GetVehicle(ctx context.Context, ownerID, vehicleID uuid.UUID) (api.Vehicle, error) {
	row, err := s.Store.GetOwnedVehicle(ctx, db.GetOwnedVehicleParams{ID: vehicleID, OwnerID: ownerID})
	if err != nil {
		return api.Vehicle{}, db.ReplaceNoRows(err, apperror.ErrNotFound)
	}
	vehicles, err := s.loadVehicles(ctx, row)
	if err != nil {
		return api.Vehicle{}, err
	}
	return vehicles[0], nil
}

// UpdateVehicle applies the fields present in update. A new class or an expired document sets the
// vehicle's idle driver offline.
func (s *Service) UpdateVehicle(ctx context.Context, ownerID, vehicleID uuid.UUID, update api.VehicleUpdate) (api.Vehicle, error) {
	if err := vehicle.NormalizeFields(update.Plate, update.Make, update.Model); err != nil {
		return api.Vehicle{}, err
	}
	err := s.Store.WithTx(ctx, func(tx *db.Tx) error {
		current, err := lockVehicle(ctx, tx, ownerID, vehicleID)
		if err != nil {
			return err
		}
		updated, err := tx.UpdateVehicle(ctx, buildVehicleUpdate(current, update))
		if err != nil {
			return replacePlateViolation(err)
		}
		if updated.RideClass == current.RideClass && vehicle.ToAPI(updated, s.getLocalTime()).Active {
			return s.publishVehicleUpdate(ctx, tx, vehicleID)
		}
		return s.stopVehicleOffers(ctx, tx, vehicleID)
	})
	if err != nil {
		return api.Vehicle{}, err
	}
	return s.GetVehicle(ctx, ownerID, vehicleID)
}

// DeleteVehicle deletes a vehicle and sets its idle driver offline. It returns ErrVehicleInUse
// during an active job.
func (s *Service) DeleteVehicle(ctx context.Context, ownerID, vehicleID uuid.UUID) error {
	return s.Store.WithTx(ctx, func(tx *db.Tx) error {
		// Accepting an offer share-locks the vehicle, so no job can start with it after this lock.
		if _, err := lockVehicle(ctx, tx, ownerID, vehicleID); err != nil {
			return err
		}
		hasActiveJob, err := tx.VehicleHasActiveJob(ctx, vehicleID)
		if err != nil {
			return fmt.Errorf("check active job of vehicle %s: %w", vehicleID, err)
		}
		if hasActiveJob {
			return ErrVehicleInUse
		}
		if err := s.stopVehicleOffers(ctx, tx, vehicleID); err != nil {
			return err
		}
		if err := tx.DeleteVehicle(ctx, vehicleID); err != nil {
			return err
		}
		return idempotency.StoreResult(ctx, tx, nil)
	})
}

func lockVehicle(ctx context.Context, tx *db.Tx, ownerID, vehicleID uuid.UUID) (db.Vehicle, error) {
	row, err := tx.LockOwnedVehicle(ctx, db.LockOwnedVehicleParams{ID: vehicleID, OwnerID: ownerID})
	return row, db.ReplaceNoRows(err, apperror.ErrNotFound)
}

func (s *Service) stopVehicleOffers(ctx context.Context, tx *db.Tx, vehicleID uuid.UUID) error {
	driverIDs, err := tx.ListVehicleDriverIDs(ctx, vehicleID)
	if err != nil {
		return fmt.Errorf("find driver of vehicle %s: %w", vehicleID, err)
	}
	s.stopOffersAfterCommit(tx, driverIDs...)
	return nil
}

// publishVehicleUpdate makes the vehicle's driver refetch the profile, which a renewed document unblocks.
func (s *Service) publishVehicleUpdate(ctx context.Context, tx *db.Tx, vehicleID uuid.UUID) error {
	driverIDs, err := tx.ListVehicleDriverIDs(ctx, vehicleID)
	for _, driverID := range driverIDs {
		err = errors.Join(err, s.Drivers.PublishProfileUpdate(ctx, tx, driverID))
	}
	return err
}

func buildVehicleUpdate(current db.Vehicle, update api.VehicleUpdate) db.UpdateVehicleParams {
	params := db.UpdateVehicleParams{
		ID:        current.ID,
		Plate:     update.Plate,
		Make:      update.Make,
		Model:     update.Model,
		Seats:     update.Seats,
		RideClass: (*string)(update.RideClass),
	}
	if !update.DocExpiry.IsSpecified() {
		params.DocExpiry = current.DocExpiry
	} else if !update.DocExpiry.IsNull() {
		params.DocExpiry = new(update.DocExpiry.MustGet().Time)
	}
	return params
}

func replacePlateViolation(err error) error {
	if db.IsConstraintViolation(err, "vehicles_unique_plate") {
		return ErrDuplicatePlate
	}
	return err
}
