// Package config reads and validates the host's settings.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"strings"
	"time"
	_ "time/tzdata" // TIME_ZONE must resolve in a container without a zoneinfo directory.

	"github.com/caarlos0/env/v11"

	"vaiven/internal/pricing"
)

// Config holds the settings. docs/hosting.md describes each one.
type Config struct {
	DatabaseURL    string `env:"DATABASE_URL,notEmpty"`
	JWTSecret      string `env:"JWT_SECRET"`
	SupportContact string `env:"SUPPORT_CONTACT"`

	SMSGatewayURL   string `env:"SMS_GATEWAY_URL"`
	SMSGatewayToken string `env:"SMS_GATEWAY_TOKEN"`
	SMTPURL         string `env:"SMTP_URL"`
	SMTPFrom        string `env:"SMTP_FROM"`

	HTTPAddr string `env:"HTTP_ADDR" envDefault:":8080"`
	// PublicURL has no trailing slash.
	PublicURL       string `env:"PUBLIC_URL"`
	UploadDirectory string `env:"UPLOAD_DIRECTORY" envDefault:"./uploads"`
	// TrustedProxies are CIDR prefixes.
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	MetricsAddr    string     `env:"METRICS_ADDR"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	Currency    pricing.Currency `env:"CURRENCY" envDefault:"UYU"`
	TimeZone    *time.Location   `env:"TIME_ZONE" envDefault:"America/Montevideo"`
	PhoneRegion string           `env:"PHONE_REGION" envDefault:"UY"`
	ValhallaURL string           `env:"VALHALLA_URL"`
	Fares       pricing.FareTable

	RequestsPerMinute     int `env:"REQUESTS_PER_MINUTE" envDefault:"3000"`
	CodeRequestsPerMinute int `env:"CODE_REQUESTS_PER_MINUTE" envDefault:"60"`
	MaxSocketCount        int `env:"MAX_SOCKET_COUNT" envDefault:"60000"`
}

// Load reads the settings from environment and validates those that every command shares.
// An empty variable counts as unset. Call ValidateForServing before serving requests.
func Load(environment map[string]string) (Config, error) {
	variables := map[string]string{}
	for name, value := range environment {
		variables[name] = strings.TrimSpace(value)
	}
	config := Config{Fares: pricing.DefaultFareTable()}
	if err := env.ParseWithOptions(&config, env.Options{Environment: variables}); err != nil {
		return Config{}, addVariableName(err, variables)
	}

	config.PhoneRegion = strings.ToUpper(config.PhoneRegion)
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	err := errors.Join(config.derivePublicURL(), config.normalizeTrustedProxies(), config.validateSharedSettings())
	return config, err
}

// GetCurrencySymbol returns the currency's symbol in the host's region.
func (c *Config) GetCurrencySymbol() string {
	return c.Currency.GetSymbol(c.PhoneRegion)
}

// addVariableName finds the variable that fails to parse, because err names only a struct field.
func addVariableName(err error, variables map[string]string) error {
	for name, value := range variables {
		_, variableErr := env.ParseAsWithOptions[Config](env.Options{Environment: map[string]string{name: value}})
		if parseError, isParseError := errors.AsType[env.ParseError](variableErr); isParseError {
			return fmt.Errorf("%s: %w", name, parseError.Err)
		}
	}
	return err
}

func (c *Config) derivePublicURL() error {
	host, port, err := net.SplitHostPort(c.HTTPAddr)
	if err != nil {
		return fmt.Errorf("HTTP_ADDR must be host:port or :port: %w", err)
	}
	if host == "" || net.ParseIP(host).IsUnspecified() {
		host = "localhost"
	}
	if c.PublicURL == "" {
		c.PublicURL = "http://" + net.JoinHostPort(host, port)
	}
	return nil
}
