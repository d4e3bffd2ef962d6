package metrics

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMetrics_ExportMatchCountBeforeFirstMatch(t *testing.T) {
	t.Parallel()

	assert.HTTPBodyContains(t, New().NewHandler().ServeHTTP, http.MethodGet, "/metrics", nil, `vaiven_dispatch_outcomes_total{outcome="matched"} 0`)
}
