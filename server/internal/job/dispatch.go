package job

import (
	"context"
	"errors"
	"fmt"
	"time"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/matching"
)

const (
	offerTimeout  = 20 * time.Second
	maxOfferCount = 5
	// A job whose only candidates hold other offers is retried until maxDispatchWait after it became requested.
	dispatchRetryInterval = time.Second
	maxDispatchWait       = 100 * time.Second
)

// errCandidateUnavailable rolls a dispatch back for a retry. Locking a second driver in the same
// transaction could deadlock with another dispatch.
var errCandidateUnavailable = errors.New("candidate became ineligible before the driver lock")

// dispatchJob expires the pending offer of a locked, overdue job and offers it to the next driver.
func (s *Service) dispatchJob(ctx context.Context, tx *db.Tx, job *record) error {
	if _, err := s.endPendingOffer(ctx, tx, job.ID, offerExpired); err != nil {
		return err
	}
	if job.OfferCount >= maxOfferCount {
		return s.endDispatch(ctx, tx, job)
	}
	search := matching.Search{
		ServiceClass: getServiceClass(job.RideClass),
		Pickup:       geo.Point{Lat: job.PickupLat, Lng: job.PickupLng},
		CustomerID:   *job.CustomerID,
		JobID:        job.ID,
		Now:          s.Clock.Now().In(s.Config.TimeZone),
	}
	candidates, err := matching.FindNearestDrivers(ctx, tx, search, 1)
	if err != nil {
		return err
	}
	if len(candidates) == 0 {
		return s.postponeOrEndDispatch(ctx, tx, job, search)
	}
	isEligible, err := matching.LockCandidate(ctx, tx, search, candidates[0])
	if err != nil {
		return err
	}
	if !isEligible {
		return errCandidateUnavailable
	}
	return s.createOffer(ctx, tx, job, candidates[0])
}

func (s *Service) createOffer(ctx context.Context, tx *db.Tx, job *record, candidate matching.Candidate) error {
	offer, err := tx.InsertOffer(ctx, db.InsertOfferParams{
		JobID:     job.ID,
		DriverID:  candidate.DriverID,
		ExpiresAt: s.Clock.Now().Add(offerTimeout),
	})
	if err != nil {
		return fmt.Errorf("offer job %s to driver %s: %w", job.ID, candidate.DriverID, err)
	}
	reference := api.OfferReference{ID: offer.ID, JobID: job.ID, ExpiresInMs: int(offerTimeout.Milliseconds())}
	s.Publisher.PublishAfterCommit(tx, "offer:new", reference, offer.DriverID)
	job.OfferCount++
	return s.moveDeadline(ctx, tx, job, offer.ExpiresAt)
}

// postponeOrEndDispatch waits for drivers who hold other pending offers, if there are any.
func (s *Service) postponeOrEndDispatch(ctx context.Context, tx *db.Tx, job *record, search matching.Search) error {
	search.IncludeOffered = true
	candidates, err := matching.FindNearestDrivers(ctx, tx, search, 1)
	if err != nil {
		return err
	}
	if len(candidates) == 0 || search.Now.Sub(job.UpdatedAt) >= maxDispatchWait {
		return s.endDispatch(ctx, tx, job)
	}
	return s.moveDeadline(ctx, tx, job, search.Now.Add(dispatchRetryInterval))
}

func (s *Service) endDispatch(ctx context.Context, tx *db.Tx, job *record) error {
	tx.AfterCommit(func(context.Context) { s.Metrics.ObserveNoDriver() })
	return s.applyTransition(ctx, tx, job, Viewer{Role: roleServer}, actionEndDispatch)
}
