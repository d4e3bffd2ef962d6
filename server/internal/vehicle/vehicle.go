// Package vehicle holds the rules that fleet vehicles and drivers' own vehicles share.
package vehicle

import (
	"cmp"
	"regexp"
	"time"
	"unicode/utf8"

	"github.com/oapi-codegen/runtime/types"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/calendar"
	"vaiven/internal/db"
	"vaiven/internal/text"
)

const (
	// ExpiringDayCount is how many days before its expiry a document counts as expiring.
	ExpiringDayCount = 30

	maxPlateLength = 12
	secondsPerDay  = 24 * 60 * 60
)

// Errors of vehicles.
var (
	ErrInvalidPlate    = apperror.New(apperror.Invalid, "invalid_plate").WithField("plate")
	ErrDocumentExpired = apperror.New(apperror.Conflict, "document_expired")
)

// platePattern requires two letters or digits, because plates are compared without separators.
var platePattern = regexp.MustCompile(`^.*[\pL\pN].*[\pL\pN].*$`)

// NormalizeInput returns input with its text fields normalized and validated.
func NormalizeInput(input api.VehicleInput) (api.VehicleInput, error) {
	err := NormalizeFields(&input.Plate, &input.Make, &input.Model)
	return input, err
}

// NormalizeFields normalizes and validates the fields that are not nil.
func NormalizeFields(plate, vehicleMake, model *string) error {
	if plate != nil {
		*plate = text.NormalizeLine(*plate)
		if !platePattern.MatchString(*plate) || utf8.RuneCountInString(*plate) > maxPlateLength {
			return ErrInvalidPlate
		}
	}
	return cmp.Or(text.NormalizeRequired("make", vehicleMake), text.NormalizeRequired("model", model))
}

// ToColumnDate converts an optional docExpiry to the type of its column.
func ToColumnDate(docExpiry *types.Date) *time.Time {
	if docExpiry == nil {
		return nil
	}
	return &docExpiry.Time
}

// ToAPI converts row, with the state of its document at localTime, a time in the host's zone.
func ToAPI(row db.Vehicle, localTime time.Time) api.Vehicle {
	vehicle := api.Vehicle{
		ID:        row.ID,
		FleetID:   row.FleetID,
		OwnerID:   row.OwnerID,
		Plate:     row.Plate,
		Make:      row.Make,
		Model:     row.Model,
		Seats:     row.Seats,
		RideClass: api.RideClass(row.RideClass),
		DocStatus: api.DocumentStatusNone,
		Active:    true,
	}
	if row.DocExpiry != nil {
		remainingDayCount := CountRemainingDays(*row.DocExpiry, localTime)
		vehicle.DocExpiry = &types.Date{Time: *row.DocExpiry}
		vehicle.DocExpiresInDays = &remainingDayCount
		vehicle.DocStatus = getDocumentStatus(remainingDayCount)
		vehicle.Active = vehicle.DocStatus != api.DocumentStatusExpired
	}
	return vehicle
}

// CountRemainingDays returns 0 on the last valid day, and a negative number afterwards.
func CountRemainingDays(docExpiry, localTime time.Time) int {
	today := calendar.GetDate(localTime, localTime.Location())
	// A time.Duration ends at 292 years, and people enter the year 9999 for "never".
	return int((docExpiry.Unix() - today.Unix()) / secondsPerDay)
}

func getDocumentStatus(remainingDayCount int) api.DocumentStatus {
	switch {
	case remainingDayCount < 0:
		return api.DocumentStatusExpired
	case remainingDayCount <= ExpiringDayCount:
		return api.DocumentStatusExpiring
	default:
		return api.DocumentStatusValid
	}
}
