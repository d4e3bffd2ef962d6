package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestAcceptance11_SuspendedDriverStaysOfflineWithExplanation(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego Silva", "STX 1234")
	operator.setDriverStatus(member.inviteID, api.InviteStatusSuspended)

	apiError := requireError(t, member.goOnline(api.DriverKindDriver, pickupPoint), http.StatusForbidden, "suspended_by_fleet")

	assert.Contains(t, apiError.Message, "Your fleet has suspended you")
	profile := member.getDriverProfile()
	assert.False(t, profile.Online)
	assert.Equal(t, new(api.DriverRestrictionSuspendedByFleet), profile.Restriction)
}

func TestSuspension_KeepsTrackingUntilJobEnds(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego Silva", "STX 1234")
	ride := member.acceptRide()
	operator.setDriverStatus(member.inviteID, api.InviteStatusSuspended)

	member.reportPosition(offsetFromPickup(1000))
	assert.Equal(t, new(144), ride.customer.getJob(ride.ID).DriverPosition.EtaS)
	ride.finishRide()

	assert.False(t, member.getDriverProfile().Online)
}

func TestSuspension_PreventsAcceptanceBeforeOfferIsDeclined(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(100)
	server.createAccount("Ana Pereira").createJob(buildRideRequest())

	server.executeSQL("UPDATE profiles SET suspended_at = created_at WHERE id = $1", driver.ID)

	requireError(t, must(driver.AcceptOfferWithResponse(t.Context(), driver.getPendingOffer().ID)), http.StatusConflict, "offer_expired")
}
