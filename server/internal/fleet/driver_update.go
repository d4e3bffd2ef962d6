package fleet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/vehicle"
)

// UpdateDriver assigns or unassigns a vehicle, and suspends or reinstates a member. A change sets
// an idle member offline and never alters an active job.
func (s *Service) UpdateDriver(ctx context.Context, ownerID, fleetID, inviteID uuid.UUID, update api.FleetInviteUpdate) (api.FleetInvite, error) {
	fleet, err := s.GetFleet(ctx, ownerID, fleetID)
	if err != nil {
		return api.FleetInvite{}, err
	}
	err = s.Store.WithTx(ctx, func(tx *db.Tx) error {
		var err error
		if update.VehicleID.IsNull() {
			err = s.unassignVehicle(ctx, tx, fleet, inviteID)
		} else if update.VehicleID.IsSpecified() {
			err = s.assignVehicle(ctx, tx, fleet, inviteID, update.VehicleID.MustGet())
		}
		if err != nil || update.Status == nil {
			return err
		}
		return s.changeStatus(ctx, tx, fleet, inviteID, *update.Status)
	})
	if err != nil {
		return api.FleetInvite{}, err
	}
	return s.GetDriver(ctx, ownerID, fleetID, inviteID)
}

func lockInvite(ctx context.Context, tx *db.Tx, fleetID, inviteID uuid.UUID) (db.FleetInvite, error) {
	invite, err := tx.LockFleetInvite(ctx, db.LockFleetInviteParams{ID: inviteID, FleetID: fleetID})
	return invite, db.ReplaceNoRows(err, apperror.ErrNotFound)
}

func (s *Service) assignVehicle(ctx context.Context, tx *db.Tx, fleet api.Fleet, inviteID, vehicleID uuid.UUID) error {
	// The vehicle is locked before the invite, as in DeleteVehicle.
	newVehicle, err := lockVehicle(ctx, tx, fleet.OwnerID, vehicleID)
	if err != nil {
		return err
	}
	invite, err := lockInvite(ctx, tx, fleet.ID, inviteID)
	switch {
	case err != nil:
		return err
	case newVehicle.FleetID == nil:
		return apperror.ErrNotFound
	case invite.VehicleID != nil && *invite.VehicleID == newVehicle.ID:
		return nil
	case !vehicle.ToAPI(newVehicle, s.getLocalTime()).Active:
		return vehicle.ErrDocumentExpired
	}
	err = tx.SetInviteVehicle(ctx, db.SetInviteVehicleParams{ID: invite.ID, VehicleID: &newVehicle.ID})
	if db.IsConstraintViolation(err, "fleet_invites_one_driver_per_vehicle") {
		return ErrVehicleAssigned
	}
	if err != nil {
		return err
	}
	return s.notifyMemberAndStopOffers(ctx, tx, fleet, invite, "vehicle_assigned")
}

func (s *Service) unassignVehicle(ctx context.Context, tx *db.Tx, fleet api.Fleet, inviteID uuid.UUID) error {
	invite, err := lockInvite(ctx, tx, fleet.ID, inviteID)
	if err != nil || invite.VehicleID == nil {
		return err
	}
	if err := tx.SetInviteVehicle(ctx, db.SetInviteVehicleParams{ID: invite.ID}); err != nil {
		return err
	}
	return s.notifyMemberAndStopOffers(ctx, tx, fleet, invite, "vehicle_unassigned")
}

func (s *Service) changeStatus(ctx context.Context, tx *db.Tx, fleet api.Fleet, inviteID uuid.UUID, status api.InviteStatus) error {
	invite, err := lockInvite(ctx, tx, fleet.ID, inviteID)
	switch {
	case err != nil:
		return err
	case status == api.InviteStatusInvited:
		return apperror.NewFieldError("status")
	case invite.DriverProfileID == nil:
		return ErrDriverNotJoined
	case string(status) == invite.Status:
		return nil
	}
	if err := tx.SetInviteStatus(ctx, db.SetInviteStatusParams{ID: invite.ID, Status: string(status)}); err != nil {
		return err
	}
	if status == api.InviteStatusSuspended {
		return s.notifyMemberAndStopOffers(ctx, tx, fleet, invite, "fleet_suspended")
	}
	return s.notifyMemberAndStopOffers(ctx, tx, fleet, invite, "fleet_reinstated")
}

// notifyMemberAndStopOffers notifies the driver of invite and stops their offers, if they have joined.
func (s *Service) notifyMemberAndStopOffers(ctx context.Context, tx *db.Tx, fleet api.Fleet, invite db.FleetInvite, kind string) error {
	if invite.DriverProfileID == nil {
		return nil
	}
	s.stopOffersAfterCommit(tx, *invite.DriverProfileID)
	return s.Notifications.Notify(ctx, tx, buildDriverNotification(fleet, *invite.DriverProfileID, kind))
}

// UpdateMemberPhone gives the profile's membership, if it has one, its new verified phone. An open
// invite of the same fleet to that phone is deleted.
func UpdateMemberPhone(ctx context.Context, tx *db.Tx, profileID uuid.UUID, verifiedPhone string) error {
	if err := tx.DeleteOpenInviteToOwnFleet(ctx, db.DeleteOpenInviteToOwnFleetParams{ProfileID: profileID, Phone: verifiedPhone}); err != nil {
		return fmt.Errorf("delete open invite of member %s: %w", profileID, err)
	}
	return tx.SetMembershipPhone(ctx, db.SetMembershipPhoneParams{ProfileID: profileID, Phone: verifiedPhone})
}
