package test

import (
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLog_ContainsRequestIDOfResponse(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	requestID := server.sendRawRequest("", http.MethodGet, "/config", "").header.Get("X-Request-Id")

	require.NotEmpty(t, requestID)
	expectedText := `"request_id":"` + requestID + `","operation":"getConfig","status":200`
	waitUntil(t, func() bool { return strings.Contains(server.logOutput.String(), expectedText) })
}

func TestLog_ContainsNoPersonalDataTokenOrCode(t *testing.T) {
	t.Parallel()
	scenario := createOperationScenario(t)
	sensitiveValues := []string{
		"Pereira", "Méndez", "example.com", "+1202555", "Sarandí", "Yaguaron", "green door", "Flat tyre", "SBA 9876", "-34.9",
		scenario.variables["sharePath"],
	}
	for _, caller := range scenario.callers {
		sensitiveValues = append(sensitiveValues, caller.Phone, caller.Token)
	}

	for _, testCase := range operationCases {
		scenario.sendAsAuthorizedCaller(testCase)
	}
	scenario.server.stop()

	logText := scenario.server.logOutput.String()
	require.Contains(t, logText, "searchAddresses")
	for _, value := range sensitiveValues {
		assert.NotContains(t, logText, value)
	}
	// The delimiters exclude digits inside timestamps and ids.
	assert.NotRegexp(t, scenario.expandVariables(`[" =]($signInCode|$emailCode|$dropCode)[" ]`), logText)
}

func TestReportLocation_WritesNoLogLineAndNeedsNoDatabase(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(0)
	server.app.Store.Close()

	requireSuccess(t, server.sendRawRequest(driver.Token, http.MethodPost, "/me/location", `{"lat": -34.9, "lng": -56.2}`))

	server.stop()
	assert.NotContains(t, server.logOutput.String(), "reportLocation")
}

func TestMetrics_ReportRequestsDispatchSocketsAndQueueLag(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withSetting("METRICS_ADDR", "127.0.0.1:0"))
	server.createAcceptedRide().customer.openSocket()
	server.createAccount("Eva").createJob(buildRideRequest())
	server.runScheduledTasks()
	metricsAddress := regexp.MustCompile(`"server":"metrics","address":"(.+?)"`).FindStringSubmatch(server.logOutput.String())[1]

	response, err := server.httpClient.Get("http://" + metricsAddress + "/metrics")

	require.NoError(t, err)
	defer response.Body.Close()
	metricsText := string(must(io.ReadAll(response.Body)))
	for _, expectedSample := range []string{
		`vaiven_http_request_duration_seconds_count{operation="acceptOffer",status="200"} 1`,
		`vaiven_dispatch_outcomes_total{outcome="matched"} 1`,
		`vaiven_dispatch_outcomes_total{outcome="no_driver"} 1`,
		`vaiven_time_to_match_seconds_count 1`,
		`vaiven_open_sockets 1`,
		`vaiven_queue_lag_seconds `,
	} {
		assert.Contains(t, metricsText, "\n"+expectedSample)
	}
}
