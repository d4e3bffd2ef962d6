package test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/notification"
)

func buildAccountNotification(profileID uuid.UUID) notification.Notification {
	return notification.Notification{ProfileID: profileID, Category: api.NotificationCategoryAccount, Kind: "account_reinstated"}
}

func (s *testServer) createNotification(profileID uuid.UUID) {
	s.t.Helper()
	require.NoError(s.t, s.app.Store.WithTx(s.t.Context(), func(tx *db.Tx) error {
		return s.app.Notifications.Notify(s.t.Context(), tx, buildAccountNotification(profileID))
	}))
}

func TestInbox_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	for range 3 {
		server.createNotification(customer.ID)
	}
	pushed := server.pushSender.getMessages(customer.ID)

	firstPage := must(customer.ListNotificationsWithResponse(t.Context(), &api.ListNotificationsParams{Limit: new(2)})).JSON200
	lastPage := must(customer.ListNotificationsWithResponse(t.Context(), &api.ListNotificationsParams{Cursor: firstPage.NextCursor})).JSON200

	assert.Equal(t, []api.Notification{pushed[2], pushed[1]}, firstPage.Items)
	assert.Equal(t, &api.NotificationList{Items: pushed[:1], UnreadCount: 3}, lastPage)
}

func TestInbox_RendersTextInRequestLanguage(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")

	server.createNotification(customer.ID)

	assert.Equal(t, "Account reinstated", customer.getInbox().Items[0].Title)
	assert.Equal(t, "Cuenta reactivada", customer.getInbox(withAcceptLanguage("es")).Items[0].Title)
}

func TestMarkNotificationRead_MarksOnlyThatNotification(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	server.createNotification(customer.ID)
	server.createNotification(customer.ID)

	requireSuccess(t, must(customer.MarkNotificationReadWithResponse(t.Context(), customer.getInbox().Items[0].ID)))

	inbox := customer.getInbox()
	assert.True(t, inbox.Items[0].Read)
	assert.Equal(t, 1, inbox.UnreadCount)
}

func TestMarkInboxRead_MarksOnlyOwnNotifications(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer, otherCustomer := server.createAccount("Ana"), server.createAccount("Eva")
	server.createNotification(customer.ID)
	server.createNotification(otherCustomer.ID)

	requireSuccess(t, must(customer.MarkInboxReadWithResponse(t.Context())))

	assert.Equal(t, 0, customer.getInbox().UnreadCount)
	assert.Equal(t, 1, otherCustomer.getInbox().UnreadCount)
}

func TestNotify_PushesOverSocketInProfileLanguage(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	customer.updateProfile(api.ProfileUpdate{Language: new(api.LanguageEs)})
	socket := customer.openSocket()

	server.createNotification(customer.ID)

	assert.Equal(t, "Cuenta reactivada", waitForEvent[api.Notification](socket, "notification:new").Title)
}

func TestNotify_KeepsInboxRowWhenPushFails(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	server.pushSender.setFailure(errors.New("push failed"))

	server.createNotification(customer.ID)

	assert.Len(t, customer.getInbox().Items, 1)
}

func TestNotify_SendsNoPushAfterRollback(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")

	err := server.app.Store.WithTx(t.Context(), func(tx *db.Tx) error {
		require.NoError(t, server.app.Notifications.Notify(t.Context(), tx, buildAccountNotification(customer.ID)))
		return errors.New("transaction failed")
	})

	require.Error(t, err)
	assert.Empty(t, server.pushSender.getMessages(customer.ID))
}
