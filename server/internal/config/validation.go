package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"vaiven/internal/contact"
)

const minJWTSecretBytes = 32

// ValidateForServing checks the settings that only `vaiven serve` needs, and reports every failure.
func (c *Config) ValidateForServing() error {
	var failures []error
	if len(c.JWTSecret) < minJWTSecretBytes {
		failures = append(failures, fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretBytes, len(c.JWTSecret)))
	}
	_, phoneErr := contact.NormalizePhone(c.SupportContact, c.PhoneRegion)
	_, emailErr := contact.NormalizeEmail(c.SupportContact)
	if phoneErr != nil && emailErr != nil {
		failures = append(failures, fmt.Errorf("SUPPORT_CONTACT must be a phone number or an e-mail address, got %q", c.SupportContact))
	}
	if c.SMSGatewayURL == "" && c.SMTPURL == "" {
		failures = append(failures, errors.New("SMS_GATEWAY_URL or SMTP_URL must be set to send sign-in codes"))
	}
	if _, err := mail.ParseAddress(c.SMTPFrom); c.SMTPURL != "" && err != nil {
		failures = append(failures, fmt.Errorf("SMTP_FROM must be an e-mail address when SMTP_URL is set, got %q", c.SMTPFrom))
	}
	return errors.Join(failures...)
}

func (c *Config) validateSharedSettings() error {
	return errors.Join(
		validateURL("PUBLIC_URL", c.PublicURL, "http", "https"),
		validateURL("VALHALLA_URL", c.ValhallaURL, "http", "https"),
		validateURL("SMS_GATEWAY_URL", c.SMSGatewayURL, "http", "https"),
		validateURL("SMTP_URL", c.SMTPURL, "smtp", "smtps"),
		validatePhoneRegion(c.PhoneRegion),
		validatePositive("REQUESTS_PER_MINUTE", c.RequestsPerMinute),
		validatePositive("CODE_REQUESTS_PER_MINUTE", c.CodeRequestsPerMinute),
		validatePositive("MAX_SOCKET_COUNT", c.MaxSocketCount),
	)
}

// normalizeTrustedProxies converts single addresses to CIDR prefixes.
func (c *Config) normalizeTrustedProxies() error {
	for index, entry := range c.TrustedProxies {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			entry = netip.PrefixFrom(address, address.BitLen()).String()
		}
		if _, err := netip.ParsePrefix(entry); err != nil {
			return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR prefixes, got %q", entry)
		}
		c.TrustedProxies[index] = entry
	}
	return nil
}

// validateURL accepts an empty value. Its error omits the value, which may contain a password.
func validateURL(name, value string, schemes ...string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Hostname() == "" || !slices.Contains(schemes, parsed.Scheme) {
		return fmt.Errorf("%s must be a URL with a host and the scheme %s", name, strings.Join(schemes, " or "))
	}
	return nil
}

func validatePhoneRegion(region string) error {
	if !phonenumbers.GetSupportedRegions()[region] {
		return fmt.Errorf("PHONE_REGION must be an ISO 3166 country code such as UY, got %q", region)
	}
	return nil
}

func validatePositive(name string, value int) error {
	if value < 1 {
		return fmt.Errorf("%s must be at least 1, got %d", name, value)
	}
	return nil
}
