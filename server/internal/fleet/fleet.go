package fleet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/idempotency"
	"vaiven/internal/notification"
	"vaiven/internal/text"
)

// CreateFleet registers a fleet, which gives ownerID the fleet role.
func (s *Service) CreateFleet(ctx context.Context, ownerID uuid.UUID, input api.FleetInput) (api.Fleet, error) {
	if err := text.NormalizeRequired("name", &input.Name); err != nil {
		return api.Fleet{}, err
	}
	return idempotency.CommitResult(ctx, s.Store, func(tx *db.Tx) (api.Fleet, error) {
		created, err := tx.CreateFleet(ctx, db.CreateFleetParams{OwnerID: ownerID, Name: input.Name, CreatedAt: s.Clock.Now()})
		if db.IsConstraintViolation(err, "fleets_one_per_owner") {
			return api.Fleet{}, ErrFleetExists
		}
		return toAPIFleet(created), err
	})
}

// GetFleet returns the fleet.
func (s *Service) GetFleet(ctx context.Context, ownerID, fleetID uuid.UUID) (api.Fleet, error) {
	row, err := s.Store.GetOwnedFleet(ctx, db.GetOwnedFleetParams{ID: fleetID, OwnerID: ownerID})
	return toAPIFleet(row), db.ReplaceNoRows(err, apperror.ErrNotFound)
}

// RenameFleet changes the fleet's name.
func (s *Service) RenameFleet(ctx context.Context, ownerID, fleetID uuid.UUID, input api.FleetInput) (api.Fleet, error) {
	if err := text.NormalizeRequired("name", &input.Name); err != nil {
		return api.Fleet{}, err
	}
	row, err := s.Store.RenameFleet(ctx, db.RenameFleetParams{ID: fleetID, OwnerID: ownerID, Name: input.Name})
	return toAPIFleet(row), db.ReplaceNoRows(err, apperror.ErrNotFound)
}

// ReleaseMembers ends every membership of the fleet that ownerID owns, before the owner's deletion.
func (s *Service) ReleaseMembers(ctx context.Context, tx *db.Tx, ownerID uuid.UUID) error {
	driverIDs, err := tx.DeleteOwnedFleetMembers(ctx, ownerID)
	if err != nil {
		return fmt.Errorf("delete fleet members of owner %s: %w", ownerID, err)
	}
	s.stopOffersAfterCommit(tx, driverIDs...)
	for _, driverID := range driverIDs {
		message := notification.Notification{ProfileID: driverID, Category: api.NotificationCategoryFleet, Kind: "fleet_closed"}
		if err := s.Notifications.Notify(ctx, tx, message); err != nil {
			return err
		}
	}
	return nil
}

func toAPIFleet(row db.Fleet) api.Fleet {
	return api.Fleet{ID: row.ID, OwnerID: row.OwnerID, Name: row.Name, CreatedAt: row.CreatedAt}
}
