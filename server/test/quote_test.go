package test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

// requestQuote sends a whole job request, which the operation accepts.
func (a *account) requestQuote(request api.JobRequest) *api.GetQuoteResponse {
	body := strings.NewReader(string(must(json.Marshal(request))))
	return must(a.GetQuoteWithBodyWithResponse(a.server.t.Context(), "application/json", body))
}

func (a *account) getRideOptions() *api.Quote {
	request := buildRideRequest()
	request.RideClass = nil
	return requireSuccess(a.server.t, a.requestQuote(request)).JSON200
}

func TestAcceptance02_EconomyCosts122For5KmAnd12Minutes(t *testing.T) {
	t.Parallel()
	quote := createTestServer(t).createAccount("Ana Pereira").getRideOptions()

	assert.Equal(t, 5000, quote.DistanceM)
	assert.Equal(t, 12*60, quote.DurationS)
	assert.Equal(t, []api.QuoteOption{
		{RideClass: new(api.RideClassEconomy), Seats: new(4), FareEstimate: 12200, Total: 12200},
		{RideClass: new(api.RideClassComfort), Seats: new(4), FareEstimate: 17800, Total: 17800},
		{RideClass: new(api.RideClassXl), Seats: new(6), FareEstimate: 22400, Total: 22400},
	}, quote.Options)
}

func TestQuote_HasPickupETAOnlyForClassesWithDriver(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createOnlineDriver(2500)

	options := server.createAccount("Ana Pereira").getRideOptions().Options

	assert.Equal(t, new(360), options[0].PickupEtaS)
	assert.Nil(t, options[1].PickupEtaS)
}

func TestQuote_AddsParcelSizeSurcharge(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana Pereira")

	for size, expectedFare := range map[api.ParcelSize]int64{api.ParcelSizeS: 9000, api.ParcelSizeM: 11000, api.ParcelSizeL: 14000} {
		request := buildParcelRequest()
		request.Parcel.Size = size
		quote := requireSuccess(t, customer.requestQuote(request)).JSON200
		assert.Equal(t, []api.QuoteOption{{FareEstimate: expectedFare, Total: expectedFare}}, quote.Options, "size %s", size)
	}
}

func TestQuote_PricesOrderLinesAndDeliveryFee(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	request := server.createOrderableRestaurant().buildOrderRequest()

	food := requireSuccess(t, server.createAccount("Ana Pereira").requestQuote(request)).JSON200.Food

	assert.EqualValues(t, 20000, food.Subtotal)
	assert.EqualValues(t, 7000, food.DeliveryFee)
	assert.EqualValues(t, 27000, food.Total)
}

func TestQuote_ReportsRoutingFailure(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t, withValhallaStub(t, "Bad Gateway")).createAccount("Ana Pereira")

	requireError(t, customer.requestQuote(buildRideRequest()), http.StatusServiceUnavailable, "routing_unavailable")
}
