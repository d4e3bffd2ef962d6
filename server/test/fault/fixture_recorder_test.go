package fault

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// The counters of injected faults.
const (
	counterKills                 = "SIGKILLs"
	counterTerminatedConnections = "terminated database connections"
	counterDuplicatedRequests    = "duplicated requests"
	counterAbortedRequests       = "aborted requests"
	counterCancellationRaces     = "acceptances racing a cancellation"
	counterExpiryRaces           = "acceptances racing the expiry"
	counterDroppedSockets        = "dropped sockets"
	counterStalledSockets        = "stalled sockets"
	counterFailedSMS             = "failed SMS"
	counterFailedPushes          = "failed pushes"
)

var faultCounters = []string{
	counterKills, counterTerminatedConnections, counterDuplicatedRequests, counterAbortedRequests, counterCancellationRaces,
	counterExpiryRaces, counterDroppedSockets, counterStalledSockets, counterFailedSMS, counterFailedPushes,
}

// write is one change of a job by one account.
type write struct {
	JobID   uuid.UUID
	ActorID uuid.UUID
	// Kind is the job's new status, or one of the kinds in selectStoredWrites.
	Kind string
}

// observations is what the clients and the replicas' logs have shown.
type observations struct {
	counters           map[string]int
	acknowledgedWrites []write
	// acknowledgedFares holds the fareFinal of each completion response, by job id.
	acknowledgedFares map[uuid.UUID]int64
	serverErrors      []string
}

// recorder collects observations from concurrent goroutines.
type recorder struct {
	mutex    sync.Mutex
	observed observations
}

func newRecorder() *recorder {
	return &recorder{observed: observations{counters: map[string]int{}, acknowledgedFares: map[uuid.UUID]int64{}}}
}

func (r *recorder) incrementCounter(name string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.observed.counters[name]++
}

func (r *recorder) recordWrite(acknowledged write) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.observed.acknowledgedWrites = append(r.observed.acknowledgedWrites, acknowledged)
}

func (r *recorder) recordFare(jobID uuid.UUID, fare int64) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.observed.acknowledgedFares[jobID] = fare
}

func (r *recorder) recordServerError(logLine string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.observed.serverErrors = append(r.observed.serverErrors, logLine)
}

func (r *recorder) copyObservations() observations {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return observations{
		counters:           maps.Clone(r.observed.counters),
		acknowledgedWrites: slices.Clone(r.observed.acknowledgedWrites),
		acknowledgedFares:  maps.Clone(r.observed.acknowledgedFares),
		serverErrors:       slices.Clone(r.observed.serverErrors),
	}
}
