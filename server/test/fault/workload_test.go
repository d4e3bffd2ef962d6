package fault

import (
	"fmt"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestWorkload_KeepsInvariantsUnderFaults(t *testing.T) {
	t.Parallel()
	t.Logf("-seed %d -jobs %d -kills %d", *seed, *jobCount, *killCount)
	workload := createWorkload(t, startCluster(t, productionBinary, failingPushBinary))

	require.NoError(t, workload.runJobs(t.Context()))

	result := workload.loadHistory(t)
	logSummary(t, result)
	assert.Equal(t, *jobCount, len(result.jobs), "stored job count")
	for invariant, findViolations := range checkersByInvariant {
		assert.Empty(t, findViolations(result), invariant)
	}
	assert.Empty(t, result.serverErrors)
	assertCoverage(t, result)
}

// assertCoverage fails a run that omitted a fault, or completed no job of one type.
func assertCoverage(t *testing.T, result history) {
	t.Helper()
	assert.Equal(t, *killCount, result.counters[counterKills])
	for _, name := range faultCounters {
		assert.Positive(t, result.counters[name], name)
	}
	for _, jobType := range jobTypes {
		isCompleted := func(job storedJob) bool { return job.Type == string(jobType) && job.Status == "completed" }
		assert.True(t, slices.ContainsFunc(result.jobs, isCompleted), "no %s job is completed", jobType)
	}
}

func logSummary(t *testing.T, result history) {
	t.Helper()
	counters := maps.Clone(result.counters)
	counters["acknowledged writes"] = len(result.acknowledgedWrites)
	counters["earnings in minor units"] = int(result.fleetEarnings)
	for _, job := range result.jobs {
		counters[fmt.Sprintf("jobs %s: %s", job.Status, job.Type)]++
	}
	for _, name := range slices.Sorted(maps.Keys(counters)) {
		t.Logf("%9d %s", counters[name], name)
	}
}
