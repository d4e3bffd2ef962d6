// Package auth implements one-time codes, sessions and their tokens.
package auth

import (
	"context"
	"log/slog"

	"vaiven/api"
	"vaiven/internal/clock"
	"vaiven/internal/db"
	"vaiven/internal/driver"
	"vaiven/internal/fleet"
	"vaiven/internal/profile"
	"vaiven/internal/realtime"
)

// SMSSender delivers a text message to a phone number in E.164 format.
type SMSSender interface {
	SendSMS(ctx context.Context, to, text string) error
}

// MailSender delivers a plain-text e-mail.
type MailSender interface {
	SendMail(ctx context.Context, to, subject, text string) error
}

// Service signs accounts in and authenticates their requests.
type Service struct {
	Store     *db.Store
	Clock     clock.Clock
	Logger    *slog.Logger
	Publisher *realtime.Publisher
	Tokens    *TokenCodec
	Profiles  *profile.Service
	Fleets    *fleet.Service
	Drivers   *driver.Service

	// A nil sender disables its sign-in method.
	SMSSender  SMSSender
	MailSender MailSender

	// HashKey is the HMAC key of stored codes and identifiers.
	HashKey     []byte
	PhoneRegion string
}

// ListSignInMethods returns the methods that have a sender.
func (s *Service) ListSignInMethods() []api.SignInMethod {
	methods := []api.SignInMethod{}
	if s.SMSSender != nil {
		methods = append(methods, api.SignInMethodPhone)
	}
	if s.MailSender != nil {
		methods = append(methods, api.SignInMethodEmail)
	}
	return methods
}
