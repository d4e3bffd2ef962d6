// Package passcode generates and normalizes the numeric codes of sign-in and drop-off.
package passcode

import (
	"crypto/rand"
	"fmt"
	"math"
	"math/big"
	"strings"

	"vaiven/internal/text"
)

// Generate returns digitCount digits from a cryptographic source.
func Generate(digitCount int) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(int64(math.Pow10(digitCount))))
	if err != nil {
		return "", fmt.Errorf("generate code of %d digits: %w", digitCount, err)
	}
	return fmt.Sprintf("%0*d", digitCount, number), nil
}

// Normalize removes white space and invisible characters from a typed or pasted code.
func Normalize(input string) string {
	return strings.ReplaceAll(text.NormalizeLine(input), " ", "")
}
