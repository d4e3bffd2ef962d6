//go:build valhalla

package geo_test

import (
	"bufio"
	"log/slog"
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"vaiven/internal/geo"
)

// startValhalla runs the real engine of dev/roads, which needs `npm ci --prefix dev/roads` first.
func startValhalla(t *testing.T) *geo.ValhallaRouter {
	t.Helper()
	command := exec.CommandContext(t.Context(), "node", "../../../dev/roads/server.js")
	command.Env = append(os.Environ(), "PORT=0")
	command.Stderr = t.Output()
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	for scanner := bufio.NewScanner(output); scanner.Scan(); {
		if baseURL, isListening := strings.CutPrefix(scanner.Text(), "VALHALLA_URL="); isListening {
			return geo.NewValhallaRouter(baseURL, slog.New(slog.NewTextHandler(t.Output(), nil)))
		}
	}
	require.FailNow(t, "dev/roads/server.js exited before it printed VALHALLA_URL")
	return nil
}

func TestValhallaEngine_FollowsRoadsBetweenEndpoints(t *testing.T) {
	route, err := startValhalla(t).CalculateRoute(t.Context(), plazaIndependencia, tresCruces)

	require.NoError(t, err)
	detourRatio := float64(route.DistanceM) / geo.CalculateDistanceM(plazaIndependencia, tresCruces)
	assert.InDelta(t, 1.3, detourRatio, 0.28)
	assert.Positive(t, route.DurationS)
	assert.Less(t, geo.CalculateDistanceM(plazaIndependencia, route.Points[0]), 150.0)
	assert.Less(t, geo.CalculateDistanceM(tresCruces, route.Points[len(route.Points)-1]), 150.0)
}

func TestValhallaEngine_FindsNoRouteToPointOffTheMap(t *testing.T) {
	pointInRiver := geo.OffsetPoint(plazaIndependencia, 180, 5000)

	_, err := startValhalla(t).CalculateRoute(t.Context(), plazaIndependencia, pointInRiver)

	assert.ErrorIs(t, err, geo.ErrRouteNotFound)
}

func TestValhallaEngine_RoutesFromPointToItself(t *testing.T) {
	route, err := startValhalla(t).CalculateRoute(t.Context(), tresCruces, tresCruces)

	require.NoError(t, err)
	assert.Zero(t, route.DistanceM)
}

func TestValhallaEngine_ServesConcurrentRequests(t *testing.T) {
	router := startValhalla(t)
	var group errgroup.Group

	for bearing := 0.0; bearing < 360; bearing += 10 {
		group.Go(func() error {
			_, err := router.CalculateRoute(t.Context(), plazaIndependencia, geo.OffsetPoint(tresCruces, bearing, 1000))
			return err
		})
	}

	assert.NoError(t, group.Wait())
}
