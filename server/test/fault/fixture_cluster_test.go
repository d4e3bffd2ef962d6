package fault

import (
	"context"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/test/testdb"
)

const (
	productionBinary  = "vaiven"
	failingPushBinary = "failingpush"
)

// cluster is one database, an SMS gateway and the replicas that share them.
type cluster struct {
	replicas   []*replica
	database   *pgxpool.Pool
	gateway    *smsGateway
	httpClient *http.Client
	recorder   *recorder

	accountCount atomic.Uint64
	// devices counts the goroutines that run for accounts until the test's context ends.
	devices sync.WaitGroup
}

// startCluster starts one replica per element of binaryNames.
func startCluster(t *testing.T, binaryNames ...string) *cluster {
	t.Helper()
	databaseURL := testdb.CreateMigrated(t)
	database, err := pgxpool.New(t.Context(), databaseURL+"&application_name=fault-test")
	require.NoError(t, err)
	t.Cleanup(database.Close)

	c := &cluster{
		database:   database,
		httpClient: &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 100}},
		recorder:   newRecorder(),
	}
	c.gateway = &smsGateway{recorder: c.recorder, codeByPhone: map[string]string{}}
	gatewayServer := httptest.NewServer(c.gateway)
	t.Cleanup(gatewayServer.Close)

	environment := []string{
		"DATABASE_URL=" + databaseURL,
		"HTTP_ADDR=127.0.0.1:0",
		"JWT_SECRET=test-secret-with-at-least-32-bytes",
		"SUPPORT_CONTACT=support@example.com",
		"SMS_GATEWAY_URL=" + gatewayServer.URL,
		"UPLOAD_DIRECTORY=" + t.TempDir(),
		"REQUESTS_PER_MINUTE=1000000",
		"CODE_REQUESTS_PER_MINUTE=1000000",
	}
	for _, binaryName := range binaryNames {
		started := &replica{binaryName: binaryName, environment: environment, recorder: c.recorder}
		t.Cleanup(func() { assert.NoError(t, started.killProcess()) })
		require.NoError(t, started.startProcess())
		c.replicas = append(c.replicas, started)
	}
	t.Cleanup(c.devices.Wait)
	return c
}

// terminateConnections ends the replicas' connections to this cluster's database: all of them if
// stride is 1, and every second one if it is 2.
func (c *cluster) terminateConnections(ctx context.Context, stride int) error {
	result, err := c.database.Exec(ctx, `
		SELECT pg_terminate_backend(pid)
		FROM (
			SELECT pid, row_number() OVER (ORDER BY state_change DESC) - 1 AS index
			FROM pg_stat_activity
			WHERE datname = current_database() AND backend_type = 'client backend'
				AND application_name <> current_setting('application_name')
		) AS connections
		WHERE index % $1 = 0`, stride)
	for range result.RowsAffected() {
		c.recorder.incrementCounter(counterTerminatedConnections)
	}
	return err
}
