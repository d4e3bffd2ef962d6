// Package profile manages an account's details, saved addresses and deletion.
package profile

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/contact"
	"vaiven/internal/db"
	"vaiven/internal/driver"
	"vaiven/internal/fleet"
	"vaiven/internal/media"
	"vaiven/internal/realtime"
	"vaiven/internal/text"
)

// Service reads and changes profiles.
type Service struct {
	Store       *db.Store
	Logger      *slog.Logger
	Publisher   *realtime.Publisher
	PhoneRegion string

	// Account deletion calls these services.
	Fleets  *fleet.Service
	Drivers *driver.Service
	Media   *media.Service
}

// GetProfile returns the profile with the ids of the restaurant and fleet that it owns.
func (s *Service) GetProfile(ctx context.Context, profileID uuid.UUID) (api.Profile, error) {
	row, err := s.Store.GetProfileWithRoles(ctx, profileID)
	if err != nil {
		return api.Profile{}, db.ReplaceNoRows(err, apperror.ErrNotFound)
	}
	profile := row.Profile
	return api.Profile{
		ID:                   profile.ID,
		Name:                 profile.Name,
		Phone:                profile.Phone,
		Email:                profile.Email,
		PhoneVerified:        isVerified(profile.Phone, profile.VerifiedPhone),
		EmailVerified:        isVerified(profile.Email, profile.VerifiedEmail),
		Roles:                listRoles(row),
		Language:             profile.Language,
		NotificationsEnabled: profile.NotificationsEnabled,
		RestaurantID:         row.RestaurantID,
		FleetID:              row.FleetID,
		CreatedAt:            profile.CreatedAt,
	}, nil
}

// listRoles derives the roles from the records that the account has.
func listRoles(row db.GetProfileWithRolesRow) []api.Role {
	roles := []api.Role{api.RoleCustomer}
	for _, kind := range row.DriverKinds {
		roles = append(roles, api.Role(kind))
	}
	if row.RestaurantID != nil {
		roles = append(roles, api.RoleRestaurant)
	}
	if row.FleetID != nil {
		roles = append(roles, api.RoleFleet)
	}
	return roles
}

func isVerified(contactValue, verifiedValue *string) bool {
	return contactValue != nil && verifiedValue != nil && *contactValue == *verifiedValue
}

// UpdateProfile changes the fields present in update. A phone or e-mail address set here is
// contact data: the verified identifiers do not change.
func (s *Service) UpdateProfile(ctx context.Context, profileID uuid.UUID, update api.ProfileUpdate) (api.Profile, error) {
	if err := s.normalizeUpdate(&update); err != nil {
		return api.Profile{}, err
	}
	err := s.Store.UpdateProfile(ctx, db.UpdateProfileParams{
		ID:                   profileID,
		Name:                 update.Name,
		Phone:                update.Phone,
		Email:                update.Email,
		Language:             (*string)(update.Language),
		NotificationsEnabled: update.NotificationsEnabled,
	})
	if err != nil {
		return api.Profile{}, fmt.Errorf("update profile %s: %w", profileID, err)
	}
	return s.GetProfile(ctx, profileID)
}

func (s *Service) normalizeUpdate(update *api.ProfileUpdate) (err error) {
	if err := text.NormalizeRequired("name", update.Name); err != nil {
		return err
	}
	if update.Phone != nil {
		if *update.Phone, err = contact.NormalizePhone(*update.Phone, s.PhoneRegion); err != nil {
			return err
		}
	}
	text.NormalizeInPlace(update.Email)
	if update.Email != nil && *update.Email != "" {
		*update.Email, err = contact.NormalizeEmail(*update.Email)
	}
	return err
}
