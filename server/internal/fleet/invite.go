package fleet

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/contact"
	"vaiven/internal/db"
	"vaiven/internal/idempotency"
)

// InviteDriver invites a phone. If an account has verified that phone, it is notified; the
// response is the same either way.
func (s *Service) InviteDriver(ctx context.Context, ownerID, fleetID uuid.UUID, input api.FleetInviteInput) (api.FleetInvite, error) {
	fleet, err := s.GetFleet(ctx, ownerID, fleetID)
	if err != nil {
		return api.FleetInvite{}, err
	}
	phone, err := contact.NormalizePhone(input.Phone, s.Config.PhoneRegion)
	if err != nil {
		return api.FleetInvite{}, err
	}

	return idempotency.CommitResult(ctx, s.Store, func(tx *db.Tx) (api.FleetInvite, error) {
		inviteID, err := tx.CreateFleetInvite(ctx, db.CreateFleetInviteParams{FleetID: fleetID, Phone: phone, CreatedAt: s.Clock.Now()})
		if err != nil {
			return api.FleetInvite{}, db.ReplaceNoRows(err, ErrDuplicateInvite)
		}
		if err := s.notifyInvitee(ctx, tx, fleet, inviteID, phone); err != nil {
			return api.FleetInvite{}, err
		}
		row, err := tx.GetFleetDriver(ctx, db.GetFleetDriverParams{ID: inviteID, FleetID: fleetID})
		return s.toAPIDriver(row), err
	})
}

func (s *Service) notifyInvitee(ctx context.Context, tx *db.Tx, fleet api.Fleet, inviteID uuid.UUID, phone string) error {
	invitee, err := tx.GetProfileByIdentifier(ctx, phone)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find profile of invite %s: %w", inviteID, err)
	}
	invitation := buildDriverNotification(fleet, invitee.ID, "fleet_invited")
	invitation.Category, invitation.InviteID = api.NotificationCategoryInvite, &inviteID
	return s.Notifications.Notify(ctx, tx, invitation)
}

// RemoveDriver ends a membership or withdraws an invite. An active job continues.
func (s *Service) RemoveDriver(ctx context.Context, ownerID, fleetID, inviteID uuid.UUID) error {
	fleet, err := s.GetFleet(ctx, ownerID, fleetID)
	if err != nil {
		return err
	}
	return s.Store.WithTx(ctx, func(tx *db.Tx) error {
		invite, err := tx.DeleteFleetInvite(ctx, db.DeleteFleetInviteParams{ID: inviteID, FleetID: fleetID})
		if err != nil {
			return db.ReplaceNoRows(err, apperror.ErrNotFound)
		}
		if err := s.notifyMemberAndStopOffers(ctx, tx, fleet, invite, "fleet_removed"); err != nil {
			return err
		}
		return idempotency.StoreResult(ctx, tx, nil)
	})
}
