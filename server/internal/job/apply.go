package job

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/idempotency"
)

// committedError is a rejection that commitAndView returns after it has committed the transaction.
type committedError struct{ error }

// updateJob locks the job and calls update with profileID as the party that has one of actorRoles.
// It returns that party's view of the result.
func (s *Service) updateJob(
	ctx context.Context, profileID, jobID uuid.UUID, actorRoles roles,
	update func(tx *db.Tx, job *record, actor Viewer) error,
) (api.Job, error) {
	return s.commitAndView(ctx, jobID, func(tx *db.Tx) (Viewer, error) {
		job, err := lockJob(ctx, tx, jobID)
		if err != nil {
			return Viewer{}, err
		}
		actor, err := job.findParty(profileID, actorRoles)
		if err != nil {
			return Viewer{}, err
		}
		return actor, update(tx, job, actor)
	})
}

// commitAndView calls run in a transaction and returns the job as the transaction left it.
func (s *Service) commitAndView(ctx context.Context, jobID uuid.UUID, run func(tx *db.Tx) (Viewer, error)) (api.Job, error) {
	var view api.Job
	var rejection error
	err := s.Store.WithTx(ctx, func(tx *db.Tx) error {
		viewer, err := run(tx)
		if committed, isCommitted := errors.AsType[committedError](err); isCommitted {
			rejection = committed.error
			return nil
		}
		if err != nil {
			return err
		}
		if view, err = s.loadView(ctx, tx.Queries, viewer, jobID); err != nil {
			return err
		}
		return idempotency.StoreResult(ctx, tx, view)
	})
	if err := cmp.Or(err, rejection); err != nil {
		return api.Job{}, err
	}
	s.addETAs(ctx, view)
	return view, nil
}

// applyTransition moves the locked job along the transition table. It saves the fields that the caller
// has changed, records the event, notifies the other parties and schedules the next deadline.
func (s *Service) applyTransition(ctx context.Context, tx *db.Tx, job *record, actor Viewer, action api.JobAction) error {
	transition, err := findTransition(job.Status, actor.Role, action)
	if err != nil {
		return err
	}
	driverID, partyIDs := job.DriverID, job.listPartyIDs()
	job.setStatus(transition, s.Clock.Now())
	if err := saveJob(ctx, tx, job); err != nil {
		return err
	}
	if driverID != nil && !slices.Contains(assignedStatuses, job.Status) {
		if err := s.releaseDriver(ctx, tx, *driverID); err != nil {
			return err
		}
	}
	if job.Status == api.JobStatusCancelled {
		if _, err := s.endPendingOffer(ctx, tx, job.ID, offerExpired); err != nil {
			return err
		}
	}
	s.publishJobUpdate(tx, job, partyIDs)
	return s.recordStatus(ctx, tx, job, actor, transition.notificationKind)
}

// setStatus sets the fields that follow from transition.
func (job *record) setStatus(transition transition, now time.Time) {
	isAcceptedOrder := job.Type == api.JobTypeFood && job.Status != api.JobStatusPlaced
	job.Status = transition.to
	job.UpdatedAt = now
	job.DeadlineAt = calculateDeadline(job.Status, now)
	switch job.Status {
	case api.JobStatusRequested:
		job.OfferCount = 0
		job.setAssignment(nil, nil, db.Vehicle{})
	case api.JobStatusCompleted:
		job.CompletedAt = &now
	case api.JobStatusCancelled:
		job.CancelCause, job.CancelReason = &transition.cancelCause, job.transitionReason
		job.RestaurantAlert = isAcceptedOrder
	case api.JobStatusNoDriver:
		job.RestaurantAlert = isAcceptedOrder
	}
}

// recordStatus writes the event, the notifications and the scheduled work of the job's new status.
func (s *Service) recordStatus(ctx context.Context, tx *db.Tx, job *record, actor Viewer, notificationKind string) error {
	event := db.InsertJobEventParams{JobID: job.ID, Status: job.Status, At: job.UpdatedAt, Reason: job.transitionReason}
	if actor.ProfileID != uuid.Nil {
		event.ActorID = &actor.ProfileID
	}
	if err := tx.InsertJobEvent(ctx, event); err != nil {
		return fmt.Errorf("insert %s event of job %s: %w", job.Status, job.ID, err)
	}
	if err := s.notifyParties(ctx, tx, job, actor, notificationKind); err != nil {
		return err
	}
	return s.scheduleDeadline(ctx, tx, job)
}

func saveJob(ctx context.Context, tx *db.Tx, job *record) error {
	err := tx.UpdateJob(ctx, db.UpdateJobParams{
		ID:              job.ID,
		Status:          job.Status,
		DriverID:        job.DriverID,
		FleetID:         job.FleetID,
		VehicleID:       job.VehicleID,
		VehiclePlate:    job.VehiclePlate,
		VehicleMake:     job.VehicleMake,
		VehicleModel:    job.VehicleModel,
		VehicleClass:    job.VehicleClass,
		PickupPhotoURL:  job.PickupPhotoURL,
		FareFinal:       job.FareFinal,
		FinalDistanceM:  job.FinalDistanceM,
		CancellationFee: job.CancellationFee,
		CancelCause:     job.CancelCause,
		CancelReason:    job.CancelReason,
		RestaurantAlert: job.RestaurantAlert,
		OfferCount:      job.OfferCount,
		DeadlineAt:      job.DeadlineAt,
		UpdatedAt:       job.UpdatedAt,
		CompletedAt:     job.CompletedAt,
	})
	if err != nil {
		return fmt.Errorf("update job %s: %w", job.ID, err)
	}
	return nil
}
