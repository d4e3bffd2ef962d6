package fleet

import "vaiven/internal/apperror"

// Errors of fleets.
var (
	ErrFleetExists     = apperror.New(apperror.Conflict, "fleet_exists")
	ErrDuplicatePlate  = apperror.New(apperror.Conflict, "duplicate_plate").WithField("plate")
	ErrVehicleInUse    = apperror.New(apperror.Conflict, "vehicle_in_use")
	ErrVehicleAssigned = apperror.New(apperror.Conflict, "vehicle_assigned")
	ErrDuplicateInvite = apperror.New(apperror.Conflict, "duplicate_invite").WithField("phone")
	ErrDriverNotJoined = apperror.New(apperror.Conflict, "driver_not_joined")
	ErrInviteNotFound  = apperror.New(apperror.NotFound, "invite_not_found")
	ErrNotFleetMember  = apperror.New(apperror.NotFound, "not_fleet_member")
	ErrExportTooLarge  = apperror.New(apperror.Invalid, "export_too_large")
)
