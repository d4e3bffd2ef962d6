package restaurant

import "vaiven/internal/apperror"

// Errors of restaurants and menus.
var (
	ErrRestaurantExists    = apperror.New(apperror.Conflict, "restaurant_exists")
	ErrRestaurantSuspended = apperror.New(apperror.Forbidden, "restaurant_suspended")
	ErrPriceTooLow         = apperror.New(apperror.Invalid, "price_too_low").WithField("price")
	ErrMenuFull            = apperror.New(apperror.Conflict, "menu_full")
)
