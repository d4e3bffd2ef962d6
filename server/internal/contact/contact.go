// Package contact normalizes phone numbers and e-mail addresses.
package contact

import (
	"net/mail"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"vaiven/internal/apperror"
	"vaiven/internal/text"
)

// Errors of normalization. Use WithField when the request field has another name.
var (
	ErrInvalidPhone = apperror.New(apperror.Invalid, "invalid_phone").WithField("phone")
	ErrInvalidEmail = apperror.New(apperror.Invalid, "invalid_email").WithField("email")
)

// NormalizePhone returns input in E.164 format. Input without a country code is read as a number of region.
func NormalizePhone(input, region string) (string, error) {
	number, err := phonenumbers.Parse(text.NormalizeLine(input), region)
	// Parse converts letters to keypad digits, which would turn a typo into another number.
	if err != nil || strings.ContainsFunc(input, unicode.IsLetter) {
		return "", ErrInvalidPhone
	}
	// With a country code a possible length is enough: carriers open ranges before the library lists them.
	isPossible := strings.Contains(input, "+") && phonenumbers.IsPossibleNumberWithReason(number) == phonenumbers.IS_POSSIBLE
	if !isPossible && !phonenumbers.IsValidNumber(number) {
		return "", ErrInvalidPhone
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// NormalizeEmail returns input normalized and in lower case. It accepts one bare address.
func NormalizeEmail(input string) (string, error) {
	normalized := strings.ToLower(text.Normalize(input))
	parsed, err := mail.ParseAddress(normalized)
	_, domain, _ := strings.Cut(normalized, "@")
	if err != nil || parsed.Address != normalized || !strings.Contains(domain, ".") {
		return "", ErrInvalidEmail
	}
	return normalized, nil
}
