package driver

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/job"
	"vaiven/internal/matching"
	"vaiven/internal/vehicle"
)

var restrictionErrors = map[api.DriverRestriction]error{
	api.DriverRestrictionSuspendedByHost:  apperror.ErrAccountSuspended,
	api.DriverRestrictionSuspendedByFleet: ErrSuspendedByFleet,
	api.DriverRestrictionNoVehicle:        ErrNoVehicle,
	api.DriverRestrictionDocumentExpired:  vehicle.ErrDocumentExpired,
}

// SetOnline sets the driver online, with sessionID as the reporting device, or offline. Going offline
// declines a pending offer and is rejected during an active job.
func (s *Service) SetOnline(ctx context.Context, profileID, sessionID uuid.UUID, update api.OnlineUpdate) (api.DriverProfile, error) {
	err := s.Store.WithTx(ctx, func(tx *db.Tx) error {
		state, err := s.Jobs.LockDriver(ctx, tx, profileID)
		switch {
		case err != nil:
			return db.ReplaceNoRows(err, ErrRoleRequired)
		case update.Online:
			return s.goOnline(ctx, tx, state, sessionID, update)
		case state.ActiveJobID != nil:
			return job.ErrActiveJobExists
		default:
			return s.goOffline(ctx, tx, profileID)
		}
	})
	if err != nil {
		return api.DriverProfile{}, err
	}
	return s.GetProfile(ctx, profileID, sessionID)
}

// StopOffers sets each idle driver offline and declines the pending offer. A driver on a job is
// evaluated again when it ends. Call it after committing a change of suspension, fleet or vehicle.
func (s *Service) StopOffers(ctx context.Context, profileIDs ...uuid.UUID) error {
	var joinedErr error
	for _, profileID := range profileIDs {
		joinedErr = errors.Join(joinedErr, s.Store.WithTx(ctx, func(tx *db.Tx) error {
			state, err := s.Jobs.LockDriver(ctx, tx, profileID)
			if err != nil {
				return db.ReplaceNoRows(err, nil)
			}
			return s.setOfflineIfIdle(ctx, tx, state)
		}))
	}
	return joinedErr
}

// EndSession sets the driver offline if sessionID is the reporting device. An active job continues.
func (s *Service) EndSession(ctx context.Context, profileID, sessionID uuid.UUID) error {
	return s.Store.WithTx(ctx, func(tx *db.Tx) error {
		state, err := s.Jobs.LockDriver(ctx, tx, profileID)
		if err != nil || !isReportingSession(state, sessionID) {
			return db.ReplaceNoRows(err, nil)
		}
		if err := tx.ClearPositionSession(ctx, profileID); err != nil {
			return fmt.Errorf("clear reporting session of driver %s: %w", profileID, err)
		}
		return s.goOffline(ctx, tx, profileID)
	})
}

func (s *Service) goOnline(ctx context.Context, tx *db.Tx, state db.GetDriverStateRow, sessionID uuid.UUID, update api.OnlineUpdate) error {
	point, err := parseOnlineUpdate(update)
	if err != nil {
		return err
	}
	// During a job, going online only moves tracking to this device, whatever restrictions apply.
	profileID, kind := state.DriverProfile.ProfileID, state.DriverProfile.Kind
	if state.ActiveJobID == nil {
		kind = *update.Kind
		if err := s.checkRestrictions(ctx, tx, state, kind); err != nil {
			return err
		}
	}
	if kind != state.DriverProfile.Kind {
		s.declineOfferAfterCommit(tx, profileID)
	}
	now := s.Clock.Now()
	if err := tx.SetDriverOnline(ctx, db.SetDriverOnlineParams{ProfileID: profileID, Kind: kind, Now: now}); err != nil {
		return fmt.Errorf("set driver %s online: %w", profileID, err)
	}
	s.Publisher.PublishAfterCommit(tx, "driver:update", api.DriverUpdate{Online: true}, profileID)
	return tx.UpsertDriverPosition(ctx, db.UpsertDriverPositionParams{
		DriverID: profileID, SessionID: &sessionID, Cell: matching.CalculateCell(point), Lat: point.Lat, Lng: point.Lng, ReportedAt: now,
	})
}

// parseOnlineUpdate checks the fields that going online requires, and returns the position.
func parseOnlineUpdate(update api.OnlineUpdate) (geo.Point, error) {
	switch {
	case update.Kind == nil:
		return geo.Point{}, apperror.NewFieldError("kind")
	case update.Lat == nil:
		return geo.Point{}, apperror.NewFieldError("lat")
	case update.Lng == nil:
		return geo.Point{}, apperror.NewFieldError("lng")
	}
	point := geo.Point{Lat: *update.Lat, Lng: *update.Lng}
	return point, point.Validate()
}

func (s *Service) checkRestrictions(ctx context.Context, tx *db.Tx, state db.GetDriverStateRow, kind api.DriverKind) error {
	if !slices.Contains(state.DriverProfile.Kinds, string(kind)) {
		return ErrRoleRequired
	}
	profile, err := s.loadProfile(ctx, tx.Queries, state)
	if err != nil {
		return err
	}
	if restriction := findRestriction(state, profile.Vehicle, kind == api.DriverKindDriver); restriction != nil {
		return restrictionErrors[*restriction]
	}
	return nil
}

func (s *Service) setOfflineIfIdle(ctx context.Context, tx *db.Tx, state db.GetDriverStateRow) error {
	driver := state.DriverProfile
	if state.ActiveJobID != nil {
		s.Publisher.PublishAfterCommit(tx, "driver:update", api.DriverUpdate{Online: driver.Online}, driver.ProfileID)
		return nil
	}
	return s.goOffline(ctx, tx, driver.ProfileID)
}

func (s *Service) goOffline(ctx context.Context, tx *db.Tx, profileID uuid.UUID) error {
	s.declineOfferAfterCommit(tx, profileID)
	return s.Jobs.SetDriverOffline(ctx, tx, profileID)
}

// declineOfferAfterCommit only logs a failure, because the offer then expires.
func (s *Service) declineOfferAfterCommit(tx *db.Tx, profileID uuid.UUID) {
	tx.AfterCommit(func(ctx context.Context) {
		if err := s.Jobs.DeclinePendingOffer(ctx, profileID); err != nil {
			s.Logger.ErrorContext(ctx, "decline pending offer", "driver_id", profileID, "error", err)
		}
	})
}
