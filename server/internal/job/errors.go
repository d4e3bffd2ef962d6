package job

import "vaiven/internal/apperror"

// Errors of quotes and job creation.
var (
	ErrPointsTooClose      = apperror.New(apperror.Invalid, "points_too_close")
	ErrOutsideDeliveryArea = apperror.New(apperror.Invalid, "outside_delivery_area")
	ErrRestaurantUnlisted  = apperror.New(apperror.NotFound, "restaurant_unlisted")
	ErrRestaurantClosed    = apperror.New(apperror.Conflict, "restaurant_closed")
	ErrItemsUnavailable    = apperror.New(apperror.Conflict, "items_unavailable")
	ErrTotalChanged        = apperror.New(apperror.Conflict, "total_changed")
	ErrActiveRideExists    = apperror.New(apperror.Conflict, "active_ride_exists")
	ErrTooManyActiveJobs   = apperror.New(apperror.Conflict, "too_many_active_jobs")
)

// Errors of actions on a job or an offer.
var (
	ErrActionForbidden   = apperror.New(apperror.Forbidden, "action_forbidden")
	ErrInvalidTransition = apperror.New(apperror.Conflict, "invalid_transition")
	ErrOfferExpired      = apperror.New(apperror.Conflict, "offer_expired")
	ErrFeeChanged        = apperror.New(apperror.Conflict, "fee_changed")
	ErrNoShowTooEarly    = apperror.New(apperror.Conflict, "no_show_too_early")
	ErrWrongDropCode     = apperror.New(apperror.Invalid, "wrong_drop_code")
	ErrLastWrongDropCode = apperror.New(apperror.Invalid, "drop_code_blocked")
	ErrDropCodeBlocked   = apperror.New(apperror.Conflict, "drop_code_blocked")
	ErrActiveJobExists   = apperror.New(apperror.Conflict, "active_job_exists")
)
