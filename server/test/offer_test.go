package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestOffer_ShowsRouteAndMoneyWithoutPersonalData(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	partner := server.createOnlinePartner(2500)
	customer := server.createAccount("Ana Pereira")
	customer.createJob(buildParcelRequest())

	response := requireSuccess(t, must(partner.ListOffersWithResponse(t.Context())))

	offer := response.JSON200.Items[0]
	assert.Equal(t, "Plaza Independencia", offer.PickupText)
	assert.Equal(t, 2500, offer.PickupDistanceM)
	assert.EqualValues(t, 11000, offer.AmountToCollect)
	for _, personalText := range []string{"Ana", customer.Phone, "Rosa", "+12025550199", "Ring twice"} {
		assert.NotContains(t, string(response.Body), personalText)
	}
}

func TestOffer_PublishesStartAndExpiry(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	socket := server.createOnlineDriver(100).openSocket()
	ride := server.createAccount("Ana Pereira").createJob(buildRideRequest())

	server.advanceClock(20 * time.Second)

	offer := waitForEvent[api.OfferReference](socket, "offer:new")
	assert.Equal(t, api.OfferReference{ID: offer.ID, JobID: ride.ID, ExpiresInMs: 20000}, offer)
	assert.Equal(t, offer.ID, waitForEvent[api.OfferReference](socket, "offer:expired").ID)
}

func TestAcceptOffer_RejectsExpiredOfferBeforeSweep(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(100)
	server.createAccount("Ana Pereira").createJob(buildRideRequest())
	offer := driver.getPendingOffer()

	server.clock.Advance(20 * time.Second)

	requireError(t, must(driver.AcceptOfferWithResponse(t.Context(), offer.ID)), http.StatusConflict, "offer_expired")
}

func TestAcceptOffer_AfterDeclineKeepsNextDriversOffer(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	drivers := server.createOnlineDrivers(2)
	server.createAccount("Ana Pereira").createJob(buildRideRequest())
	offer := drivers[0].getPendingOffer()
	drivers[0].declinePendingOffer()

	response := must(drivers[0].AcceptOfferWithResponse(t.Context(), offer.ID))

	requireError(t, response, http.StatusConflict, "offer_expired")
	assert.Len(t, drivers[1].listOffers(), 1)
}

func TestAcceptOffer_RejectsAnotherDriversOffer(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	drivers := server.createOnlineDrivers(2)
	server.createAccount("Ana Pereira").createJob(buildRideRequest())

	response := must(drivers[1].AcceptOfferWithResponse(t.Context(), drivers[0].getPendingOffer().ID))

	requireError(t, response, http.StatusNotFound, "not_found")
}
