package vehicle_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/vehicle"
)

func TestNormalizeInput_TrimsText(t *testing.T) {
	input, err := vehicle.NormalizeInput(api.VehicleInput{Plate: " SBA 1234 ", Make: " Fiat", Model: "Uno\n"})

	require.NoError(t, err)
	assert.Equal(t, api.VehicleInput{Plate: "SBA 1234", Make: "Fiat", Model: "Uno"}, input)
}

func TestNormalizeFields_AcceptsPlatesOfTwoToTwelveCharacters(t *testing.T) {
	for _, plate := range []string{"A1", "ABCDEF123456", "ЖЖЖЖЖЖ123456"} {
		assert.NoError(t, vehicle.NormalizeFields(&plate, nil, nil), plate)
	}
}

func TestNormalizeFields_RejectsOtherPlates(t *testing.T) {
	for _, plate := range []string{" A ", "ABCDEF1234567", "- -"} {
		assert.ErrorIs(t, vehicle.NormalizeFields(&plate, nil, nil), vehicle.ErrInvalidPlate, plate)
	}
}

func TestToAPI_DerivesDocumentStatusFromLocalDate(t *testing.T) {
	zone := time.FixedZone("UTC-3", -3*60*60)
	row := db.Vehicle{DocExpiry: new(time.Date(2030, time.March, 31, 0, 0, 0, 0, time.UTC))}
	expectedStatuses := map[time.Time]api.DocumentStatus{
		time.Date(2030, time.February, 28, 23, 59, 0, 0, zone): api.DocumentStatusValid,
		time.Date(2030, time.March, 1, 0, 0, 0, 0, zone):       api.DocumentStatusExpiring,
		time.Date(2030, time.March, 31, 23, 59, 0, 0, zone):    api.DocumentStatusExpiring,
		time.Date(2030, time.April, 1, 0, 0, 0, 0, zone):       api.DocumentStatusExpired,
	}
	for localTime, expectedStatus := range expectedStatuses {
		assert.Equal(t, expectedStatus, vehicle.ToAPI(row, localTime).DocStatus, localTime)
	}
}

func TestCountRemainingDays_ExceedsRangeOfDuration(t *testing.T) {
	today := time.Date(2030, time.June, 3, 0, 0, 0, 0, time.UTC)

	assert.Equal(t, 200_000, vehicle.CountRemainingDays(today.AddDate(0, 0, 200_000), today))
}
