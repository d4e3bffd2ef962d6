package job

import (
	"context"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/db"
)

// MarkArrived records that the driver of a ride is at the pickup.
func (s *Service) MarkArrived(ctx context.Context, driverID, jobID uuid.UUID) (api.Job, error) {
	return s.updateJob(ctx, driverID, jobID, driverRoles, func(tx *db.Tx, job *record, actor Viewer) error {
		return s.applyTransition(ctx, tx, job, actor, api.JobActionArrive)
	})
}

// StartRide records that the customer is in the vehicle.
func (s *Service) StartRide(ctx context.Context, driverID, jobID uuid.UUID) (api.Job, error) {
	return s.updateJob(ctx, driverID, jobID, driverRoles, func(tx *db.Tx, job *record, actor Viewer) error {
		return s.applyTransition(ctx, tx, job, actor, api.JobActionStart)
	})
}

// PickUpDelivery records that the partner has the parcel or the order, with an optional photo.
func (s *Service) PickUpDelivery(ctx context.Context, partnerID, jobID uuid.UUID, request api.PickupRequest) (api.Job, error) {
	return s.updateJob(ctx, partnerID, jobID, driverRoles, func(tx *db.Tx, job *record, actor Viewer) error {
		if request.PickupPhotoURL != nil {
			if err := s.Media.ClaimUpload(ctx, tx, partnerID, *request.PickupPhotoURL); err != nil {
				return err
			}
		}
		job.PickupPhotoURL = request.PickupPhotoURL
		return s.applyTransition(ctx, tx, job, actor, api.JobActionPickUp)
	})
}
