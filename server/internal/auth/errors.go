package auth

import "vaiven/internal/apperror"

// Errors of sign-in and identifier verification.
var (
	ErrIdentifierRequired  = apperror.New(apperror.Invalid, "identifier_required")
	ErrMethodUnavailable   = apperror.New(apperror.Invalid, "sign_in_method_unavailable")
	ErrWrongCode           = apperror.New(apperror.Invalid, "wrong_code")
	ErrLastWrongCode       = apperror.New(apperror.Invalid, "sign_in_locked")
	ErrCodeExpired         = apperror.New(apperror.Invalid, "code_expired")
	ErrIdentifierInUse     = apperror.New(apperror.Conflict, "identifier_in_use")
	ErrSignInLocked        = apperror.New(apperror.RateLimited, "sign_in_locked")
	ErrTooManyCodeRequests = apperror.New(apperror.RateLimited, "too_many_code_requests")
	ErrCodeDeliveryFailed  = apperror.New(apperror.Unavailable, "code_delivery_failed")
)
