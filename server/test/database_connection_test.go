package test

import (
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/realtime"
)

func TestTerminatedConnection_FailsRequestAsUnavailableAndAllowsRetry(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	creation := customer.startBlockedCreation()

	server.terminateConnections("wait_event_type = 'Lock'")

	requireError(t, creation.commitAndGetResponse(), http.StatusServiceUnavailable, "service_unavailable")
	requireSuccess(t, customer.createSavedAddress(withRepeatedKey))
}

func TestTerminatedConnection_LosesNoQueuedEvent(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createAccount("Diego")
	socket := driver.openSocket()
	store := must(db.Open(t.Context(), server.config.DatabaseURL))
	defer store.Close()
	publisher := realtime.NewPublisher(store, slog.Default())
	publisher.Publish(realtime.Event{Type: "driver:update", Data: api.DriverUpdate{Online: true}}, driver.ID)

	server.terminateConnections("application_name = $1", store.Pool.Config().ConnConfig.RuntimeParams["application_name"])
	publisher.Flush(t.Context())

	assert.True(t, waitForEvent[api.DriverUpdate](socket, "driver:update").Online)
}

// terminateConnections ends the connections to the test's database that meet condition, and waits for their exit.
func (s *testServer) terminateConnections(condition string, arguments ...any) {
	s.executeSQL("SELECT pg_terminate_backend(pid, 20000) FROM pg_stat_activity WHERE datname = current_database() AND "+condition, arguments...)
}
