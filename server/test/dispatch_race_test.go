package test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

const raceRoundCount = 10

// requestRidesConcurrently creates rideCount rides of different customers at once.
func (s *testServer) requestRidesConcurrently(rideCount int) {
	customers := make([]*account, rideCount)
	for index := range customers {
		customers[index] = s.createAccount("Ana Pereira")
	}
	responses := runConcurrently(rideCount, func(index int) apiResponse { return customers[index].requestJob(buildRideRequest()) })
	for _, response := range responses {
		requireSuccess(s.t, response)
	}
}

// raceWithAcceptance runs operation while the driver accepts the pending offer, and reports whether
// the acceptance succeeded.
func (a *account) raceWithAcceptance(operation func()) bool {
	t := a.server.t
	offer := a.getPendingOffer()
	var group sync.WaitGroup
	group.Go(operation)
	response := must(a.AcceptOfferWithResponse(t.Context(), offer.ID))
	group.Wait()
	if response.JSON200 == nil {
		requireError(t, response, http.StatusConflict, "offer_expired")
	}
	return response.JSON200 != nil
}

func TestRace_TwoRequestsGiveOneDriverOneJob(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(100)

	server.requestRidesConcurrently(2)
	assert.Equal(t, 1, server.countRows("offers"))
	driver.acceptPendingOffer()
	server.advanceClock(time.Second)

	assert.Equal(t, 1, server.countRows("jobs WHERE status = 'accepted'"))
	assert.Equal(t, 1, server.countRows("jobs WHERE status = 'no_driver'"))
}

func TestRace_SimultaneousRequestsReachDifferentDrivers(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	drivers := server.createOnlineDrivers(8)

	server.requestRidesConcurrently(len(drivers))

	for _, driver := range drivers {
		assert.Len(t, driver.listOffers(), 1)
	}
}

func TestRace_AcceptanceAgainstCancellationChargesOnlyIfAccepted(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver, customer := server.createOnlineDriver(100), server.createAccount("Ana Pereira")

	for range raceRoundCount {
		ride := customer.createJob(buildRideRequest())

		isAccepted := driver.raceWithAcceptance(func() { customer.cancelJob(ride.ID) })

		ride = customer.getJob(ride.ID)
		assert.Equal(t, api.JobStatusCancelled, ride.Status)
		assert.Equal(t, isAccepted, ride.CancellationFee == 1220)
	}
}

func TestRace_AcceptanceAgainstExpiryHasOneOutcome(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	for range raceRoundCount {
		driver, customer := server.createOnlineDriver(100), server.createAccount("Ana Pereira")
		ride := customer.createJob(buildRideRequest())

		isAccepted := driver.raceWithAcceptance(func() {
			// The request delays the expiry by about the duration of the acceptance.
			customer.getJob(ride.ID)
			server.clock.Advance(61 * time.Second)
			assert.NoError(t, server.app.Jobs.SweepDeadlines(t.Context()))
		})

		expectedStatus := map[bool]api.JobStatus{true: api.JobStatusAccepted, false: api.JobStatusNoDriver}[isAccepted]
		assert.Equal(t, []api.JobStatus{api.JobStatusRequested, expectedStatus}, listEventStatuses(customer.getJob(ride.ID)))
	}
}

func TestRace_AcceptanceAgainstGoingOfflineHasOneOutcome(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	for range raceRoundCount {
		driver := server.createOnlineDriver(100)
		server.createAccount("Ana Pereira").createJob(buildRideRequest())

		isAccepted := driver.raceWithAcceptance(func() { driver.goOffline() })

		profile := driver.getDriverProfile()
		assert.Equal(t, isAccepted, profile.Online)
		assert.Equal(t, isAccepted, profile.ActiveJobID != nil)
	}
}

func TestRace_AcceptanceDuringVehicleDeletionIsRejected(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	member := server.registerFleet().addOnlineMember("Diego", "SBA 1234")
	server.createAccount("Ana Pereira").createJob(buildRideRequest())
	offer := member.getPendingOffer()

	acceptance := server.blockRequest("DELETE FROM vehicles", func() apiResponse {
		return must(member.AcceptOfferWithResponse(t.Context(), offer.ID))
	})

	requireError(t, acceptance.commitAndGetResponse(), http.StatusConflict, "offer_expired")
}

func TestRace_AcceptanceDuringFleetDeletionIsNotServerError(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	partner := server.registerFleet().addOnlinePartner()
	server.createAccount("Ana Pereira").createJob(buildParcelRequest())
	offer := partner.getPendingOffer()

	acceptance := server.blockRequest("DELETE FROM fleets", func() apiResponse {
		return must(partner.AcceptOfferWithResponse(t.Context(), offer.ID))
	})

	requireError(t, acceptance.commitAndGetResponse(), http.StatusNotFound, "not_found")
}
