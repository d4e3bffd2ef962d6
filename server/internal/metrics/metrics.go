// Package metrics declares the Prometheus metrics of one server process.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the collectors and their registry.
type Metrics struct {
	OpenSockets     prometheus.Gauge
	QueueLagSeconds prometheus.Gauge

	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	timeToMatch     prometheus.Histogram
	matchCount      prometheus.Counter
	noDriverCount   prometheus.Counter
}

// New creates the metrics in a registry of their own.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	dispatchOutcomes := factory.NewCounterVec(prometheus.CounterOpts{
		Name: "vaiven_dispatch_outcomes_total",
		Help: "Finished dispatches by outcome: matched or no_driver.",
	}, []string{"outcome"})
	return &Metrics{
		registry: registry,
		OpenSockets: factory.NewGauge(prometheus.GaugeOpts{
			Name: "vaiven_open_sockets",
			Help: "WebSocket connections on this replica.",
		}),
		QueueLagSeconds: factory.NewGauge(prometheus.GaugeOpts{
			Name: "vaiven_queue_lag_seconds",
			Help: "Time since the oldest waiting background job became due.",
		}),
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "vaiven_http_request_duration_seconds",
			Help: "Duration of HTTP requests by OpenAPI operation and response status.",
		}, []string{"operation", "status"}),
		timeToMatch: factory.NewHistogram(prometheus.HistogramOpts{
			Name:    "vaiven_time_to_match_seconds",
			Help:    "Time from the start of dispatch to a driver's acceptance.",
			Buckets: []float64{1, 2, 5, 10, 20, 40, 60, 100, 200},
		}),
		// Both series exist from the start, so that a match rate of zero is not an empty query result.
		matchCount:    dispatchOutcomes.WithLabelValues("matched"),
		noDriverCount: dispatchOutcomes.WithLabelValues("no_driver"),
	}
}

// ObserveRequest records a finished HTTP request.
func (m *Metrics) ObserveRequest(operationID string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(operationID, strconv.Itoa(status)).Observe(duration.Seconds())
}

// ObserveMatch records a dispatch that ended with a driver's acceptance.
func (m *Metrics) ObserveMatch(timeToMatch time.Duration) {
	m.timeToMatch.Observe(timeToMatch.Seconds())
	m.matchCount.Inc()
}

// ObserveNoDriver records a dispatch that ended without a driver.
func (m *Metrics) ObserveNoDriver() {
	m.noDriverCount.Inc()
}

// NewHandler returns the scrape endpoint.
func (m *Metrics) NewHandler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{})
}
