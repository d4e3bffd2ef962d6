package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
)

const (
	tokenLifetime = 30 * 24 * time.Hour
	signInScope   = "sign-in"
)

// RequestSignInCode sends a code. The result does not depend on whether an account exists.
func (s *Service) RequestSignInCode(ctx context.Context, request api.CodeRequest) error {
	return s.issueCode(ctx, signInScope, request)
}

// SignIn exchanges a code for a new session, and creates the profile at the first sign-in.
func (s *Service) SignIn(ctx context.Context, request api.CodeVerification) (api.Session, error) {
	var session db.Session
	err := s.consumeCode(ctx, signInScope, request, func(tx *db.Tx, verified identifier) error {
		account, err := s.getOrCreateProfile(ctx, tx, verified)
		if err != nil {
			return fmt.Errorf("get or create profile: %w", err)
		}
		s.activateInviteAfterCommit(tx, account.ID, verified)
		session, err = tx.CreateSession(ctx, db.CreateSessionParams{ProfileID: account.ID, ExpiresAt: s.Clock.Now().Add(tokenLifetime)})
		return err
	})
	if err != nil {
		return api.Session{}, err
	}
	return s.buildSessionResponse(ctx, session)
}

func (s *Service) getOrCreateProfile(ctx context.Context, tx *db.Tx, verified identifier) (db.Profile, error) {
	account, err := tx.GetProfileByIdentifier(ctx, verified.String())
	if !errors.Is(err, pgx.ErrNoRows) {
		return account, err
	}
	return tx.CreateProfile(ctx, db.CreateProfileParams{
		Phone: verified.phone, Email: verified.email, Language: i18n.GetLanguage(ctx), CreatedAt: s.Clock.Now(),
	})
}

// RefreshSession issues a new token for the caller's session.
// Earlier tokens stay valid, so a lost response does not sign the device out.
func (s *Service) RefreshSession(ctx context.Context, caller Caller) (api.Session, error) {
	session, err := s.Store.ExtendSession(ctx, db.ExtendSessionParams{ID: caller.SessionID, ExpiresAt: s.Clock.Now().Add(tokenLifetime)})
	if err != nil {
		return api.Session{}, db.ReplaceNoRows(err, apperror.ErrUnauthenticated)
	}
	return s.buildSessionResponse(ctx, session)
}

// CheckSession returns apperror.ErrUnauthenticated if the caller's session was revoked.
func (s *Service) CheckSession(ctx context.Context, caller Caller) (isSuspended bool, err error) {
	isSuspended, err = s.Store.IsSessionProfileSuspended(ctx, caller.SessionID)
	return isSuspended, db.ReplaceNoRows(err, apperror.ErrUnauthenticated)
}

// SignOut stops the device's offers, revokes its tokens and closes its sockets.
func (s *Service) SignOut(ctx context.Context, caller Caller) error {
	// Offers stop first, so that the token can still retry after a failure between the two steps.
	if err := s.Drivers.EndSession(ctx, caller.ProfileID, caller.SessionID); err != nil {
		return fmt.Errorf("end driver session %s: %w", caller.SessionID, err)
	}
	if err := s.Store.DeleteSession(ctx, caller.SessionID); err != nil {
		return fmt.Errorf("delete session %s: %w", caller.SessionID, err)
	}
	s.Publisher.CloseSessionSockets(caller.ProfileID, caller.SessionID)
	return nil
}

func (s *Service) buildSessionResponse(ctx context.Context, session db.Session) (api.Session, error) {
	token, err := s.Tokens.SignToken(Caller{ProfileID: session.ProfileID, SessionID: session.ID, TokenExpiresAt: session.ExpiresAt})
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token of session %s: %w", session.ID, err)
	}
	account, err := s.Profiles.GetProfile(ctx, session.ProfileID)
	return api.Session{Token: token, Profile: account}, err
}
