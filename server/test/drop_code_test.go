package test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

func (j testJob) enterWrongCode(editors ...api.RequestEditorFn) *api.CompleteJobResponse {
	wrongCode := "0000"
	if *j.DropCode == wrongCode {
		wrongCode = "1111"
	}
	return j.requestCompletion(api.CompletionRequest{DropCode: &wrongCode}, editors...)
}

func TestAcceptance08_ThreeWrongCodesBlockCompletion(t *testing.T) {
	t.Parallel()
	parcel := createTestServer(t).createPickedUpParcel()

	for _, expectedCount := range []int{2, 1} {
		apiError := requireError(t, parcel.enterWrongCode(), http.StatusBadRequest, "wrong_drop_code")
		assert.Equal(t, &expectedCount, apiError.Details.RemainingAttemptCount)
	}
	requireError(t, parcel.enterWrongCode(), http.StatusBadRequest, "drop_code_blocked")
	response := parcel.requestCompletion(api.CompletionRequest{DropCode: parcel.DropCode})

	assert.Contains(t, requireError(t, response, http.StatusConflict, "drop_code_blocked").Message, "support@example.com")
	view := parcel.driver.getJob(parcel.ID)
	assert.Equal(t, api.JobStatusPickedUp, view.Status)
	assert.NotContains(t, view.AllowedActions, api.JobActionComplete)
}

func TestDropCode_CompletesDeliveryIgnoringSpaces(t *testing.T) {
	t.Parallel()
	parcel := createTestServer(t).createPickedUpParcel()
	code := *parcel.DropCode
	require.Regexp(t, `^\d{4}$`, code)

	response := parcel.requestCompletion(api.CompletionRequest{DropCode: new(code[:2] + " " + code[2:] + " ")})

	expectedStatuses := []api.JobStatus{api.JobStatusRequested, api.JobStatusAccepted, api.JobStatusPickedUp, api.JobStatusCompleted}
	assert.Equal(t, expectedStatuses, listEventStatuses(requireSuccess(t, response).JSON200))
}

func TestDropCode_MissingCodeIsNoAttempt(t *testing.T) {
	t.Parallel()
	parcel := createTestServer(t).createPickedUpParcel()

	requireError(t, parcel.requestCompletion(api.CompletionRequest{}), http.StatusBadRequest, "invalid_field")

	assert.Equal(t, new(3), parcel.driver.getJob(parcel.ID).RemainingDropCodeAttemptCount)
}

func TestDropCode_RetryCountsOnceWhenStoredResponseIsLost(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	parcel := server.createPickedUpParcel()
	parcel.enterWrongCode(withIdempotencyKey("key"))
	server.executeSQL("DELETE FROM idempotency_records")

	apiError := requireError(t, parcel.enterWrongCode(withIdempotencyKey("key")), http.StatusBadRequest, "wrong_drop_code")

	assert.Equal(t, new(2), apiError.Details.RemainingAttemptCount)
}

func TestDropCode_ConcurrentAttemptsStopAtThree(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	parcel := server.createPickedUpParcel()

	runConcurrently(8, func(int) apiResponse { return parcel.enterWrongCode() })

	assert.Equal(t, 3, server.countRows("drop_code_attempts"))
}

func TestDropCode_ReachesNobodyButCustomer(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	order := server.createPlacedOrder()
	operator := server.registerFleet()
	order.driver = operator.addOnlinePartner()
	// Four digits could also occur in an id or a coordinate.
	order.DropCode = new("SECRET")
	server.executeSQL("UPDATE jobs SET drop_code = $1", order.DropCode)
	sockets := []*testSocket{order.owner.openSocket(), order.driver.openSocket()}
	var received strings.Builder
	recordResponses := func(actionResult *api.Job) {
		received.Write(must(json.Marshal(actionResult)))
		for role, viewer := range map[string]*account{"restaurant": order.owner.account, "partner": order.driver, "fleet": operator.account} {
			for _, path := range []string{"/jobs/" + order.ID.String(), "/jobs?role=" + role, "/offers", "/me/notifications", "/me/driver/trips"} {
				received.Write(server.sendRawRequest(viewer.Token, http.MethodGet, path, "").body)
			}
		}
	}

	recordResponses(order.acceptOrder())
	recordResponses(order.driver.acceptPendingOffer())
	recordResponses(order.pickUp())
	received.Write(order.enterWrongCode().Body)
	require.Equal(t, order.DropCode, order.customer.getJob(order.ID).DropCode)
	recordResponses(order.completeAt(offsetFromPickup(5000)))

	for _, socket := range sockets {
		waitUntil(t, func() bool { return strings.Contains(socket.getReceivedText(), `"completed"`) })
		received.WriteString(socket.getReceivedText())
	}
	assert.NotContains(t, received.String()+server.logOutput.String(), *order.DropCode)
}
