package auth

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/contact"
	"vaiven/internal/db"
	"vaiven/internal/fleet"
)

// identifier is a normalized phone number or e-mail address. Exactly one field is set.
type identifier struct {
	phone *string
	email *string
}

func (i identifier) String() string {
	return *cmp.Or(i.phone, i.email)
}

func (s *Service) parseIdentifier(phone, email *string) (identifier, error) {
	switch {
	case phone != nil && email == nil:
		normalized, err := contact.NormalizePhone(*phone, s.PhoneRegion)
		return identifier{phone: &normalized}, err
	case email != nil && phone == nil:
		normalized, err := contact.NormalizeEmail(*email)
		return identifier{email: &normalized}, err
	default:
		return identifier{}, ErrIdentifierRequired
	}
}

// RequestIdentifierCode sends a code that only VerifyIdentifier accepts, and only for profileID.
func (s *Service) RequestIdentifierCode(ctx context.Context, profileID uuid.UUID, request api.CodeRequest) error {
	return s.issueCode(ctx, profileID.String(), request)
}

// VerifyIdentifier replaces the profile's verified phone or e-mail address.
// It returns ErrIdentifierInUse only after a correct code, so only the identifier's owner learns of the account.
func (s *Service) VerifyIdentifier(ctx context.Context, profileID uuid.UUID, request api.CodeVerification) (api.Profile, error) {
	err := s.consumeCode(ctx, profileID.String(), request, func(tx *db.Tx, verified identifier) error {
		s.activateInviteAfterCommit(tx, profileID, verified)
		err := tx.SetVerifiedIdentifier(ctx, db.SetVerifiedIdentifierParams{ID: profileID, Phone: verified.phone, Email: verified.email})
		if err != nil || verified.phone == nil {
			return err
		}
		return fleet.UpdateMemberPhone(ctx, tx, profileID, *verified.phone)
	})
	if db.IsConstraintViolation(err, "profiles_verified_phone_key") || db.IsConstraintViolation(err, "profiles_verified_email_key") {
		return api.Profile{}, ErrIdentifierInUse
	}
	if err != nil {
		return api.Profile{}, err
	}
	return s.Profiles.GetProfile(ctx, profileID)
}

// activateInviteAfterCommit only logs a failure: the code is already used, and the invite stays open.
func (s *Service) activateInviteAfterCommit(tx *db.Tx, profileID uuid.UUID, verified identifier) {
	if verified.phone == nil {
		return
	}
	tx.AfterCommit(func(ctx context.Context) {
		if err := s.Fleets.ActivateInvite(ctx, profileID, *verified.phone); err != nil {
			s.Logger.ErrorContext(ctx, "activate fleet invite", "profile_id", profileID, "error", err)
		}
	})
}
