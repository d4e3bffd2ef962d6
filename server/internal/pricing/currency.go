package pricing

import (
	"fmt"
	"math"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/bojanz/currency"
	"golang.org/x/text/language"
)

// Currency is an ISO 4217 currency. Create one with ParseCurrency.
type Currency struct {
	Code string
	// Decimals is the number of digits of the minor unit: 0 for JPY, 2 for UYU, 3 for KWD.
	Decimals int
}

// ParseCurrency returns the currency with the ISO 4217 code, in either case.
func ParseCurrency(code string) (Currency, error) {
	normalizedCode := strings.ToUpper(strings.TrimSpace(code))
	decimals, isKnown := currency.GetDigits(normalizedCode)
	if !isKnown {
		return Currency{}, fmt.Errorf("currency %q is not an ISO 4217 code such as UYU", code)
	}
	return Currency{Code: normalizedCode, Decimals: int(decimals)}, nil
}

// UnmarshalText implements encoding.TextUnmarshaler for the CURRENCY setting.
func (c *Currency) UnmarshalText(text []byte) (err error) {
	*c, err = ParseCurrency(string(text))
	return err
}

// ToMinorUnits converts whole currency units to minor units.
func (c Currency) ToMinorUnits(wholeUnits int64) int64 {
	return wholeUnits * int64(math.Pow10(c.Decimals))
}

// GetSymbol returns the currency's symbol in the main language of region, such as "$" for UYU in UY.
func (c Currency) GetSymbol(region string) string {
	regionLanguage, _ := language.Make("und-" + region).Base()
	symbol, _ := currency.GetSymbol(c.Code, currency.Locale{Language: regionLanguage.String(), Territory: region})
	return symbol
}

// FormatMinorUnits formats an amount as the app does, for a BCP 47 locale such as "es-UY": the
// region's symbol, then the number with the locale's separators. A whole amount has no decimals.
func (c Currency) FormatMinorUnits(minorUnits int64, locale string) string {
	formatter := currency.NewFormatter(currency.NewLocale(locale))
	formatter.CurrencyDisplay = currency.DisplayNone
	if minorUnits%c.ToMinorUnits(1) == 0 {
		formatter.MinDigits = 0
	}
	symbol := c.GetSymbol(formatter.Locale().Territory)
	if lastCharacter, _ := utf8.DecodeLastRuneInString(symbol); unicode.IsLetter(lastCharacter) {
		symbol += "\u00a0"
	}
	return symbol + formatter.Format(c.toAmount(minorUnits))
}

// FormatDecimal formats an amount as a plain number with all its decimals, such as "122.00".
func (c Currency) FormatDecimal(minorUnits int64) string {
	return c.toAmount(minorUnits).Number()
}

func (c Currency) toAmount(minorUnits int64) currency.Amount {
	// NewAmountFromInt64 fails only for a code that ParseCurrency rejects.
	amount, _ := currency.NewAmountFromInt64(minorUnits, c.Code)
	return amount
}
