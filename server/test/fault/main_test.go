// Package fault tests real server processes on one database while it injects faults.
// docs/hosting.md gives the command of the long run.
package fault

import (
	"context"
	"flag"
	"fmt"
	"log"
	"os"
	"os/exec"
	"testing"
	"time"

	_ "vaiven/internal/app" // A change of the server must invalidate this package's cached test result.
)

const (
	// waitTimeout bounds every wait. It is far above any expected duration, so that load fails no test.
	waitTimeout   = 2 * time.Minute
	retryInterval = 100 * time.Millisecond
	pollInterval  = time.Second
)

var (
	seed      = flag.Uint64("seed", 1, "seed of the job plans and the faults")
	jobCount  = flag.Int("jobs", planCycleLength, "number of jobs")
	killCount = flag.Int("kills", 4, "number of SIGKILLs, and of database connection terminations")

	binaryDirectory string
)

func TestMain(m *testing.M) {
	if err := buildBinaries(); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(binaryDirectory)
	m.Run()
}

func buildBinaries() (err error) {
	if binaryDirectory, err = os.MkdirTemp("", "vaiven-fault-"); err != nil {
		return err
	}
	build := exec.Command("go", "build", "-buildvcs=false", "-o", binaryDirectory, "vaiven/cmd/vaiven", "vaiven/test/fault/failingpush")
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("build server binaries: %w\n%s", err, output)
	}
	return nil
}

// waitForDuration returns an error if ctx ends before duration has passed.
func waitForDuration(ctx context.Context, duration time.Duration) error {
	select {
	case <-time.After(duration):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
