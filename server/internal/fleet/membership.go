package fleet

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/idempotency"
)

// ListOwnInvites returns the open invites to the profile's verified phone.
func (s *Service) ListOwnInvites(ctx context.Context, profileID uuid.UUID) (api.FleetInviteList, error) {
	rows, err := s.Store.ListOpenInvites(ctx, profileID)
	if err != nil {
		return api.FleetInviteList{}, fmt.Errorf("list invites of profile %s: %w", profileID, err)
	}
	invites, err := s.loadDrivers(ctx, rows...)
	return api.FleetInviteList{Items: invites}, err
}

// ActivateInvite joins the fleet of the oldest invite to verifiedPhone after a sign-in. It does
// nothing for a member of a fleet, and skips the fleets that the profile has left.
func (s *Service) ActivateInvite(ctx context.Context, profileID uuid.UUID, verifiedPhone string) error {
	return s.changeMembership(ctx, profileID, func(tx *db.Tx, profile db.Profile) error {
		inviteID, err := tx.FindAutomaticInvite(ctx, db.FindAutomaticInviteParams{ProfileID: profileID, Phone: verifiedPhone})
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("find invite of profile %s: %w", profileID, err)
		}
		return s.startMembership(ctx, tx, profile, inviteID)
	})
}

// JoinFleet accepts an invite to the profile's verified phone, leaving its current fleet.
func (s *Service) JoinFleet(ctx context.Context, profileID, sessionID, inviteID uuid.UUID) (api.DriverProfile, error) {
	return s.changeOwnMembership(ctx, profileID, sessionID, func(tx *db.Tx, profile db.Profile) error {
		if err := s.endMembership(ctx, tx, profile); err != nil && !errors.Is(err, ErrNotFleetMember) {
			return err
		}
		return s.startMembership(ctx, tx, profile, inviteID)
	})
}

// LeaveFleet ends the profile's membership, with its vehicle assignment and any suspension by the fleet.
func (s *Service) LeaveFleet(ctx context.Context, profileID, sessionID uuid.UUID) (api.DriverProfile, error) {
	return s.changeOwnMembership(ctx, profileID, sessionID, func(tx *db.Tx, profile db.Profile) error {
		return s.endMembership(ctx, tx, profile)
	})
}

// changeOwnMembership is changeMembership for a request whose response is the driver's profile.
func (s *Service) changeOwnMembership(
	ctx context.Context, profileID, sessionID uuid.UUID, change func(tx *db.Tx, profile db.Profile) error,
) (api.DriverProfile, error) {
	err := s.changeMembership(ctx, profileID, func(tx *db.Tx, profile db.Profile) error {
		if err := change(tx, profile); err != nil {
			return err
		}
		changed, err := s.Drivers.QueryProfile(ctx, tx.Queries, profileID, sessionID)
		if err != nil {
			return err
		}
		return idempotency.StoreResult(ctx, tx, changed)
	})
	if err != nil {
		return api.DriverProfile{}, err
	}
	// An idle driver went offline after the commit.
	return s.Drivers.GetProfile(ctx, profileID, sessionID)
}

// changeMembership calls change in a transaction that excludes the profile's other membership changes.
func (s *Service) changeMembership(ctx context.Context, profileID uuid.UUID, change func(tx *db.Tx, profile db.Profile) error) error {
	return s.Store.WithTx(ctx, func(tx *db.Tx) error {
		profile, err := tx.LockProfile(ctx, profileID)
		if err != nil {
			return db.ReplaceNoRows(err, apperror.ErrUnauthenticated)
		}
		return change(tx, profile)
	})
}

func (s *Service) startMembership(ctx context.Context, tx *db.Tx, profile db.Profile, inviteID uuid.UUID) error {
	membership, err := tx.ActivateFleetInvite(ctx, db.ActivateFleetInviteParams{
		ID: inviteID, ProfileID: profile.ID, VerifiedPhone: profile.VerifiedPhone,
	})
	if err != nil {
		return db.ReplaceNoRows(err, ErrInviteNotFound)
	}
	if err := tx.AddDriverRole(ctx, db.AddDriverRoleParams{ProfileID: profile.ID, Kind: string(api.DriverKindDriver)}); err != nil {
		return fmt.Errorf("add driver role: %w", err)
	}
	s.stopOffersAfterCommit(tx, profile.ID)
	return s.notifyOperator(ctx, tx, membership, profile.Name, "driver_joined")
}

func (s *Service) endMembership(ctx context.Context, tx *db.Tx, profile db.Profile) error {
	membership, err := tx.DeleteMembership(ctx, profile.ID)
	if err != nil {
		return db.ReplaceNoRows(err, ErrNotFleetMember)
	}
	if err := tx.RecordFleetDeparture(ctx, db.RecordFleetDepartureParams{ProfileID: profile.ID, FleetID: membership.FleetID}); err != nil {
		return fmt.Errorf("record departure from fleet %s: %w", membership.FleetID, err)
	}
	s.stopOffersAfterCommit(tx, profile.ID)
	return s.notifyOperator(ctx, tx, membership, profile.Name, "driver_left")
}
