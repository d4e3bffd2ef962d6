package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/app"
)

func TestGetConfig_ReturnsHostSettings(t *testing.T) {
	t.Parallel()
	server := createTestServer(t,
		withSetting("CURRENCY", "CLP"), withSetting("TIME_ZONE", "America/Santiago"), withSetting("PHONE_REGION", "CL"),
		withDependencies(func(d *app.Dependencies) { d.SMSSender = nil }),
	)

	response := must(server.anonymous.GetConfigWithResponse(t.Context()))

	assert.Equal(t, &api.Config{
		Currency:         "CLP",
		CurrencySymbol:   "$",
		CurrencyDecimals: 0,
		TimeZone:         "America/Santiago",
		PhoneRegion:      "CL",
		MapCenter:        api.Point(server.app.Geocoder.GetMapCenter()),
		SupportContact:   "support@example.com",
		SignInMethods:    []api.SignInMethod{api.SignInMethodEmail},
	}, response.JSON200)
}

func TestHealth_OnlyReadinessDependsOnDatabase(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	requireSuccess(t, must(server.anonymous.GetReadinessWithResponse(t.Context())))

	server.app.Store.Close()

	requireSuccess(t, must(server.anonymous.GetHealthWithResponse(t.Context())))
	requireSuccess(t, must(server.anonymous.ProbeHealthWithResponse(t.Context())))
	requireError(t, must(server.anonymous.GetReadinessWithResponse(t.Context())), http.StatusServiceUnavailable, "service_unavailable")
}

func TestShutdown_LetsRunningRequestFinish(t *testing.T) {
	t.Parallel()
	gatewayCalled, gatewayReleased := make(chan struct{}), make(chan struct{})
	server := createServerWithSMSGateway(t, func(http.ResponseWriter, *http.Request) {
		close(gatewayCalled)
		<-gatewayReleased
	})
	go func() {
		<-gatewayCalled
		server.stop()
	}()
	responses := make(chan apiResponse)
	go func() { responses <- server.sendCodeRequest(signInPhone) }()

	waitUntil(t, func() bool {
		_, err := server.anonymous.GetHealthWithResponse(t.Context())
		return err != nil
	})
	close(gatewayReleased)

	requireSuccess(t, <-responses)
}

func TestCORS_AllowsOnlyConfiguredOrigin(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withDependencies(func(d *app.Dependencies) { d.AllowedOrigins = []string{"http://localhost:8081"} }))
	getAllowedOrigin := func(origin string) string {
		return server.sendRawRequest("", http.MethodGet, "/config", "", withHeader("Origin", origin)).header.Get("Access-Control-Allow-Origin")
	}

	assert.Equal(t, "http://localhost:8081", getAllowedOrigin("http://localhost:8081"))
	assert.Empty(t, getAllowedOrigin("http://localhost:9000"))
}
