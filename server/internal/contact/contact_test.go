package contact

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizePhone_AcceptsCommonFormats(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"+59899123456", " +598 99 123-456 ", "099 123 456", "(099) 123.456"} {
		phone, err := NormalizePhone(text, "UY")
		require.NoError(t, err, "text %q", text)
		assert.Equal(t, "+59899123456", phone, "text %q", text)
	}
}

func TestNormalizePhone_RejectsInvalidNumbers(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "12345", "+598 99", "+1 555 0100", "+999123456789", "+1 202 555 01OO"} {
		_, err := NormalizePhone(text, "UY")
		assert.ErrorIs(t, err, ErrInvalidPhone, "text %q", text)
	}
}

func TestNormalizeEmail_TrimsAndLowersCase(t *testing.T) {
	t.Parallel()
	email, err := NormalizeEmail("  Ana@Example.COM ")
	require.NoError(t, err)
	assert.Equal(t, "ana@example.com", email)
}

func TestNormalizeEmail_RejectsInvalidAddresses(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "ana", "ana@example", "Ana <ana@example.com>", "ana@example.com\r\nBcc: eva@example.com"} {
		_, err := NormalizeEmail(text)
		assert.ErrorIs(t, err, ErrInvalidEmail, "text %q", text)
	}
}
