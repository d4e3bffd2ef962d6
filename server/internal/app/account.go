package app

import (
	"vaiven/internal/auth"
	"vaiven/internal/profile"
	"vaiven/internal/sender"
)

func (a *App) wireAccount() (err error) {
	a.Profiles = &profile.Service{
		Store:       a.Store,
		Publisher:   a.publisher,
		PhoneRegion: a.config.PhoneRegion,
		Ratings:     a.Ratings,
		Fleets:      a.Fleets,
		Drivers:     a.Drivers,
		Restaurants: a.Restaurants,
		Jobs:        a.Jobs,
		Media:       a.Media,
	}
	a.Auth = &auth.Service{
		Store:       a.Store,
		Clock:       a.clock,
		Logger:      a.logger,
		Publisher:   a.publisher,
		Tokens:      auth.NewTokenCodec(a.config.JWTSecret, a.clock),
		Profiles:    a.Profiles,
		Fleets:      a.Fleets,
		Drivers:     a.Drivers,
		SMSSender:   a.dependencies.SMSSender,
		MailSender:  a.dependencies.MailSender,
		HashKey:     []byte(a.config.JWTSecret),
		PhoneRegion: a.config.PhoneRegion,
	}
	if a.Auth.SMSSender == nil && a.config.SMSGatewayURL != "" {
		a.Auth.SMSSender = sender.SMSGateway{URL: a.config.SMSGatewayURL, Token: a.config.SMSGatewayToken}
	}
	if a.Auth.MailSender == nil && a.config.SMTPURL != "" {
		a.Auth.MailSender, err = sender.NewSMTP(a.config.SMTPURL, a.config.SMTPFrom)
	}
	return err
}
