package job

import (
	"context"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
	"vaiven/internal/notification"
)

// notifyParties notifies every party except actor. The parameters hold no name or address, so the
// notifications can outlive the other parties' accounts.
func (s *Service) notifyParties(ctx context.Context, tx *db.Tx, job *record, actor Viewer, kind string) error {
	for _, party := range job.listParties() {
		if party == actor {
			continue
		}
		message := notification.Notification{
			ProfileID: party.ProfileID,
			Category:  api.NotificationCategoryJob,
			Kind:      kind,
			Params:    i18n.Params{"reference": job.Reference, "plate": job.VehiclePlate},
			JobID:     &job.ID,
		}
		if job.FareFinal != nil {
			message.Amounts = map[string]int64{"fare": *job.FareFinal}
		}
		if party.Role == api.RoleRestaurant {
			message.Category = api.NotificationCategoryOrder
			if job.Status == api.JobStatusNoDriver {
				message.Kind = "order_no_courier"
			}
		}
		if err := s.Notifications.Notify(ctx, tx, message); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) publishJobUpdate(tx *db.Tx, job *record, profileIDs []uuid.UUID) {
	s.Publisher.PublishAfterCommit(tx, "job:update", api.JobUpdate{JobID: job.ID, Status: job.Status}, profileIDs...)
}
