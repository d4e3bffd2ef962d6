package fault

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

// history is everything that the invariants are checked against.
type history struct {
	observations
	jobs             []storedJob
	activeJobSamples []storedJob
	// events holds the events of all jobs, in the order of their insertion.
	events           []storedEvent
	storedWrites     []write
	earningsByDriver map[uuid.UUID]int64
	// fleetEarnings is the total of the fleet to which every driver belongs.
	fleetEarnings int64
}

type storedJob struct {
	ID                        uuid.UUID
	Label                     string
	Type                      string
	Status                    string
	CustomerID                uuid.UUID
	DriverID                  *uuid.UUID
	HasDeadline               bool
	FareFinal                 int64
	CustomerNotificationCount int
}

type storedEvent struct {
	JobID  uuid.UUID
	Status string
	// ActorID is uuid.Nil for the server.
	ActorID uuid.UUID
}

const selectJobs = `
	SELECT id, drop_text, type, status, customer_id, driver_id, deadline_at IS NOT NULL, coalesce(fare_final, 0),
		(SELECT count(*) FROM notifications
			WHERE profile_id = jobs.customer_id AND job_id = jobs.id AND category = 'job' AND kind <> 'order_ready')
	FROM jobs`

const selectEvents = `SELECT job_id, status, actor_id FROM job_events ORDER BY sequence_number`

const selectStoredWrites = `
	SELECT job_id, actor_id, status FROM job_events WHERE actor_id IS NOT NULL
	UNION ALL SELECT job_id, driver_id, 'declined' FROM offers WHERE result = 'declined'
	UNION ALL SELECT job_id, sender_id, 'message' FROM job_messages
	UNION ALL SELECT job_id, author_id, 'rating' FROM job_ratings
	UNION ALL SELECT job_id, driver_id, 'wrong_drop_code' FROM drop_code_attempts JOIN jobs ON jobs.id = job_id
	UNION ALL SELECT job_id, owner_id, 'ready' FROM food_orders
		JOIN jobs ON jobs.id = job_id JOIN restaurants ON restaurants.id = restaurant_id WHERE restaurant_status = 'ready'`

// loadHistory reads the jobs from the database and the earnings from the API.
func (w *workload) loadHistory(t *testing.T) history {
	t.Helper()
	loaded := history{
		observations:     w.recorder.copyObservations(),
		activeJobSamples: w.activeJobSamples,
		earningsByDriver: map[uuid.UUID]int64{},
		fleetEarnings:    requireResponse[api.Earnings](t, w.fleet.owner, buildGet(w.fleet.path+"/earnings")).Total,
	}
	for _, driver := range w.drivers {
		loaded.earningsByDriver[driver.id] = requireResponse[api.Earnings](t, driver, buildGet("/me/driver/earnings")).Total
	}
	var err error
	loaded.jobs, err = queryRows[storedJob](t.Context(), w.database, selectJobs)
	require.NoError(t, err)
	loaded.events, err = queryRows[storedEvent](t.Context(), w.database, selectEvents)
	require.NoError(t, err)
	loaded.storedWrites, err = queryRows[write](t.Context(), w.database, selectStoredWrites)
	require.NoError(t, err)
	return loaded
}

func queryRows[Row any](ctx context.Context, database *pgxpool.Pool, query string) ([]Row, error) {
	rows, err := database.Query(ctx, query)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
}
