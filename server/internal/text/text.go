// Package text cleans the text fields of requests.
package text

import (
	"bytes"
	"strings"
	"unicode/utf8"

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

// TrimOptional returns value without its surrounding white space, or nil if nothing remains.
func TrimOptional(value *string) *string {
	if trimmed := GetTrimmed(value); trimmed != "" {
		return &trimmed
	}
	return nil
}

// IsStorableJSON reports whether document is UTF-8 without an escaped NUL, as PostgreSQL requires of text.
func IsStorableJSON(document []byte) bool {
	// In `\\u0000` the backslash is itself escaped, and the rest is ordinary text.
	withoutEscapedBackslashes := bytes.ReplaceAll(document, []byte(`\\`), nil)
	return utf8.Valid(document) && !bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`))
}
