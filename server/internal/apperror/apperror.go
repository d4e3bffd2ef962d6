// Package apperror defines the error type whose code and message are shown to API clients.
// Any other error is internal.
package apperror

import (
	"fmt"
	"math"
	"time"

	"vaiven/api"
	"vaiven/internal/i18n"
)

// Kind classifies an error. The HTTP layer maps each kind to one status.
type Kind int

// The kinds of error.
const (
	Internal Kind = iota
	Invalid
	Unauthenticated
	Forbidden
	NotFound
	MethodNotAllowed
	Conflict
	TooLarge
	UnsupportedMedia
	RateLimited
	Unavailable
)

// Errors that several domains return.
var (
	ErrNotFound         = New(NotFound, "not_found")
	ErrUnauthenticated  = New(Unauthenticated, "unauthenticated")
	ErrAccountSuspended = New(Forbidden, "account_suspended")
	ErrInvalidField     = New(Invalid, "invalid_field")
	ErrUnavailable      = New(Unavailable, "service_unavailable")
)

// Error is a failure with user text. Its With methods return a copy.
type Error struct {
	Kind Kind
	// Code is the snake_case identifier in the response, and the key of the message in package i18n.
	Code    string
	Params  i18n.Params
	Details *api.ErrorDetails
}

// New declares an error. It panics if the catalogue has no message for code,
// so call it in a package-level variable declaration.
func New(kind Kind, code string) *Error {
	if !i18n.HasMessage(code) {
		panic(fmt.Sprintf("apperror: code %q has no message in package i18n", code))
	}
	return &Error{Kind: kind, Code: code}
}

// NewFieldError reports that the request field at the dotted path is missing or invalid.
func NewFieldError(field string) *Error {
	return ErrInvalidField.WithField(field).WithParams(i18n.Params{"field": field})
}

// Error returns the code. It omits Params, which may hold personal data.
func (e *Error) Error() string {
	return e.Code
}

// Is reports whether target has the same code.
func (e *Error) Is(target error) bool {
	other, isAppError := target.(*Error)
	return isAppError && other.Code == e.Code
}

// FormatMessage returns the user text in language.
func (e *Error) FormatMessage(language i18n.Language) string {
	return i18n.Translate(language, e.Code, e.Params)
}

// WithParams sets the values of the message's placeholders.
func (e *Error) WithParams(params i18n.Params) *Error {
	copied := *e
	copied.Params = params
	return &copied
}

// WithDetails sets the machine-readable details of the response.
func (e *Error) WithDetails(details api.ErrorDetails) *Error {
	copied := *e
	copied.Details = &details
	return &copied
}

// WithField sets the details to the dotted path of the request field that caused the error.
func (e *Error) WithField(field string) *Error {
	return e.WithDetails(api.ErrorDetails{Field: &field})
}

// WithRetryAfter sets the details to delay, rounded up to seconds. It becomes the Retry-After header.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	return e.WithDetails(api.ErrorDetails{RetryAfterS: new(int(math.Ceil(delay.Seconds())))})
}
