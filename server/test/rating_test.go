package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func (a *account) sendRating(jobID uuid.UUID, target api.RatingTarget, stars int) *api.CreateRatingResponse {
	return must(a.CreateRatingWithResponse(a.server.t.Context(), jobID, api.Rating{Target: target, Stars: stars}))
}

func TestCreateRating_AveragesDriverRatings(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(1000)

	for _, stars := range []int{5, 4} {
		ride := server.createAcceptedJob(buildRideRequest(), driver)
		ride.finishRide()
		requireSuccess(t, ride.customer.sendRating(ride.ID, api.RatingTargetDriver, stars))
	}

	assert.Equal(t, api.RatingSummary{Average: new(4.5), Count: 2}, driver.getDriverProfile().Rating)
}

func TestCreateRating_ShowsCustomerRatingInNextOffer(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.finishRide()

	requireSuccess(t, ride.driver.sendRating(ride.ID, api.RatingTargetCustomer, 4))
	ride.customer.createJob(buildRideRequest())

	assert.Equal(t, api.RatingSummary{Average: new(4.0), Count: 1}, ride.driver.getPendingOffer().CustomerRating)
}

func TestCreateRating_ShowsRestaurantRating(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()
	order.finishDelivery()

	requireSuccess(t, order.customer.sendRating(order.ID, api.RatingTargetRestaurant, 3))

	restaurant := must(order.customer.GetRestaurantWithResponse(t.Context(), order.Food.RestaurantID, nil)).JSON200
	assert.Equal(t, api.RatingSummary{Average: new(3.0), Count: 1}, restaurant.Rating)
}

func TestCreateRating_RejectsActiveJob(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	requireError(t, ride.customer.sendRating(ride.ID, api.RatingTargetDriver, 5), http.StatusConflict, "job_not_completed")
}

func TestCreateRating_RejectsSecondRatingOfTarget(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.finishRide()
	requireSuccess(t, ride.customer.sendRating(ride.ID, api.RatingTargetDriver, 5))

	requireError(t, ride.customer.sendRating(ride.ID, api.RatingTargetDriver, 1), http.StatusConflict, "already_rated")
}

func TestCreateRating_CountsConcurrentRatingsOnce(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.finishRide()

	runConcurrently(4, func(int) *api.CreateRatingResponse {
		return ride.customer.sendRating(ride.ID, api.RatingTargetDriver, 5)
	})

	assert.Equal(t, 1, ride.driver.getDriverProfile().Rating.Count)
}

func TestCreateRating_RejectsSelfRating(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.finishRide()

	requireError(t, ride.driver.sendRating(ride.ID, api.RatingTargetDriver, 5), http.StatusForbidden, "rating_target_not_allowed")
}

func TestCreateRating_OmitsBlankComment(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.finishRide()

	rating := api.Rating{Target: api.RatingTargetDriver, Stars: 5, Comment: new(" \n")}
	requireSuccess(t, must(ride.customer.CreateRatingWithResponse(t.Context(), ride.ID, rating)))

	assert.Equal(t, []api.Rating{{Target: api.RatingTargetDriver, Stars: 5}}, ride.customer.getJob(ride.ID).Ratings)
}
