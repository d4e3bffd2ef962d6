package fleet

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
	"vaiven/internal/notification"
)

// buildDriverNotification returns a notification from fleet to a driver.
func buildDriverNotification(fleet api.Fleet, driverID uuid.UUID, kind string) notification.Notification {
	return notification.Notification{
		ProfileID:       driverID,
		Category:        api.NotificationCategoryFleet,
		Kind:            kind,
		Params:          i18n.Params{"fleetName": fleet.Name},
		SourceProfileID: &fleet.OwnerID,
	}
}

// notifyOperator tells the fleet's owner about an action of the driver of membership.
func (s *Service) notifyOperator(ctx context.Context, tx *db.Tx, membership db.FleetInvite, driverName, kind string) error {
	fleet, err := tx.GetFleet(ctx, membership.FleetID)
	if err != nil {
		return fmt.Errorf("get fleet %s: %w", membership.FleetID, err)
	}
	message := notification.Notification{
		ProfileID: fleet.OwnerID,
		Category:  api.NotificationCategoryFleet,
		Kind:      kind,
		// A driver who joins at the first sign-in has no name yet.
		Params:          i18n.Params{"driverName": cmp.Or(driverName, membership.Phone)},
		SourceProfileID: membership.DriverProfileID,
	}
	// Leaving deletes the membership, so only a joining has a record to link to.
	if kind == "driver_joined" {
		message.InviteID = &membership.ID
	}
	return s.Notifications.Notify(ctx, tx, message)
}
