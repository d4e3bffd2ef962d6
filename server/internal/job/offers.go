package job

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/clock"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/idempotency"
)

// The results that end a pending offer.
const (
	offerAccepted = "accepted"
	offerDeclined = "declined"
	offerExpired  = "expired"
)

// ListOffers returns the driver's pending offer, if there is one.
func (s *Service) ListOffers(ctx context.Context, driverID uuid.UUID) (api.OfferList, error) {
	rows, err := s.Store.ListPendingOffers(ctx, db.ListPendingOffersParams{DriverID: driverID, Now: s.Clock.Now()})
	if err != nil {
		return api.OfferList{}, fmt.Errorf("list offers of driver %s: %w", driverID, err)
	}
	routingCtx, cancel := context.WithTimeout(ctx, etaTimeout)
	defer cancel()
	offers := make([]api.Offer, len(rows))
	for index, row := range rows {
		pickup := geo.Point{Lat: row.Job.PickupLat, Lng: row.Job.PickupLng}
		routeToPickup := s.estimateRoute(routingCtx, geo.Point{Lat: row.Lat, Lng: row.Lng}, pickup)
		offers[index] = buildOffer(row, routeToPickup, s.Clock.Now())
	}
	return api.OfferList{Items: offers}, nil
}

func buildOffer(row db.ListPendingOffersRow, routeToPickup geo.Route, now time.Time) api.Offer {
	job := row.Job
	return api.Offer{
		ID:              row.ID,
		JobID:           job.ID,
		ExpiresInMs:     clock.CountMilliseconds(now, row.ExpiresAt),
		TimeoutMs:       int(offerTimeout.Milliseconds()),
		Type:            job.Type,
		RideClass:       job.RideClass,
		ItemType:        (*api.ItemType)(row.ItemType),
		Size:            (*api.ParcelSize)(row.Size),
		PickupText:      job.PickupText,
		PickupLat:       job.PickupLat,
		PickupLng:       job.PickupLng,
		DropText:        job.DropText,
		DropLat:         job.DropLat,
		DropLng:         job.DropLng,
		PickupDistanceM: routeToPickup.DistanceM,
		PickupEtaS:      routeToPickup.DurationS,
		DistanceM:       job.DistanceM,
		DurationS:       job.DurationS,
		FareEstimate:    job.FareEstimate,
		AmountToPay:     row.Subtotal,
		AmountToCollect: row.Subtotal + job.FareEstimate,
		CustomerRating:  SummarizeRatings(row.RatingSum, row.RatingCount),
	}
}

// AcceptOffer assigns the job to driverID. It returns ErrOfferExpired once the offer has ended or expired.
func (s *Service) AcceptOffer(ctx context.Context, driverID, offerID uuid.UUID) (api.Job, error) {
	offer, err := s.getOffer(ctx, driverID, offerID)
	if err != nil {
		return api.Job{}, err
	}
	return s.commitAndView(ctx, offer.JobID, func(tx *db.Tx) (Viewer, error) {
		if _, err := tx.ShareLockProfile(ctx, driverID); err != nil {
			return Viewer{}, fmt.Errorf("lock profile %s: %w", driverID, db.ReplaceNoRows(err, apperror.ErrUnauthenticated))
		}
		job, err := s.resolveOffer(ctx, tx, offer, offerAccepted)
		if err != nil {
			return Viewer{}, err
		}
		if err := s.assignDriver(ctx, tx, job, driverID); err != nil {
			return Viewer{}, err
		}
		timeToMatch := s.Clock.Now().Sub(job.UpdatedAt)
		tx.AfterCommit(func(context.Context) { s.Metrics.ObserveMatch(timeToMatch) })
		actor := Viewer{ProfileID: driverID, Role: getDriverRole(job.Job)}
		return actor, s.applyTransition(ctx, tx, job, actor, actionAcceptOffer)
	})
}

// DeclineOffer ends the offer and offers its job to the next driver.
func (s *Service) DeclineOffer(ctx context.Context, driverID, offerID uuid.UUID) error {
	offer, err := s.getOffer(ctx, driverID, offerID)
	if err != nil {
		return err
	}
	return s.Store.WithTx(ctx, func(tx *db.Tx) error {
		if err := s.declineAndRedispatch(ctx, tx, offer); err != nil {
			return err
		}
		return idempotency.StoreResult(ctx, tx, nil)
	})
}

// DeclinePendingOffer declines the driver's pending offer, if there is one. Call it after the commit
// that made the driver ineligible: it locks the job, which precedes the driver in the lock order.
func (s *Service) DeclinePendingOffer(ctx context.Context, driverID uuid.UUID) error {
	offer, err := s.Store.GetPendingOffer(ctx, driverID)
	if err != nil {
		return db.ReplaceNoRows(err, nil)
	}
	err = s.Store.WithTx(ctx, func(tx *db.Tx) error { return s.declineAndRedispatch(ctx, tx, offer) })
	if errors.Is(err, ErrOfferExpired) {
		return nil
	}
	return err
}

func (s *Service) declineAndRedispatch(ctx context.Context, tx *db.Tx, offer db.Offer) error {
	job, err := s.resolveOffer(ctx, tx, offer, offerDeclined)
	if err != nil {
		return err
	}
	return s.moveDeadline(ctx, tx, job, s.Clock.Now())
}

func (s *Service) getOffer(ctx context.Context, driverID, offerID uuid.UUID) (db.Offer, error) {
	offer, err := s.Store.GetDriverOffer(ctx, db.GetDriverOfferParams{ID: offerID, DriverID: driverID})
	return offer, db.ReplaceNoRows(err, apperror.ErrNotFound)
}

// resolveOffer locks the offer's job and ends the offer with result, or returns ErrOfferExpired.
func (s *Service) resolveOffer(ctx context.Context, tx *db.Tx, offer db.Offer, result string) (*record, error) {
	job, err := lockJob(ctx, tx, offer.JobID)
	if err != nil {
		return nil, err
	}
	endedOfferID, err := s.endPendingOffer(ctx, tx, job.ID, result)
	if err != nil {
		return nil, err
	}
	if endedOfferID != offer.ID || !offer.ExpiresAt.After(s.Clock.Now()) {
		return nil, ErrOfferExpired
	}
	return job, nil
}

// endPendingOffer ends the pending offer of a locked job and returns its id, or uuid.Nil if there is none.
func (s *Service) endPendingOffer(ctx context.Context, tx *db.Tx, jobID uuid.UUID, result string) (uuid.UUID, error) {
	offer, err := tx.EndPendingOffer(ctx, db.EndPendingOfferParams{JobID: jobID, Result: result})
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, nil
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("end pending offer of job %s: %w", jobID, err)
	}
	if result != offerAccepted {
		s.Publisher.PublishAfterCommit(tx, "offer:expired", api.OfferReference{ID: offer.ID, JobID: jobID}, offer.DriverID)
	}
	return offer.ID, nil
}
