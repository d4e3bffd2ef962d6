package fleet

import (
	"context"
	"fmt"
	"strconv"

	"vaiven/api"
	"vaiven/internal/calendar"
	"vaiven/internal/db"
	"vaiven/internal/i18n"
	"vaiven/internal/notification"
	"vaiven/internal/vehicle"
)

// SendDocumentReminders notifies operators once when a vehicle's document is within 30 days of
// its expiry, and once more within one day. A renewed document starts over.
func (s *Service) SendDocumentReminders(ctx context.Context) error {
	localTime := s.getLocalTime()
	return s.Store.WithTx(ctx, func(tx *db.Tx) error {
		rows, err := tx.RecordDueDocumentReminders(ctx, db.RecordDueDocumentRemindersParams{
			Today:           calendar.GetDate(localTime, s.Config.TimeZone),
			ExpiringThrough: s.getLastExpiringDate(),
		})
		if err != nil {
			return fmt.Errorf("record due document reminders: %w", err)
		}
		for _, row := range rows {
			dayCount := vehicle.CountRemainingDays(*row.DocExpiry, localTime)
			err := s.Notifications.Notify(ctx, tx, notification.Notification{
				ProfileID: row.OwnerID,
				Category:  api.NotificationCategoryVehicle,
				Kind:      getReminderKind(dayCount),
				Params:    i18n.Params{"plate": row.Plate, "dayCount": strconv.Itoa(dayCount)},
				VehicleID: &row.ID,
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
}

func getReminderKind(remainingDayCount int) string {
	switch remainingDayCount {
	case 0:
		return "document_expires_today"
	case 1:
		return "document_expires_tomorrow"
	default:
		return "document_expires_soon"
	}
}
