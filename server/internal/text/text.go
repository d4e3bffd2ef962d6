// Package text cleans the text fields of requests.
package text

import (
	"bytes"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"vaiven/internal/apperror"
)

// Normalize makes pasted text equal to the same text when typed: it removes invisible characters and
// surrounding white space, and composes accents (NFC).
func Normalize(value string) string {
	return norm.NFC.String(strings.TrimSpace(strings.Map(removeInvisible, value)))
}

// removeInvisible removes directional marks, the soft hyphen and zero-width spaces. It keeps the other
// format characters, such as the joiners that emoji and Persian need.
func removeInvisible(character rune) rune {
	if unicode.Is(unicode.Bidi_Control, character) || strings.ContainsRune("\u00ad\u200b\u2060\ufeff", character) {
		return -1
	}
	return character
}

// NormalizeLine is Normalize, with one ASCII space for each run of white space.
func NormalizeLine(value string) string {
	return strings.Join(strings.Fields(Normalize(value)), " ")
}

// NormalizeQuery returns an optional search text as one line, or "" for nil.
func NormalizeQuery(query *string) string {
	if query == nil {
		return ""
	}
	return NormalizeLine(*query)
}

// NormalizeInPlace normalizes value, unless it is nil.
func NormalizeInPlace(value *string) {
	if value != nil {
		*value = Normalize(*value)
	}
}

// NormalizeRequired normalizes value in place and returns an error naming field if nothing remains.
// A nil value, which a partial update omits, is valid.
func NormalizeRequired(field string, value *string) error {
	NormalizeInPlace(value)
	if value != nil && *value == "" {
		return apperror.NewFieldError(field)
	}
	return nil
}

// NormalizeOptional returns value normalized, or nil if nothing remains.
func NormalizeOptional(value *string) *string {
	if value == nil {
		return nil
	}
	if normalized := Normalize(*value); normalized != "" {
		return &normalized
	}
	return nil
}

// IsStorableJSON reports whether document is UTF-8 without an escaped NUL, as PostgreSQL requires of text.
func IsStorableJSON(document []byte) bool {
	// In `\\u0000` the backslash is itself escaped, and the rest is ordinary text.
	withoutEscapedBackslashes := bytes.ReplaceAll(document, []byte(`\\`), nil)
	return utf8.Valid(document) && !bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`))
}
