package fault

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
	"vaiven/internal/geo"
)

// This short test is not parallel, which lowers the package's peak count of database connections.
func TestTracking_FollowsDriverOnOtherReplica(t *testing.T) {
	servers := startCluster(t, productionBinary, productionBinary)
	customer, driver := servers.createAccount(t), servers.createFleet(t).addOnlineDriver(t, api.DriverKindDriver)
	customer.replicas, driver.replicas = servers.replicas[:1], servers.replicas[1:]
	socket, err := customer.dialSocket(t.Context())
	require.NoError(t, err)
	defer socket.Close()
	ride := requireResponse[api.Job](t, customer, buildRideCreation())
	require.Equal(t, api.JobStatusRequested, waitForEvent[api.JobUpdate](t, socket, "job:update").Status)

	requireResponse[api.Job](t, driver, buildPost("/offers/"+driver.waitForOffer(t).ID.String()+"/accept", emptyBody))
	reportedPoint := geo.OffsetPoint(pickupPoint, 90, 300)
	require.NoError(t, driver.reportPosition(t.Context(), reportedPoint))

	assert.Equal(t, api.JobUpdate{JobID: ride.ID, Status: api.JobStatusAccepted}, waitForEvent[api.JobUpdate](t, socket, "job:update"))
	position := waitForEvent[api.DriverPosition](t, socket, "driver:position")
	assert.Equal(t, reportedPoint, geo.Point{Lat: position.Lat, Lng: position.Lng})
}

// waitForEvent returns the data of the next event of eventType.
func waitForEvent[Data any](t *testing.T, socket *websocket.Conn, eventType string) Data {
	t.Helper()
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	var event socketEvent
	for event.Type != eventType {
		require.NoError(t, socket.ReadJSON(&event))
	}
	var data Data
	require.NoError(t, json.Unmarshal(event.Data, &data))
	return data
}
