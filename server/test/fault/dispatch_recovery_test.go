package fault

import (
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

// offeredRide is a ride whose offer is pending, and the one driver who can get the next offer.
type offeredRide struct {
	offer      receivedOffer
	nextDriver *account
}

func (c *cluster) createOfferedRide(t *testing.T) offeredRide {
	t.Helper()
	drivers := c.createFleet(t)
	firstDriver, nextDriver := drivers.addOnlineDriver(t, api.DriverKindDriver), drivers.addDriver(t, api.DriverKindDriver)
	requireResponse[api.Job](t, c.createAccount(t), buildRideCreation())
	offer := firstDriver.waitForOffer(t)
	nextDriver.goOnline(t, api.DriverKindDriver)
	return offeredRide{offer: receivedOffer{Offer: offer, driver: firstDriver}, nextDriver: nextDriver}
}

// blockDispatch calls run while a row lock stops every dispatch to driver before its commit.
func (c *cluster) blockDispatch(t *testing.T, driver *account, run func()) {
	t.Helper()
	require.NoError(t, pgx.BeginFunc(t.Context(), c.database, func(tx pgx.Tx) error {
		_, err := tx.Exec(t.Context(), "SELECT FROM driver_profiles WHERE profile_id = $1 FOR NO KEY UPDATE", driver.id)
		require.NoError(t, err)
		run()
		return nil
	}))
}

// waitForRow waits until source, a table name followed by a WHERE clause, has a row.
func (c *cluster) waitForRow(t *testing.T, source string) {
	t.Helper()
	require.Eventually(t, func() bool {
		return c.database.QueryRow(t.Context(), "SELECT FROM "+source).Scan() == nil
	}, waitTimeout, retryInterval, source)
}

func (c *cluster) waitForBlockedDispatch(t *testing.T) {
	t.Helper()
	c.waitForRow(t, "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%driver_profiles%'")
}

func TestDispatch_ResumesWithinFiveSecondsOfRestartAfterKillDuringOfferExpiry(t *testing.T) {
	t.Parallel()
	servers := startCluster(t, productionBinary)
	server, ride := servers.replicas[0], servers.createOfferedRide(t)
	servers.blockDispatch(t, ride.nextDriver, func() {
		// River would rescue this job only after an hour.
		servers.waitForRow(t, "river_job WHERE kind = 'job_deadline' AND state = 'running'")
		servers.waitForBlockedDispatch(t)
		require.NoError(t, server.killProcess())
	})

	require.NoError(t, server.startProcess())

	nextOffer := ride.nextDriver.waitForOffer(t)
	// Both times come from the server, so the delays of the test process do not count.
	var offeredAt time.Time
	row := servers.database.QueryRow(t.Context(), "SELECT expires_at - interval '20 seconds' FROM offers WHERE id = $1", nextOffer.ID)
	require.NoError(t, row.Scan(&offeredAt))
	assert.WithinDuration(t, server.listening.Load().Time, offeredAt, 5*time.Second)
}

// SIGSTOP simulates a host that loses power: the replica's database connections stay open.
func TestDispatch_ResumesWhenReplicaFreezesInTransaction(t *testing.T) {
	t.Parallel()
	servers := startCluster(t, productionBinary, productionBinary)
	frozenServer, otherServer := servers.replicas[0], servers.replicas[1]
	require.NoError(t, otherServer.killProcess())
	ride := servers.createOfferedRide(t)
	servers.blockDispatch(t, ride.nextDriver, func() {
		decline := buildPost("/offers/"+ride.offer.ID.String()+"/decline", emptyBody)
		servers.devices.Go(func() { _, _ = ride.offer.driver.sendOnce(t.Context(), decline, uuid.NewString()) })
		servers.waitForBlockedDispatch(t)
		require.NoError(t, frozenServer.command.Process.Signal(syscall.SIGSTOP))
		frozenServer.listening.Store(nil)
	})

	require.NoError(t, otherServer.startProcess())

	assert.Equal(t, ride.offer.JobID, ride.nextDriver.waitForOffer(t).JobID)
}
