package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestPickUp_ShowsPhotoOfOrderToCustomer(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()
	photoURL := order.driver.uploadImage()

	requireSuccess(t, must(order.driver.PickUpDeliveryWithResponse(t.Context(), order.ID, api.PickupRequest{PickupPhotoURL: &photoURL})))

	assert.Equal(t, &photoURL, order.customer.getJob(order.ID).Food.PickupPhotoURL)
}

func TestPickUp_RejectsAnotherAccountsPhoto(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()
	request := api.PickupRequest{PickupPhotoURL: new(order.customer.uploadImage())}

	response := must(order.driver.PickUpDeliveryWithResponse(t.Context(), order.ID, request))

	assert.Equal(t, http.StatusBadRequest, response.StatusCode())
	assert.Equal(t, api.JobStatusAccepted, order.driver.getJob(order.ID).Status)
}
