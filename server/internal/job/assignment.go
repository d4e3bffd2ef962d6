package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/calendar"
	"vaiven/internal/db"
	"vaiven/internal/matching"
)

// getServiceClass returns the class of the drivers who serve rideClass, which is nil for a delivery.
func getServiceClass(rideClass *api.RideClass) string {
	if rideClass == nil {
		return matching.DeliveryClass
	}
	return string(*rideClass)
}

// LockDriver locks the driver's row and then reads the driver's state in a new statement. The error
// wraps pgx.ErrNoRows if the account has no driver profile.
func (s *Service) LockDriver(ctx context.Context, tx *db.Tx, driverID uuid.UUID) (db.GetDriverStateRow, error) {
	if _, err := tx.LockDriverProfile(ctx, driverID); err != nil {
		return db.GetDriverStateRow{}, fmt.Errorf("lock driver %s: %w", driverID, err)
	}
	today := calendar.GetDate(s.Clock.Now(), s.Config.TimeZone)
	return tx.GetDriverState(ctx, db.GetDriverStateParams{ProfileID: driverID, Today: today})
}

// SetDriverOffline sets the locked driver offline and tells the driver's devices after the commit.
func (s *Service) SetDriverOffline(ctx context.Context, tx *db.Tx, driverID uuid.UUID) error {
	if err := tx.SetDriverOffline(ctx, driverID); err != nil {
		return fmt.Errorf("set driver %s offline: %w", driverID, err)
	}
	s.Publisher.PublishAfterCommit(tx, "driver:update", api.DriverUpdate{Online: false}, driverID)
	return nil
}

// assignDriver records the driver, the fleet and the vehicle on the job. It returns ErrOfferExpired
// if the driver has stopped being eligible since the offer.
func (s *Service) assignDriver(ctx context.Context, tx *db.Tx, job *record, driverID uuid.UUID) error {
	state, err := s.LockDriver(ctx, tx, driverID)
	if err != nil {
		return err
	}
	if state.ServiceClass != getServiceClass(job.RideClass) {
		return ErrOfferExpired
	}
	var vehicle db.Vehicle
	if state.VehicleID != nil {
		if vehicle, err = tx.ShareLockVehicle(ctx, *state.VehicleID); err != nil {
			return fmt.Errorf("lock vehicle %s: %w", state.VehicleID, db.ReplaceNoRows(err, ErrOfferExpired))
		}
	}
	job.setAssignment(&driverID, state.FleetID, vehicle)
	return nil
}

// setAssignment copies vehicle, which is zero for none, so that history survives later changes.
func (job *record) setAssignment(driverID, fleetID *uuid.UUID, vehicle db.Vehicle) {
	job.DriverID, job.FleetID, job.VehicleID = driverID, fleetID, nil
	if vehicle.ID != uuid.Nil {
		job.VehicleID = &vehicle.ID
	}
	job.VehiclePlate, job.VehicleClass = vehicle.Plate, vehicle.RideClass
	job.VehicleMake, job.VehicleModel = vehicle.Make, vehicle.Model
}

// releaseDriver applies what changed during the driver's job: a suspension, a sign-out or the loss
// of a usable vehicle sets the driver offline, and another vehicle changes the service class.
func (s *Service) releaseDriver(ctx context.Context, tx *db.Tx, driverID uuid.UUID) error {
	state, err := s.LockDriver(ctx, tx, driverID)
	if err != nil {
		return err
	}
	if state.ServiceClass == "" {
		return s.SetDriverOffline(ctx, tx, driverID)
	}
	return tx.UpdatePositionServiceClass(ctx, db.UpdatePositionServiceClassParams{DriverID: driverID, ServiceClass: state.ServiceClass})
}
