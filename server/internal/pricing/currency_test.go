package pricing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/internal/pricing"
)

func TestParseCurrency_ReturnsDecimalsOfCode(t *testing.T) {
	for code, expectedCurrency := range map[string]pricing.Currency{"JPY": yen, " uyu ": peso, "KWD": dinar} {
		currency, err := pricing.ParseCurrency(code)

		require.NoError(t, err)
		assert.Equal(t, expectedCurrency, currency)
	}
}

func TestParseCurrency_RejectsUnknownCode(t *testing.T) {
	for _, code := range []string{"PESO", ""} {
		_, err := pricing.ParseCurrency(code)

		assert.ErrorContains(t, err, "ISO 4217")
	}
}

func TestFormatMinorUnits_OmitsDecimalsOfWholeAmount(t *testing.T) {
	assert.Equal(t, "$122", peso.FormatMinorUnits(12200, "es-UY"))
}

func TestFormatMinorUnits_FollowsLocaleAndCurrency(t *testing.T) {
	assert.Equal(t, "$12,20", peso.FormatMinorUnits(1220, "es-UY"))
	assert.Equal(t, "¥1,220", yen.FormatMinorUnits(1220, "en"))
	assert.Equal(t, "KWD\u00a01.220", dinar.FormatMinorUnits(1220, "en"))
}

func TestFormatMinorUnits_UsesRegionSymbolInAnotherLanguage(t *testing.T) {
	assert.Equal(t, "$122", peso.FormatMinorUnits(12200, "en-UY"))
}

func TestFormatDecimal_WritesEveryDecimalWithoutGrouping(t *testing.T) {
	assert.Equal(t, "1220.00", peso.FormatDecimal(122000))
	assert.Equal(t, "1220", yen.FormatDecimal(1220))
	assert.Equal(t, "0.005", dinar.FormatDecimal(5))
}
