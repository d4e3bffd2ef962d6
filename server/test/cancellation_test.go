package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestAcceptance05_CancellingAcceptedRideRecordsTenPercentFee(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	assert.EqualValues(t, 1220, ride.customer.getJob(ride.ID).PendingCancellationFee)

	cancelled := requireSuccess(t, ride.customer.cancelJob(ride.ID)).JSON200

	assert.Equal(t, api.JobStatusCancelled, cancelled.Status)
	assert.EqualValues(t, 1220, cancelled.CancellationFee)
	assert.EqualValues(t, 1220, cancelled.Total)
	assert.Equal(t, []string{"The customer cancelled " + ride.Reference}, ride.driver.listPushTitles())
}

func assertCancelledWithoutFee(t *testing.T, job *api.Job, expectedCause api.CancelCause) {
	t.Helper()
	assert.Equal(t, api.JobStatusCancelled, job.Status)
	assert.Equal(t, &expectedCause, job.CancelCause)
	assert.Zero(t, job.Total)
}

func TestCancelJob_BeforeAcceptanceIsFreeAndEndsOffer(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver, customer := server.createOnlineDriver(100), server.createAccount("Ana Pereira")
	ride := customer.createJob(buildRideRequest())

	cancelled := requireSuccess(t, customer.cancelJob(ride.ID)).JSON200

	assertCancelledWithoutFee(t, cancelled, api.CancelCauseCustomer)
	assert.Empty(t, driver.listOffers())
}

func TestCancelJob_RejectsFeeAboveExpected(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	response := must(ride.customer.CancelJobWithResponse(t.Context(), ride.ID, api.CancellationRequest{ExpectedFee: new(int64(0))}))

	assert.EqualValues(t, 1220, *requireError(t, response, http.StatusConflict, "fee_changed").Details.Fee)
	assert.Equal(t, api.JobStatusAccepted, ride.customer.getJob(ride.ID).Status)
}

func TestCancelJob_RejectsRideAfterArrival(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	ride.markArrived()

	requireError(t, ride.customer.cancelJob(ride.ID), http.StatusConflict, "invalid_transition")
}

func TestCancelJob_RejectsDeliveryAfterPickup(t *testing.T) {
	t.Parallel()
	parcel := createTestServer(t).createPickedUpParcel()

	requireError(t, parcel.customer.cancelJob(parcel.ID), http.StatusConflict, "invalid_transition")
}

func TestWithdraw_BeforeStartReturnsJobToDispatch(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	replacement := server.createOnlineDriver(4000)
	ride.markArrived()

	requireSuccess(t, ride.requestWithdrawal(api.WithdrawalRequest{Reason: new("Flat tyre")}))

	view := ride.customer.getJob(ride.ID)
	assert.Equal(t, api.JobStatusRequested, view.Status)
	assert.Nil(t, view.Driver)
	assert.Nil(t, view.Vehicle)
	assert.Equal(t, ride.ID, replacement.getPendingOffer().JobID)
	assert.Equal(t, 1, server.countRows("job_events WHERE reason = 'Flat tyre'"))
}

func TestWithdraw_EndsDriversAccess(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	lastView := requireSuccess(t, ride.requestWithdrawal(api.WithdrawalRequest{})).JSON200

	assert.Nil(t, lastView.Customer)
	requireError(t, must(ride.driver.GetJobWithResponse(t.Context(), ride.ID)), http.StatusNotFound, "not_found")
}

func TestWithdraw_AfterPickupCancelsWithReason(t *testing.T) {
	t.Parallel()
	parcel := createTestServer(t).createPickedUpParcel()

	requireSuccess(t, parcel.requestWithdrawal(api.WithdrawalRequest{Reason: new(" Nobody at home ")}))

	view := parcel.customer.getJob(parcel.ID)
	assertCancelledWithoutFee(t, view, api.CancelCauseDriver)
	assert.Equal(t, new("Nobody at home"), view.CancelReason)
}

func TestWithdraw_AllowsNoShowFiveMinutesAfterArrival(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	ride.markArrived()
	noShow := api.WithdrawalRequest{NoShow: new(true)}

	server.advanceClock(5*time.Minute - time.Second)
	requireError(t, ride.requestWithdrawal(noShow), http.StatusConflict, "no_show_too_early")
	server.advanceClock(time.Second)

	assert.Contains(t, ride.driver.getJob(ride.ID).AllowedActions, api.JobActionReportNoShow)
	assertCancelledWithoutFee(t, requireSuccess(t, ride.requestWithdrawal(noShow)).JSON200, api.CancelCauseNoShow)
}

func TestInactivity_CancelsTwoHoursAfterLastPosition(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	server.advanceClock(time.Hour)
	ride.driver.reportPosition(pickupPoint)

	server.advanceClock(2*time.Hour - time.Second)
	assert.True(t, ride.customer.getJob(ride.ID).Active)
	server.advanceClock(time.Second)

	assertCancelledWithoutFee(t, ride.customer.getJob(ride.ID), api.CancelCauseInactivity)
}

func TestInactivity_RestartsAtEachTransition(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	server.advanceClock(time.Hour)
	ride.markArrived()

	server.advanceClock(2*time.Hour - time.Second)

	assert.True(t, ride.customer.getJob(ride.ID).Active)
}
