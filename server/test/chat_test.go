package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

func (a *account) sendChatMessage(jobID uuid.UUID, text string, editors ...api.RequestEditorFn) *api.CreateMessageResponse {
	return must(a.CreateMessageWithResponse(a.server.t.Context(), jobID, api.MessageInput{Text: text}, editors...))
}

func (a *account) listMessageTexts(jobID uuid.UUID, params *api.ListMessagesParams) []string {
	t := a.server.t
	t.Helper()
	var texts []string
	for _, message := range requireSuccess(t, must(a.ListMessagesWithResponse(t.Context(), jobID, params))).JSON200.Items {
		texts = append(texts, message.Text)
	}
	return texts
}

func TestListMessages_ReturnsBothPartiesNewestFirst(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, " At the door "))
	requireSuccess(t, ride.driver.sendChatMessage(ride.ID, "Two minutes"))

	assert.Equal(t, []string{"Two minutes", "At the door"}, ride.customer.listMessageTexts(ride.ID, nil))
}

func TestListMessages_ShowsIdempotencyKeyOnlyToSender(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, "At the door", withIdempotencyKey("message-1")))

	senderList := must(ride.customer.ListMessagesWithResponse(t.Context(), ride.ID, nil)).JSON200
	recipientList := must(ride.driver.ListMessagesWithResponse(t.Context(), ride.ID, nil)).JSON200

	assert.Equal(t, new("message-1"), senderList.Items[0].IdempotencyKey)
	assert.Nil(t, recipientList.Items[0].IdempotencyKey)
}

func TestListMessages_ContinuesAfterCursor(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, "First"))
	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, "Second"))

	firstPage := must(ride.driver.ListMessagesWithResponse(t.Context(), ride.ID, &api.ListMessagesParams{Limit: new(1)})).JSON200

	assert.Equal(t, []string{"First"}, ride.driver.listMessageTexts(ride.ID, &api.ListMessagesParams{Cursor: firstPage.NextCursor}))
}

func TestListMessages_HidesEarlierConversationFromReplacementDriver(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, "The door code is 4321"))
	replacement := server.createOnlineDriver(3000)

	requireSuccess(t, ride.requestWithdrawal(api.WithdrawalRequest{Reason: new("Flat tyre")}))
	replacement.acceptPendingOffer()

	assert.Empty(t, replacement.listMessageTexts(ride.ID, nil))
	assert.Zero(t, replacement.getJob(ride.ID).UnreadMessageCount)
}

func TestListMessages_RejectsRestaurant(t *testing.T) {
	t.Parallel()
	order := createTestServer(t).createAssignedOrder()

	response := must(order.owner.ListMessagesWithResponse(t.Context(), order.ID, nil))

	requireError(t, response, http.StatusNotFound, "not_found")
}

func TestCreateMessage_SendsEventToRecipient(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	socket := ride.driver.openSocket()

	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, "At the door"))

	assert.Equal(t, ride.ID, waitForEvent[api.JobReference](socket, "message:new").JobID)
}

func TestCreateMessage_KeepsOneInboxRowWithLatestText(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()

	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, "First"))
	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, "Second"))

	require.Equal(t, 1, server.countRows("notifications WHERE category = 'message'"))
	assert.Equal(t, "“Second”", ride.driver.getInbox().Items[0].Body)
}

func TestCreateMessage_RetryWithoutStoredResponseCreatesNoDuplicate(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, "At the door", withIdempotencyKey("message-1")))
	server.executeSQL("DELETE FROM idempotency_records")

	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, "At the door", withIdempotencyKey("message-1")))

	assert.Equal(t, []string{"At the door"}, ride.driver.listMessageTexts(ride.ID, nil))
}

func TestCreateMessage_RejectsBlankText(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()

	assert.Equal(t, http.StatusBadRequest, ride.customer.sendChatMessage(ride.ID, " \n ").StatusCode())
}

func TestCreateMessage_RejectsJobWithoutDriver(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createOnlineDriver(2000)
	customer := server.createAccount("Ana Pereira")
	ride := customer.createJob(buildRideRequest())

	requireError(t, customer.sendChatMessage(ride.ID, "Hello"), http.StatusConflict, "chat_closed")
}

func TestChat_IsReadOnlyAfterCompletion(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, "At the door"))

	ride.finishRide()

	requireError(t, ride.driver.sendChatMessage(ride.ID, "Bye"), http.StatusConflict, "chat_closed")
	assert.Equal(t, []string{"At the door"}, ride.driver.listMessageTexts(ride.ID, nil))
}

func TestMarkMessagesRead_ClearsOnlyReadersUnreadCount(t *testing.T) {
	t.Parallel()
	ride := createTestServer(t).createAcceptedRide()
	requireSuccess(t, ride.customer.sendChatMessage(ride.ID, "At the door"))
	requireSuccess(t, ride.driver.sendChatMessage(ride.ID, "Two minutes"))

	requireSuccess(t, must(ride.driver.MarkMessagesReadWithResponse(t.Context(), ride.ID)))

	assert.Zero(t, ride.driver.getJob(ride.ID).UnreadMessageCount)
	assert.Equal(t, 1, ride.customer.getJob(ride.ID).UnreadMessageCount)
}
