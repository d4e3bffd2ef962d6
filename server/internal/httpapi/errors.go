package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strconv"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgerrcode"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
)

// statusClientClosedRequest keeps abandoned requests out of the 5xx metrics. No client receives it.
const statusClientClosedRequest = 499

var (
	errInternal         = apperror.New(apperror.Internal, "internal_error")
	errMethodNotAllowed = apperror.New(apperror.MethodNotAllowed, "method_not_allowed")
)

var statusByKind = map[apperror.Kind]int{
	apperror.Internal:         http.StatusInternalServerError,
	apperror.Invalid:          http.StatusBadRequest,
	apperror.Unauthenticated:  http.StatusUnauthorized,
	apperror.Forbidden:        http.StatusForbidden,
	apperror.NotFound:         http.StatusNotFound,
	apperror.MethodNotAllowed: http.StatusMethodNotAllowed,
	apperror.Conflict:         http.StatusConflict,
	apperror.TooLarge:         http.StatusRequestEntityTooLarge,
	apperror.UnsupportedMedia: http.StatusUnsupportedMediaType,
	apperror.RateLimited:      http.StatusTooManyRequests,
	apperror.Unavailable:      http.StatusServiceUnavailable,
}

// writeError responds with {code, message, details}. The text of an internal error is only logged.
func (h *Handler) writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError, isAppError := errors.AsType[*apperror.Error](err)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge && !isAppError {
		appError, isAppError = errBodyTooLarge, true
	}
	if !isAppError {
		if errors.Is(r.Context().Err(), context.Canceled) {
			w.WriteHeader(statusClientClosedRequest)
			return
		}
		h.Logger.ErrorContext(r.Context(), "handle request", "request_id", middleware.GetReqID(r.Context()), "error", err)
		appError = classifyInternalError(err)
	}

	if appError.Details != nil && appError.Details.RetryAfterS != nil {
		w.Header().Set("Retry-After", strconv.Itoa(*appError.Details.RetryAfterS))
	}
	w.Header().Set("Content-Type", jsonContentType)
	w.WriteHeader(statusByKind[appError.Kind])
	message := appError.FormatMessage(i18n.MatchLanguage(r.Header.Get("Accept-Language")))
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(w).Encode(api.Error{Code: appError.Code, Message: message, Details: appError.Details})
}

func classifyInternalError(err error) *apperror.Error {
	switch {
	case db.IsConnectionError(err), errors.Is(err, context.DeadlineExceeded):
		return apperror.ErrUnavailable
	case db.HasErrorCode(err, pgerrcode.ForeignKeyViolation):
		// An account deletion removed a record between the request's read and its write.
		return apperror.ErrNotFound
	default:
		return errInternal
	}
}
