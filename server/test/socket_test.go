package test

import (
	"fmt"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/realtime"
)

func TestSocket_SelectsVersionSubprotocol(t *testing.T) {
	t.Parallel()
	socket := createTestServer(t).createAccount("Ana").openSocket()

	assert.Equal(t, "vaiven.v1", socket.connection.Subprotocol())
}

func TestSocket_ReceivesEventFromOtherReplica(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	replica := createTestServer(t, withSetting("DATABASE_URL", server.config.DatabaseURL))
	customer := server.createAccount("Ana")
	socket := replica.openSocket(customer.Token)

	server.createNotification(customer.ID)

	assert.Equal(t, customer.getInbox().Items[0], waitForEvent[api.Notification](socket, "notification:new"))
}

func TestSocket_ReceivesNoEventOfOtherAccount(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	socket := customer.openSocket()

	server.createNotification(server.createAccount("Eva").ID)
	server.createNotification(customer.ID)

	assert.Equal(t, customer.getInbox().Items[0], waitForEvent[api.Notification](socket, "notification:new"))
}

func TestSocket_ClosesOnlyOnDeviceThatSignsOut(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	firstDevice, secondDevice := server.signIn(signInPhone), server.signIn(signInPhone)
	firstSocket, secondSocket := firstDevice.openSocket(), secondDevice.openSocket()

	requireSuccess(t, must(firstDevice.SignOutWithResponse(t.Context())))

	assert.Equal(t, websocket.ClosePolicyViolation, firstSocket.waitForClose())
	server.createNotification(secondDevice.ID)
	waitForEvent[api.Notification](secondSocket, "notification:new")
}

func TestSocket_RejectsRevokedToken(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")
	requireSuccess(t, must(customer.SignOutWithResponse(t.Context())))

	assert.Equal(t, http.StatusUnauthorized, customer.server.getHandshakeStatus(customer.Token))
}

func TestSocket_ClosesAtRecheckWhenRevocationEventIsLost(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	socket := server.createAccount("Ana").openSocket()
	server.executeSQL("DELETE FROM sessions")

	server.advanceClock(time.Minute)

	assert.Equal(t, websocket.ClosePolicyViolation, socket.waitForClose())
}

func TestSocket_ClosesWhenTokenExpires(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	socket := server.createAccount("Ana").openSocket()

	server.advanceClock(tokenLifetime)

	assert.Equal(t, websocket.ClosePolicyViolation, socket.waitForClose())
}

func TestSocket_ClosesAndRecoversWhenListenConnectionIsLost(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	socket := customer.openSocket()

	server.executeSQL("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN vaiven_events'")

	assert.Equal(t, websocket.CloseServiceRestart, socket.waitForClose())
	waitUntil(t, func() bool { return server.getHandshakeStatus(customer.Token) == http.StatusSwitchingProtocols })
	reopenedSocket := customer.openSocket()
	server.createNotification(customer.ID)
	waitForEvent[api.Notification](reopenedSocket, "notification:new")
}

func TestSocket_ClosesWhenStalledWithoutDelayingOtherSockets(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	stalledAccount, otherAccount := server.createAccount("Ana"), server.createAccount("Eva")
	stalledConnection, _ := server.dialSocket(stalledAccount.Token)
	defer stalledConnection.Close()
	otherSocket := otherAccount.openSocket()

	// 14 MB exceeds the TCP buffers and the socket's queue. The events differ, because NOTIFY merges equal payloads.
	publisher := realtime.NewPublisher(server.app.Store, slog.Default())
	for index := range 2000 {
		publisher.Publish(realtime.Event{Data: fmt.Sprintf("%7000d", index)}, stalledAccount.ID)
	}
	publisher.Flush(t.Context())
	server.createNotification(otherAccount.ID)

	waitForEvent[api.Notification](otherSocket, "notification:new")
	err := stalledConnection.SetReadDeadline(time.Now().Add(waitTimeout))
	for err == nil {
		_, _, err = stalledConnection.ReadMessage()
	}
	// The close frame is missing if the server's write has timed out first.
	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater, websocket.CloseAbnormalClosure), err)
}

func TestSocket_ClosesOnShutdown(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	socket := server.createAccount("Ana").openSocket()

	server.stop()

	assert.Equal(t, websocket.CloseServiceRestart, socket.waitForClose())
}

func TestSocket_AllowsTenPerAccount(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")
	for range 10 {
		customer.openSocket()
	}

	assert.Equal(t, http.StatusTooManyRequests, customer.server.getHandshakeStatus(customer.Token))
}

func TestSocket_AllowsMaxSocketCountPerReplica(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withSetting("MAX_SOCKET_COUNT", "1"))
	server.createAccount("Ana").openSocket()

	assert.Equal(t, http.StatusServiceUnavailable, server.getHandshakeStatus(server.createAccount("Eva").Token))
}
