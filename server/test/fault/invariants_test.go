package fault

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// buildValidHistory returns two parcels that one partner delivered in sequence.
func buildValidHistory() history {
	customerID, partnerID := uuid.New(), uuid.New()
	valid := history{earningsByDriver: map[uuid.UUID]int64{partnerID: 22000}, fleetEarnings: 22000}
	valid.acknowledgedFares = map[uuid.UUID]int64{}
	for _, label := range []string{"Job 0", "Job 1"} {
		jobID := uuid.New()
		valid.jobs = append(valid.jobs, storedJob{
			ID: jobID, Label: label, Type: "parcel", Status: "completed",
			CustomerID: customerID, DriverID: &partnerID, FareFinal: 11000, CustomerNotificationCount: 3,
		})
		valid.activeJobSamples = append(valid.activeJobSamples, storedJob{ID: jobID, Status: "accepted", DriverID: &partnerID, HasDeadline: true})
		valid.acknowledgedFares[jobID] = 11000
		valid.events = append(valid.events, storedEvent{JobID: jobID, Status: "requested", ActorID: customerID})
		for _, status := range []string{"accepted", "picked_up", "completed"} {
			valid.events = append(valid.events, storedEvent{JobID: jobID, Status: status, ActorID: partnerID})
		}
	}
	for _, event := range valid.events {
		valid.storedWrites = append(valid.storedWrites, write{JobID: event.JobID, ActorID: event.ActorID, Kind: event.Status})
	}
	valid.acknowledgedWrites = slices.Clone(valid.storedWrites)
	return valid
}

var corruptionsByInvariant = map[string][]func(*history){
	"no acknowledged write is lost": {
		func(h *history) { h.storedWrites = h.storedWrites[1:] },
		func(h *history) { h.jobs[0].FareFinal++ },
	},
	"no write is repeated or reported failed": {
		func(h *history) { h.storedWrites = append(h.storedWrites, h.storedWrites[0]) },
		func(h *history) { h.acknowledgedWrites = h.acknowledgedWrites[1:] },
	},
	"no job is duplicated":            {func(h *history) { h.jobs[1].Label = h.jobs[0].Label }},
	"every active job has a deadline": {func(h *history) { h.activeJobSamples[0].HasDeadline = false }},
	"every assigned job has a driver": {
		func(h *history) { h.activeJobSamples[0].DriverID = nil },
		func(h *history) { h.jobs[0].DriverID = nil },
	},
	"no driver holds two jobs": {
		// The first job's completion moves to the end. The final state stays the same.
		func(h *history) { h.events = slices.Concat(h.events[:3], h.events[4:], h.events[3:4]) },
	},
	"events form a valid path": {
		func(h *history) { h.events = slices.Delete(h.events, 2, 3) },
		func(h *history) { h.events = append(h.events, h.events[3]) },
		func(h *history) { h.jobs[0].Type = "ride" },
		func(h *history) { h.jobs[0].Type = "food" },
		func(h *history) { h.jobs[0].Status = "cancelled" },
	},
	"transitions reach the inbox": {func(h *history) { h.jobs[0].CustomerNotificationCount-- }},
	"earnings equal the sum of final fares": {
		func(h *history) { h.earningsByDriver[*h.jobs[0].DriverID]++ },
		func(h *history) { h.fleetEarnings++ },
	},
	"every job reaches a final status": {func(h *history) { h.jobs[0].Status = "picked_up" }},
}

func TestCheckers_DetectCorruptedHistory(t *testing.T) {
	t.Parallel()
	for invariant, findViolations := range checkersByInvariant {
		t.Run(invariant, func(t *testing.T) {
			require.Empty(t, findViolations(buildValidHistory()))
			require.NotEmpty(t, corruptionsByInvariant[invariant])

			for index, corruptHistory := range corruptionsByInvariant[invariant] {
				corrupted := buildValidHistory()
				corruptHistory(&corrupted)
				assert.NotEmpty(t, findViolations(corrupted), "corruption %d", index)
			}
		})
	}
}
