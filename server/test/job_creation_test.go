package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

func TestCreateJob_StoresRideAsRequested(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	request := buildRideRequest()
	request.DropText = "  Teatro Solís "

	ride := server.createAccount("Ana Pereira").createJob(request)

	assert.Equal(t, []api.JobStatus{api.JobStatusRequested}, listEventStatuses(ride))
	assert.Equal(t, "Teatro Solís", ride.DropText)
	assert.EqualValues(t, 12200, ride.Total)
	assert.Nil(t, ride.DropCode)
}

func TestCreateJob_NamesMissingOrInvalidField(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana Pereira")
	testCases := []struct {
		field  string
		modify func(*api.JobRequest)
	}{
		{"pickupText", func(request *api.JobRequest) { request.PickupText = new(" ") }},
		{"pickupLat", func(request *api.JobRequest) { request.PickupLat = nil }},
		{"pickupLng", func(request *api.JobRequest) { request.PickupLng = nil }},
		{"dropText", func(request *api.JobRequest) { request.DropText = " " }},
		{"parcel", func(request *api.JobRequest) { request.Parcel = nil }},
		{"parcel.recipientName", func(request *api.JobRequest) { request.Parcel.RecipientName = " " }},
		{"parcel.recipientPhone", func(request *api.JobRequest) { request.Parcel.RecipientPhone = "12" }},
		{"food", func(request *api.JobRequest) { request.Type = api.JobTypeFood }},
		{"rideClass", func(request *api.JobRequest) { request.Type = api.JobTypeRide }},
		{"rideClass", func(request *api.JobRequest) {
			request.Type, request.RideClass = api.JobTypeRide, new(api.RideClassBike)
		}},
	}
	for _, testCase := range testCases {
		request := buildParcelRequest()
		testCase.modify(&request)

		response := customer.requestJob(request)

		require.Equal(t, http.StatusBadRequest, response.StatusCode(), testCase.field)
		assert.Equal(t, &testCase.field, response.JSONDefault.Details.Field)
	}
}

func TestCreateJob_RequiresMoreThan100Meters(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana Pereira")
	request := buildRideRequest()

	request.DropLat = offsetFromPickup(100).Lat
	requireError(t, customer.requestJob(request), http.StatusBadRequest, "points_too_close")
	request.DropLat = offsetFromPickup(101).Lat
	requireSuccess(t, customer.requestJob(request))
}

func TestCreateJob_RejectsZeroCoordinates(t *testing.T) {
	t.Parallel()
	request := buildRideRequest()
	request.DropLat, request.DropLng = 0, 0

	response := createTestServer(t).createAccount("Ana Pereira").requestJob(request)

	requireError(t, response, http.StatusBadRequest, "invalid_position")
}

func TestCreateJob_NormalizesRecipientPhone(t *testing.T) {
	t.Parallel()
	request := buildParcelRequest()
	request.Parcel.RecipientPhone = " +1 (202) 555-0199"

	parcel := createTestServer(t).createAccount("Ana Pereira").createJob(request)

	assert.Equal(t, new("+12025550199"), parcel.Parcel.RecipientPhone)
}

func TestCreateJob_AllowsOneActiveRide(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	requireError(t, ride.customer.requestJob(buildRideRequest()), http.StatusConflict, "active_ride_exists")
}

func TestCreateJob_AllowsFiveActiveJobsUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createOnlinePartner(500)
	customer := server.createAccount("Ana Pereira")

	runConcurrently(8, func(int) *api.CreateJobResponse { return customer.requestJob(buildParcelRequest()) })

	assert.Equal(t, 5, server.countRows("jobs"))
	requireError(t, customer.requestJob(buildParcelRequest()), http.StatusConflict, "too_many_active_jobs")
}

func TestCreateJob_CreatesOneJobForConcurrentRequestsWithOneKey(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana Pereira")

	statusCodes := runConcurrently(3, func(int) int { return customer.requestJob(buildRideRequest(), withIdempotencyKey("key")).StatusCode() })

	assert.Subset(t, []int{http.StatusCreated, http.StatusConflict}, statusCodes)
	assert.Equal(t, 1, server.countRows("jobs"))
}

func TestCreateJob_ReturnsExistingJobWhenStoredResponseIsLost(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana Pereira")
	first := requireSuccess(t, customer.requestJob(buildRideRequest(), withIdempotencyKey("key"))).JSON201
	server.executeSQL("DELETE FROM idempotency_records")

	second := requireSuccess(t, customer.requestJob(buildRideRequest(), withIdempotencyKey("key"))).JSON201

	assert.Equal(t, first.ID, second.ID)
}
