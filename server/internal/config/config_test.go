package config

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/internal/pricing"
)

func loadServingConfig(overrides map[string]string) (Config, error) {
	environment := map[string]string{
		"DATABASE_URL":    "postgres://localhost/vaiven",
		"JWT_SECRET":      strings.Repeat("s", 32),
		"SUPPORT_CONTACT": "support@example.com",
		"SMTP_URL":        "smtp://localhost:2525",
		"SMTP_FROM":       "Vaiven <codes@example.com>",
	}
	maps.Copy(environment, overrides)
	config, err := Load(environment)
	if err != nil {
		return config, err
	}
	return config, config.ValidateForServing()
}

func TestLoad_AppliesDefaults(t *testing.T) {
	t.Parallel()
	config, err := Load(map[string]string{"DATABASE_URL": "postgres://localhost/vaiven", "HTTP_ADDR": ""})

	require.NoError(t, err)
	assert.Equal(t, "http://localhost:8080", config.PublicURL)
	assert.Equal(t, pricing.Currency{Code: "UYU", Decimals: 2}, config.Currency)
	assert.Equal(t, "America/Montevideo", config.TimeZone.String())
	assert.Equal(t, pricing.DefaultFareTable(), config.Fares)
}

func TestLoad_NormalizesValues(t *testing.T) {
	t.Parallel()
	config, err := loadServingConfig(map[string]string{
		"PHONE_REGION":      " fr ",
		"PUBLIC_URL":        "https://example.com/",
		"TRUSTED_PROXIES":   "127.0.0.1, 10.0.0.0/8",
		"FARE_ECONOMY_BASE": "2,5",
	})

	require.NoError(t, err)
	assert.Equal(t, "FR", config.PhoneRegion)
	assert.Equal(t, "https://example.com", config.PublicURL)
	assert.Equal(t, []string{"127.0.0.1/32", "10.0.0.0/8"}, config.TrustedProxies)
	assert.Equal(t, pricing.WholeUnit*5/2, config.Fares.Economy.Base)
}

func TestLoad_NamesInvalidVariable(t *testing.T) {
	t.Parallel()
	for name, invalidValue := range map[string]string{
		"DATABASE_URL":        "",
		"JWT_SECRET":          strings.Repeat("s", 31),
		"SUPPORT_CONTACT":     "support",
		"SMTP_URL":            "",
		"SMTP_FROM":           "",
		"SMS_GATEWAY_URL":     "localhost:9000",
		"HTTP_ADDR":           "8080",
		"PUBLIC_URL":          "example.com",
		"TRUSTED_PROXIES":     "proxy",
		"CURRENCY":            "PESO",
		"TIME_ZONE":           "Montevideo",
		"PHONE_REGION":        "598",
		"FARE_XL_PER_KM":      "-1",
		"REQUESTS_PER_MINUTE": "0",
	} {
		_, err := loadServingConfig(map[string]string{name: invalidValue})
		assert.ErrorContains(t, err, name)
	}
}

func TestLoad_OmitsPasswordFromError(t *testing.T) {
	t.Parallel()
	_, err := loadServingConfig(map[string]string{"SMTP_URL": "imap://user:secret-password@localhost"})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret-password")
}
