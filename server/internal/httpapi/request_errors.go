package httpapi

import (
	"errors"
	"net/http"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"vaiven/internal/apperror"
	"vaiven/internal/i18n"
)

var (
	errMalformedRequest       = apperror.New(apperror.Invalid, "malformed_request")
	errInvalidCharacters      = apperror.New(apperror.Invalid, "invalid_characters")
	errTextTooLong            = apperror.New(apperror.Invalid, "text_too_long")
	errValueOutOfRange        = apperror.New(apperror.Invalid, "value_out_of_range")
	errBodyTooLarge           = apperror.New(apperror.TooLarge, "body_too_large")
	errUnsupportedContentType = apperror.New(apperror.UnsupportedMedia, "unsupported_content_type")
)

// writeRequestError responds to a failure to read, decode or validate the request. It is never a 5xx.
func (h *Handler) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	h.writeError(w, r, convertRequestError(err))
}

func convertRequestError(err error) *apperror.Error {
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		return appError
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}

	var field string
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err); isRequestError && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	} else if isSchemaError {
		field = strings.Join(schemaError.JSONPointer(), ".")
	}

	switch {
	case field == "":
		return errMalformedRequest
	case isSchemaError:
		return describeSchemaError(field, schemaError)
	default:
		return apperror.NewFieldError(field)
	}
}

// describeSchemaError states the limit that field exceeds, when the schema has one.
func describeSchemaError(field string, schemaError *openapi3.SchemaError) *apperror.Error {
	schema, keyword := schemaError.Schema, schemaError.SchemaField
	switch {
	case keyword == "maxLength":
		return errTextTooLong.WithField(field).WithParams(i18n.Params{
			"field": field,
			"limit": strconv.FormatUint(*schema.MaxLength, 10),
		})
	case (keyword == "minimum" || keyword == "maximum") && schema.Min != nil && schema.Max != nil:
		return errValueOutOfRange.WithField(field).WithParams(i18n.Params{
			"field":   field,
			"minimum": strconv.FormatFloat(*schema.Min, 'f', -1, 64),
			"maximum": strconv.FormatFloat(*schema.Max, 'f', -1, 64),
		})
	default:
		return apperror.NewFieldError(field)
	}
}
