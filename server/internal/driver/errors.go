package driver

import "vaiven/internal/apperror"

// Errors of the driver roles.
var (
	ErrRoleRequired     = apperror.New(apperror.Forbidden, "driver_role_required")
	ErrSuspendedByFleet = apperror.New(apperror.Forbidden, "suspended_by_fleet")
	ErrNoVehicle        = apperror.New(apperror.Conflict, "no_vehicle")
)
