package test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestAcceptance03_CustomerSeesAcceptedRideAndDriverPosition(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	view := ride.customer.getJob(ride.ID)

	assert.Equal(t, api.JobStatusAccepted, view.Status)
	assert.Equal(t, "Diego Silva", view.Driver.Name)
	assert.Equal(t, "STX 1234", view.Vehicle.Plate)
	point := offsetFromPickup(2000)
	assert.Equal(t, &api.DriverPosition{JobID: ride.ID, Lat: point.Lat, Lng: point.Lng, EtaS: new(288)}, view.DriverPosition)
}

var completedRideStatuses = []api.JobStatus{
	api.JobStatusRequested, api.JobStatusAccepted, api.JobStatusArrived, api.JobStatusInProgress, api.JobStatusCompleted,
}

func TestRide_RecordsEventPerTransition(t *testing.T) {
	t.Parallel()
	completed := createTestServer(t).createAcceptedRide().finishRide()

	assert.Equal(t, completedRideStatuses, listEventStatuses(completed))
}

func TestRide_PublishesUpdatePerTransition(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver, customer := server.createOnlineDriver(100), server.createAccount("Ana Pereira")
	socket := customer.openSocket()
	ride := testJob{Job: customer.createJob(buildRideRequest()), customer: customer, driver: driver}

	driver.acceptPendingOffer()
	ride.finishRide()

	for _, status := range completedRideStatuses {
		assert.Equal(t, api.JobUpdate{JobID: ride.ID, Status: status}, waitForEvent[api.JobUpdate](socket, "job:update"))
	}
}

func TestRide_PushesEachTransitionToOtherParty(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	ride.finishRide()

	expectedTitles := []string{"Your driver is on the way", "Your driver has arrived", "Your ride has started", "You've arrived"}
	assert.Equal(t, expectedTitles, ride.customer.listPushTitles())
	assert.Empty(t, ride.driver.listPushTitles())
}

func TestRide_PushesInRecipientsLanguage(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.customer.updateProfile(api.ProfileUpdate{Language: new(api.LanguageEs)})

	ride.markArrived()

	assert.Contains(t, ride.customer.listPushTitles(), "Tu conductor llegó")
}

func TestRide_CompletesWhilePushSenderFails(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.pushSender.setFailure(errors.New("push sender is unavailable"))
	ride := server.createAcceptedRide()

	assert.Equal(t, api.JobStatusCompleted, ride.finishRide().Status)
	assert.Len(t, ride.customer.getInbox().Items, 4)
}

func TestRide_RejectsStepOutOfOrder(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	requireError(t, must(ride.driver.StartRideWithResponse(t.Context(), ride.ID)), http.StatusConflict, "invalid_transition")
	requireError(t, ride.requestCompletion(api.CompletionRequest{}), http.StatusConflict, "invalid_transition")
}

func TestRide_RejectsDeliveryStep(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	response := must(ride.driver.PickUpDeliveryWithResponse(t.Context(), ride.ID, api.PickupRequest{}))

	requireError(t, response, http.StatusConflict, "invalid_transition")
}

func TestRide_RejectsDriverStepFromCustomer(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	requireError(t, must(ride.customer.MarkArrivedWithResponse(t.Context(), ride.ID)), http.StatusForbidden, "action_forbidden")
}

func TestCompleteJob_CompletesOnceWhenRetried(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.startRide()

	requireSuccess(t, ride.requestCompletion(api.CompletionRequest{}, withIdempotencyKey("key")))
	retried := requireSuccess(t, ride.requestCompletion(api.CompletionRequest{}, withIdempotencyKey("key"))).JSON200

	assert.Equal(t, api.JobStatusCompleted, retried.Status)
	customerView := ride.customer.getJob(ride.ID)
	assert.Equal(t, completedRideStatuses, listEventStatuses(customerView))
	assert.Equal(t, new(1), customerView.Driver.TripCount)
}
