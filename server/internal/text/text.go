// Package text cleans the text fields of requests.
package text

import (
	"strings"

	"vaiven/internal/apperror"
)

// Trim removes the surrounding white space of value, unless value is nil.
func Trim(value *string) {
	if value != nil {
		*value = strings.TrimSpace(*value)
	}
}

// TrimRequired trims value and returns an error naming field if nothing remains.
// A nil value, which a partial update omits, is valid.
func TrimRequired(field string, value *string) error {
	Trim(value)
	if value != nil && *value == "" {
		return apperror.NewFieldError(field)
	}
	return nil
}

// GetTrimmed returns an optional value without its surrounding white space, or "" for nil.
func GetTrimmed(value *string) string {
	if value == nil {
		return ""
	}
	return strings.TrimSpace(*value)
}
