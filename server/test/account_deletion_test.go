package test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func (a *account) deleteAccount() *api.DeleteAccountResponse {
	return must(a.DeleteAccountWithResponse(a.server.t.Context()))
}

func TestDeleteAccount_RevokesTokensAndClosesSocketsOfEveryDevice(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	firstDevice, secondDevice := server.signIn(signInPhone), server.signIn(signInPhone)
	socket := secondDevice.openSocket()

	requireSuccess(t, firstDevice.deleteAccount())

	server.requireTokenRejected(secondDevice.Token)
	assert.Equal(t, websocket.ClosePolicyViolation, socket.waitForClose())
}

func TestDeleteAccount_FreesPhoneForNewAccount(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")

	requireSuccess(t, customer.deleteAccount())

	assert.NotEqual(t, customer.ID, server.signIn(customer.Phone).ID)
}

func TestDeleteAccount_IsRejectedDuringActiveJobInAnyRole(t *testing.T) {
	t.Parallel()
	scenario := createOperationScenario(t)

	for _, caller := range []string{"customer", "driver", "restaurantOwner"} {
		requireError(t, scenario.callers[caller].deleteAccount(), http.StatusConflict, "active_job_exists")
	}
}

func TestDeleteAccount_LeavesDriverOnlineWhenRejected(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createOnlineDriver(0)
	partner := server.createOnlinePartner(0)
	partner.createJob(buildRideRequest())

	requireError(t, partner.deleteAccount(), http.StatusConflict, "active_job_exists")

	assert.True(t, partner.getDriverProfile().Online)
}

func TestDeleteAccount_PassesPendingOfferToNextDriver(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	nearestDriver, nextDriver := server.createOnlineDriver(100), server.createOnlineDriver(900)
	server.createAccount("Ana").createJob(buildRideRequest())

	requireSuccess(t, nearestDriver.deleteAccount())

	assert.Len(t, nextDriver.listOffers(), 1)
}

func TestDeleteAccount_KeepsDriversEarningsAndAnonymousHistory(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.finishRide()

	requireSuccess(t, ride.customer.deleteAccount())

	assert.EqualValues(t, 12200, ride.driver.getOwnEarnings().Total)
	assert.Nil(t, ride.driver.getJob(ride.ID).CustomerID)
}

func TestDeleteAccount_StopsReplayOfResponseThatDescribedAccount(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.startRide()
	requireSuccess(t, ride.requestCompletion(api.CompletionRequest{}, withRepeatedKey))

	requireSuccess(t, ride.customer.deleteAccount())

	requireError(t, ride.requestCompletion(api.CompletionRequest{}, withRepeatedKey), http.StatusConflict, "request_already_processed")
}

func TestDeleteAccount_ExcludesConcurrentJobCreation(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createOnlineDriver(0)

	for range 10 {
		customer := server.createAccount("Ana")
		statuses := runConcurrently(2, func(index int) int {
			if index == 0 {
				return customer.deleteAccount().StatusCode()
			}
			return customer.requestJob(buildRideRequest()).StatusCode()
		})

		assert.Contains(t, [][]int{{http.StatusNoContent, http.StatusUnauthorized}, {http.StatusConflict, http.StatusCreated}}, statuses)
	}
}

func TestDeleteAccount_DoesNotDeadlockWithTransactionThatLocksJobFirst(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	ride.finishRide()

	// A rating of the customer takes these two locks, in this order.
	deletion := server.blockRequest("SELECT FROM jobs FOR NO KEY UPDATE", func() apiResponse { return ride.customer.deleteAccount() })
	deletion.executeSQL("UPDATE profiles SET rating_count = rating_count + 1")

	requireSuccess(t, deletion.commitAndGetResponse())
}

func TestDeleteAccount_UnlistsRestaurant(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	requireSuccess(t, server.createOrderableRestaurant().owner.deleteAccount())

	assert.Empty(t, server.createAccount("Ana").listRestaurants(api.ListRestaurantsParams{}).Items)
}

func TestDeleteAccount_ReleasesFleetMembers(t *testing.T) {
	t.Parallel()
	operator := createTestServer(t).registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")

	requireSuccess(t, operator.deleteAccount())

	driver := member.getDriverProfile()
	assert.Nil(t, driver.FleetID)
	assert.False(t, driver.Online)
	assert.Contains(t, member.listPushTitles(), "Your fleet has closed")
}
