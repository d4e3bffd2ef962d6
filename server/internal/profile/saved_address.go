package profile

import (
	"cmp"
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/i18n"
	"vaiven/internal/idempotency"
	"vaiven/internal/text"
)

const maxSavedAddressCount = 50

// ErrTooManySavedAddresses means that the profile already has maxSavedAddressCount addresses.
var ErrTooManySavedAddresses = apperror.New(apperror.Conflict, "too_many_saved_addresses").
	WithParams(i18n.Params{"limit": strconv.Itoa(maxSavedAddressCount)})

// ListSavedAddresses returns all of the profile's addresses, oldest first.
func (s *Service) ListSavedAddresses(ctx context.Context, profileID uuid.UUID) (api.SavedAddressList, error) {
	rows, err := s.Store.ListSavedAddresses(ctx, profileID)
	if err != nil {
		return api.SavedAddressList{}, fmt.Errorf("list saved addresses: %w", err)
	}
	items := make([]api.SavedAddress, len(rows))
	for index, row := range rows {
		items[index] = toAPISavedAddress(row)
	}
	return api.SavedAddressList{Items: items}, nil
}

// CreateSavedAddress adds an address to the profile.
func (s *Service) CreateSavedAddress(ctx context.Context, profileID uuid.UUID, input api.SavedAddressInput) (api.SavedAddress, error) {
	if err := normalizeSavedAddress(&input); err != nil {
		return api.SavedAddress{}, err
	}
	return idempotency.CommitResult(ctx, s.Store, func(tx *db.Tx) (api.SavedAddress, error) {
		if _, err := tx.LockProfile(ctx, profileID); err != nil {
			return api.SavedAddress{}, db.ReplaceNoRows(err, apperror.ErrUnauthenticated)
		}
		addressCount, err := tx.CountSavedAddresses(ctx, profileID)
		if err != nil {
			return api.SavedAddress{}, fmt.Errorf("count saved addresses: %w", err)
		}
		if addressCount >= maxSavedAddressCount {
			return api.SavedAddress{}, ErrTooManySavedAddresses
		}
		row, err := tx.CreateSavedAddress(ctx, db.CreateSavedAddressParams{
			ProfileID: profileID, Label: input.Label, Text: input.Text, Lat: input.Lat, Lng: input.Lng,
		})
		return toAPISavedAddress(row), err
	})
}

// UpdateSavedAddress replaces one of the profile's addresses.
func (s *Service) UpdateSavedAddress(ctx context.Context, profileID, addressID uuid.UUID, input api.SavedAddressInput) (api.SavedAddress, error) {
	if err := normalizeSavedAddress(&input); err != nil {
		return api.SavedAddress{}, err
	}
	row, err := s.Store.UpdateSavedAddress(ctx, db.UpdateSavedAddressParams{
		ID: addressID, ProfileID: profileID, Label: input.Label, Text: input.Text, Lat: input.Lat, Lng: input.Lng,
	})
	return toAPISavedAddress(row), db.ReplaceNoRows(err, apperror.ErrNotFound)
}

// DeleteSavedAddress deletes one of the profile's addresses.
func (s *Service) DeleteSavedAddress(ctx context.Context, profileID, addressID uuid.UUID) error {
	return s.Store.WithTx(ctx, func(tx *db.Tx) error {
		if _, err := tx.DeleteSavedAddress(ctx, db.DeleteSavedAddressParams{ID: addressID, ProfileID: profileID}); err != nil {
			return db.ReplaceNoRows(err, apperror.ErrNotFound)
		}
		return idempotency.StoreResult(ctx, tx, nil)
	})
}

func normalizeSavedAddress(input *api.SavedAddressInput) error {
	return cmp.Or(
		text.NormalizeRequired("label", &input.Label),
		text.NormalizeRequired("text", &input.Text),
		geo.Point{Lat: input.Lat, Lng: input.Lng}.Validate(),
	)
}

func toAPISavedAddress(row db.SavedAddress) api.SavedAddress {
	return api.SavedAddress{ID: row.ID, Label: row.Label, Text: row.Text, Lat: row.Lat, Lng: row.Lng}
}
