package test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

func TestJobView_ShowsPhonesAndPositionOnlyWhileActive(t *testing.T) {
	t.Parallel()
	parcel := createTestServer(t).createPickedUpParcel()
	assert.Equal(t, &parcel.driver.Phone, parcel.customer.getJob(parcel.ID).Driver.Phone)
	assert.Equal(t, &parcel.customer.Phone, parcel.driver.getJob(parcel.ID).Customer.Phone)

	partnerView := parcel.completeAt(offsetFromPickup(5000))

	customerView := parcel.customer.getJob(parcel.ID)
	assert.Nil(t, customerView.Driver.Phone)
	assert.Nil(t, customerView.DriverPosition)
	assert.Nil(t, partnerView.Customer.Phone)
	assert.Nil(t, partnerView.Parcel.RecipientPhone)
}

func TestJobView_KeepsRecipientPhoneForCustomerAfterJobEnds(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana Pereira")

	parcel := customer.getJob(customer.createJob(buildParcelRequest()).ID)

	require.Equal(t, api.JobStatusNoDriver, parcel.Status)
	assert.Equal(t, new("+12025550199"), parcel.Parcel.RecipientPhone)
}

func TestJobView_HidesCustomerAndRecipientFromFleet(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	operator := server.registerFleet()
	parcel := server.createAcceptedJob(buildParcelRequest(), operator.addOnlinePartner())

	view := operator.getJob(parcel.ID)

	assert.Equal(t, api.RoleFleet, view.ViewerRole)
	assert.Nil(t, view.Customer)
	assert.Equal(t, &api.ParcelDetail{ItemType: api.ItemTypePackage, Size: api.ParcelSizeM}, view.Parcel)
	assert.Empty(t, view.AllowedActions)
}

func TestJobView_ListsAllowedActionsAtEachRideStatus(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	assertActions := func(viewer *account, expected ...api.JobAction) {
		t.Helper()
		assert.ElementsMatch(t, expected, viewer.getJob(ride.ID).AllowedActions)
	}

	assertActions(ride.customer, "cancel", "share", "read_messages", "send_message")
	assertActions(ride.driver, "arrive", "withdraw", "read_messages", "send_message")
	ride.markArrived()
	assertActions(ride.customer, "share", "read_messages", "send_message")
	assertActions(ride.driver, "start", "withdraw", "read_messages", "send_message")
	requireSuccess(t, must(ride.driver.StartRideWithResponse(t.Context(), ride.ID)))
	assertActions(ride.driver, "complete", "withdraw", "read_messages", "send_message")
	requireSuccess(t, ride.requestCompletion(api.CompletionRequest{}))
	assertActions(ride.customer, "rate_driver", "read_messages")
	assertActions(ride.driver, "rate_customer", "read_messages")
}

func TestListJobs_SeparatesActiveFromPast(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	unmatchedParcel := ride.customer.createJob(buildParcelRequest())

	active := ride.customer.listJobs(api.ListJobsParams{Status: new(api.JobFilterActive)})
	past := ride.customer.listJobs(api.ListJobsParams{Status: new(api.JobFilterPast)})

	assert.Equal(t, []uuid.UUID{ride.ID}, listJobIDs(active.Items))
	assert.Equal(t, []uuid.UUID{unmatchedParcel.ID}, listJobIDs(past.Items))
}

func TestListJobs_OmitsJobThatEndsWhileActiveListLoads(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	listing := server.blockRequest("LOCK TABLE drop_code_attempts", func() apiResponse {
		return must(ride.customer.ListJobsWithResponse(t.Context(), &api.ListJobsParams{Status: new(api.JobFilterActive)}))
	})

	listing.executeSQL("UPDATE jobs SET status = 'cancelled', cancel_cause = 'host', deadline_at = NULL")

	response := listing.commitAndGetResponse().(*api.ListJobsResponse)
	assert.Empty(t, requireSuccess(t, response).JSON200.Items)
}

func TestListJobs_SelectsJobsOfRole(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	assert.Equal(t, []uuid.UUID{ride.ID}, listJobIDs(ride.driver.listJobs(api.ListJobsParams{Role: new(api.RoleDriver)}).Items))
	for _, role := range []api.Role{api.RoleCustomer, api.RolePartner, api.RoleRestaurant, api.RoleFleet} {
		assert.Empty(t, ride.driver.listJobs(api.ListJobsParams{Role: &role}).Items, "role %s", role)
	}
}

func TestListJobs_PagesActiveAndPastJobsNewestFirst(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createOnlinePartner(100)
	customer := server.createAccount("Ana Pereira")
	var expectedIDs []uuid.UUID
	for _, request := range []api.JobRequest{buildParcelRequest(), buildRideRequest(), buildParcelRequest()} {
		expectedIDs = slices.Insert(expectedIDs, 0, customer.createJob(request).ID)
		server.advanceClock(time.Second)
	}

	firstPage := customer.listJobs(api.ListJobsParams{Limit: new(2)})
	secondPage := customer.listJobs(api.ListJobsParams{Limit: new(2), Cursor: firstPage.NextCursor})

	assert.Equal(t, expectedIDs, listJobIDs(slices.Concat(firstPage.Items, secondPage.Items)))
	assert.Nil(t, secondPage.NextCursor)
}

func TestRecentAddresses_ListsDistinctDropOffsNewestFirst(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana Pereira")
	request := buildRideRequest()
	for _, dropText := range []string{"Teatro Solís", "Estadio Centenario", "Teatro Solís"} {
		request.DropText = dropText
		customer.createJob(request)
		server.advanceClock(time.Second)
	}

	addresses := requireSuccess(t, must(customer.ListRecentAddressesWithResponse(t.Context()))).JSON200.Items

	assert.Equal(t, []api.Address{
		{Text: "Teatro Solís", Lat: request.DropLat, Lng: request.DropLng},
		{Text: "Estadio Centenario", Lat: request.DropLat, Lng: request.DropLng},
	}, addresses)
}
