package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
	"vaiven/internal/passcode"
)

const (
	codeDigitCount  = 6
	deliveryTimeout = 10 * time.Second
)

// issueCode stores a new code, which replaces any earlier one, and sends it. scope names its only use.
func (s *Service) issueCode(ctx context.Context, scope string, request api.CodeRequest) error {
	recipient, err := s.parseIdentifier(request.Phone, request.Email)
	if err != nil {
		return err
	}
	if (recipient.phone != nil && s.SMSSender == nil) || (recipient.email != nil && s.MailSender == nil) {
		return ErrMethodUnavailable
	}
	code, err := passcode.Generate(codeDigitCount)
	if err != nil {
		return err
	}

	err = s.Store.WithTx(ctx, func(tx *db.Tx) error {
		state, err := tx.LockOrCreateVerificationCode(ctx, s.calculateHash(recipient.String()))
		if err != nil {
			return fmt.Errorf("lock verification code: %w", err)
		}
		if err := applyCodeRequest(&state, s.calculateHash(recipient.String(), scope, code), s.Clock.Now()); err != nil {
			return err
		}
		return tx.UpdateVerificationCode(ctx, db.UpdateVerificationCodeParams(state))
	})
	if err != nil {
		return err
	}

	if err := s.sendCode(ctx, recipient, code); err != nil {
		// A mail server's reply can quote the recipient or the message.
		redactor := strings.NewReplacer(recipient.String(), "[recipient]", code, "[code]")
		s.Logger.ErrorContext(ctx, "send verification code", "error", redactor.Replace(err.Error()))
		return ErrCodeDeliveryFailed
	}
	return nil
}

func (s *Service) sendCode(ctx context.Context, recipient identifier, code string) error {
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	language := i18n.GetLanguage(ctx)
	text := i18n.Translate(language, "verification_code.text", i18n.Params{"code": code})
	if recipient.phone != nil {
		return s.SMSSender.SendSMS(ctx, *recipient.phone, text)
	}
	return s.MailSender.SendMail(ctx, *recipient.email, i18n.Translate(language, "verification_code.subject", nil), text)
}

// consumeCode calls onVerified, in the transaction that invalidates the code, if the code is correct.
// The row lock makes concurrent guesses count one by one.
func (s *Service) consumeCode(ctx context.Context, scope string, request api.CodeVerification, onVerified func(*db.Tx, identifier) error) error {
	recipient, err := s.parseIdentifier(request.Phone, request.Email)
	if err != nil {
		return err
	}
	guess := passcode.Normalize(request.Code)

	// A wrong guess must commit, so its error is returned outside the transaction.
	var guessErr error
	err = s.Store.WithTx(ctx, func(tx *db.Tx) error {
		state, err := tx.LockVerificationCode(ctx, s.calculateHash(recipient.String()))
		if err != nil {
			return db.ReplaceNoRows(err, ErrCodeExpired)
		}
		guessErr = applyGuess(&state, s.calculateHash(recipient.String(), scope, guess), s.Clock.Now())
		if err := tx.UpdateVerificationCode(ctx, db.UpdateVerificationCodeParams(state)); err != nil || guessErr != nil {
			return err
		}
		return onVerified(tx, recipient)
	})
	if err != nil {
		return err
	}
	return guessErr
}

// calculateHash returns the HMAC of parts. Each part ends in NUL, which no part or JWT contains.
func (s *Service) calculateHash(parts ...string) []byte {
	hash := hmac.New(sha256.New, s.HashKey)
	for _, part := range parts {
		hash.Write([]byte(part + "\x00"))
	}
	return hash.Sum(nil)
}
