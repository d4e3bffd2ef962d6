package fault

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// checkersByInvariant holds the functions that describe each violation of an invariant.
var checkersByInvariant = map[string]func(history) []string{
	"no acknowledged write is lost":           findLostWrites,
	"no write is repeated or reported failed": findUnacknowledgedWrites,
	"no job is duplicated":                    findDuplicatedJobs,
	"every active job has a deadline":         findJobsWithoutDeadline,
	"every assigned job has a driver":         findJobsWithoutDriver,
	"no driver holds two jobs":                findOverlappingAssignments,
	"events form a valid path":                findInvalidPaths,
	"transitions reach the inbox":             findMissingNotifications,
	"earnings equal the sum of final fares":   findWrongEarnings,
	"every job reaches a final status":        findUnfinishedJobs,
}

var (
	finalStatuses    = []string{"completed", "cancelled", "no_driver"}
	assignedStatuses = []string{"accepted", "arrived", "in_progress", "picked_up", "completed"}
)

// The valid event sequences follow docs/business-rules.md, not the server's transition table.
const (
	ridePath     = `requested( accepted( arrived)? requested)*( no_driver|( accepted( arrived( in_progress)?)?)? cancelled| accepted arrived in_progress completed)`
	deliveryPath = `requested( accepted requested)*( no_driver|( accepted( picked_up)?)? cancelled| accepted picked_up completed)`
)

var pathPatternsByJobType = map[string]*regexp.Regexp{
	"ride":   regexp.MustCompile(`^` + ridePath + `$`),
	"parcel": regexp.MustCompile(`^` + deliveryPath + `$`),
	"food":   regexp.MustCompile(`^placed (cancelled|` + deliveryPath + `)$`),
}

func findLostWrites(h history) []string {
	violations := describeExcessWrites(h.acknowledgedWrites, h.storedWrites)
	for _, job := range h.jobs {
		if fare, isAcknowledged := h.acknowledgedFares[job.ID]; isAcknowledged && fare != job.FareFinal {
			violations = append(violations, fmt.Sprintf("job %s: acknowledged fare %d, stored fare %d", job.ID, fare, job.FareFinal))
		}
	}
	return violations
}

// findUnacknowledgedWrites relies on the clients, which repeat every request until its outcome is known.
func findUnacknowledgedWrites(h history) []string {
	return describeExcessWrites(h.storedWrites, h.acknowledgedWrites)
}

// describeExcessWrites describes the multiset difference of writes and expectedWrites.
func describeExcessWrites(writes, expectedWrites []write) (violations []string) {
	remainingCounts := map[write]int{}
	for _, expected := range expectedWrites {
		remainingCounts[expected]++
	}
	for _, actual := range writes {
		if remainingCounts[actual]--; remainingCounts[actual] < 0 {
			violations = append(violations, fmt.Sprintf("job %s: %s by %s", actual.JobID, actual.Kind, actual.ActorID))
		}
	}
	return violations
}

func findDuplicatedJobs(h history) []string {
	jobCountsByLabel := map[string]int{}
	for _, job := range h.jobs {
		jobCountsByLabel[job.Label]++
	}
	return describeJobs(h.jobs, func(job storedJob) bool { return jobCountsByLabel[job.Label] > 1 })
}

func findJobsWithoutDeadline(h history) []string {
	return describeJobs(h.activeJobSamples, func(job storedJob) bool { return !job.HasDeadline })
}

func findJobsWithoutDriver(h history) []string {
	return describeJobs(slices.Concat(h.activeJobSamples, h.jobs), func(job storedJob) bool {
		return slices.Contains(assignedStatuses, job.Status) && job.DriverID == nil
	})
}

func findUnfinishedJobs(h history) []string {
	return describeJobs(h.jobs, func(job storedJob) bool { return !slices.Contains(finalStatuses, job.Status) })
}

// findOverlappingAssignments replays the events. A driver holds a job from its acceptance until it
// ends or returns to dispatch.
func findOverlappingAssignments(h history) (violations []string) {
	driverIDsByJob, jobIDsByDriver := map[uuid.UUID]uuid.UUID{}, map[uuid.UUID]uuid.UUID{}
	for _, event := range h.events {
		switch {
		case event.Status == "accepted":
			if heldJobID, holdsJob := jobIDsByDriver[event.ActorID]; holdsJob {
				violations = append(violations, fmt.Sprintf("driver %s accepted job %s during job %s", event.ActorID, event.JobID, heldJobID))
			}
			driverIDsByJob[event.JobID], jobIDsByDriver[event.ActorID] = event.ActorID, event.JobID
		case event.Status == "requested" || slices.Contains(finalStatuses, event.Status):
			delete(jobIDsByDriver, driverIDsByJob[event.JobID])
			delete(driverIDsByJob, event.JobID)
		}
	}
	return violations
}

func findInvalidPaths(h history) (violations []string) {
	statusesByJob := map[uuid.UUID][]string{}
	for _, event := range h.events {
		statusesByJob[event.JobID] = append(statusesByJob[event.JobID], event.Status)
	}
	for _, job := range h.jobs {
		path := strings.Join(statusesByJob[job.ID], " ")
		if !pathPatternsByJobType[job.Type].MatchString(path) || !strings.HasSuffix(path, job.Status) {
			violations = append(violations, fmt.Sprintf("%s %s has status %s and events %q", job.Type, job.ID, job.Status, path))
		}
	}
	return violations
}

// findMissingNotifications expects one inbox row for the customer per event of another actor.
func findMissingNotifications(h history) []string {
	actorIDsByJob := map[uuid.UUID][]uuid.UUID{}
	for _, event := range h.events {
		actorIDsByJob[event.JobID] = append(actorIDsByJob[event.JobID], event.ActorID)
	}
	return describeJobs(h.jobs, func(job storedJob) bool {
		otherActorIDs := slices.DeleteFunc(actorIDsByJob[job.ID], func(actorID uuid.UUID) bool { return actorID == job.CustomerID })
		return job.CustomerNotificationCount != len(otherActorIDs)
	})
}

func findWrongEarnings(h history) (violations []string) {
	var fareSum int64
	fareSumsByDriver := map[uuid.UUID]int64{}
	for _, job := range h.jobs {
		fareSum += job.FareFinal
		if job.DriverID != nil {
			fareSumsByDriver[*job.DriverID] += job.FareFinal
		}
	}
	for driverID, earnings := range h.earningsByDriver {
		if earnings != fareSumsByDriver[driverID] {
			violations = append(violations, fmt.Sprintf("driver %s: earnings %d, final fares %d", driverID, earnings, fareSumsByDriver[driverID]))
		}
	}
	if h.fleetEarnings != fareSum {
		violations = append(violations, fmt.Sprintf("fleet: earnings %d, final fares %d", h.fleetEarnings, fareSum))
	}
	return violations
}

func describeJobs(jobs []storedJob, isViolation func(storedJob) bool) (violations []string) {
	for _, job := range jobs {
		if isViolation(job) {
			violations = append(violations, fmt.Sprintf("%+v", job))
		}
	}
	return violations
}
