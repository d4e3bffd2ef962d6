package test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
	"vaiven/internal/admin"
)

func (s *testServer) createAdminService() *admin.Service {
	return s.app.NewAdminService("marta")
}

func (s *testServer) requireAuditRecord(action string, subjectID uuid.UUID) {
	s.t.Helper()
	require.Positive(s.t, s.countRows("audit_records WHERE operator = 'marta' AND action = $1 AND subject_id = $2", action, subjectID))
}

func TestAdminFindJobs_MatchesIDAndTypedReference(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()

	for _, query := range []string{ride.ID.String(), "#" + strings.ToLower(ride.Reference)} {
		reports := must(server.createAdminService().FindJobs(t.Context(), query))

		require.Len(t, reports, 1)
		assert.Equal(t, &ride.driver.ID, reports[0].DriverID)
		assert.Len(t, reports[0].Events, 2)
	}
	server.requireAuditRecord("find-job", ride.ID)
}

func TestAdminFindJobs_OmitsDropCode(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	parcel := server.createPickedUpParcel()

	reports := must(server.createAdminService().FindJobs(t.Context(), parcel.ID.String()))

	assert.NotContains(t, string(must(json.Marshal(reports))), `:"`+*parcel.DropCode+`"`)
}

func TestAdminFindAccount_MatchesIDAndTypedPhone(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.signIn("+12025550142")
	job := customer.createJob(buildRideRequest())

	for _, query := range []string{customer.ID.String(), "+1 (202) 555-0142"} {
		report := must(server.createAdminService().FindAccount(t.Context(), query))

		require.Len(t, report.LatestJobs, 1)
		assert.Equal(t, job.ID, report.LatestJobs[0].ID)
	}
	server.requireAuditRecord("find-account", customer.ID)
}

func TestAdminResetDropCode_UnblocksCompletion(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	parcel := server.createPickedUpParcel()
	server.executeSQL("UPDATE jobs SET drop_code = '1234'")
	for range 3 {
		parcel.requestCompletion(api.CompletionRequest{DropCode: new("9999")})
	}
	requireError(t, parcel.requestCompletion(api.CompletionRequest{DropCode: new("1234")}), http.StatusConflict, "drop_code_blocked")

	must(server.createAdminService().ResetDropCode(t.Context(), parcel.ID))

	requireSuccess(t, parcel.requestCompletion(api.CompletionRequest{DropCode: new("1234")}))
	server.requireAuditRecord("reset-drop-code", parcel.ID)
}

func TestAdminCancelJob_CancelsWithoutFee(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()

	must(server.createAdminService().CancelJob(t.Context(), ride.ID, "Road closed"))

	job := ride.customer.getJob(ride.ID)
	assert.Equal(t, new(api.CancelCauseHost), job.CancelCause)
	assert.Zero(t, job.CancellationFee)
	server.requireAuditRecord("cancel-job", ride.ID)
}

func TestAdminSuspendAccount_BlocksNewJobsUntilReinstated(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")

	must(server.createAdminService().SuspendAccount(t.Context(), customer.ID))
	requireError(t, customer.requestJob(buildRideRequest()), http.StatusForbidden, "account_suspended")

	must(server.createAdminService().ReinstateAccount(t.Context(), customer.ID))
	requireSuccess(t, customer.requestJob(buildRideRequest()))
	server.requireAuditRecord("reinstate-account", customer.ID)
}

func TestAdminSuspendAccount_SetsIdleDriverOffline(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(0)

	must(server.createAdminService().SuspendAccount(t.Context(), driver.ID))

	assert.False(t, driver.getDriverProfile().Online)
}

func TestAdminSuspendAccount_LetsActiveJobFinish(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()

	must(server.createAdminService().SuspendAccount(t.Context(), ride.driver.ID))

	assert.Equal(t, api.JobStatusCompleted, ride.finishRide().Status)
}

func TestAdminSuspendAccount_KeepsOwnedRestaurantClosed(t *testing.T) {
	t.Parallel()
	scenario := createOperationScenario(t)
	owner := scenario.callers["restaurantOwner"]
	restaurantID := *owner.getProfile().RestaurantID

	must(scenario.server.createAdminService().SuspendAccount(t.Context(), owner.ID))

	response := must(owner.UpdateRestaurantWithResponse(t.Context(), restaurantID, api.RestaurantUpdate{IsOpen: new(true)}))
	requireError(t, response, http.StatusForbidden, "account_suspended")
	assert.False(t, must(owner.GetRestaurantWithResponse(t.Context(), restaurantID, nil)).JSON200.IsOpen)
}

func TestAdminSuspendRestaurant_UnlistsItUntilReinstated(t *testing.T) {
	t.Parallel()
	scenario := createOperationScenario(t)
	restaurantID := uuid.MustParse(scenario.variables["restaurant"])
	listRestaurants := func() []api.Restaurant {
		params := &api.ListRestaurantsParams{Lat: pickupPoint.Lat, Lng: pickupPoint.Lng}
		return must(scenario.callers["customer"].ListRestaurantsWithResponse(t.Context(), params)).JSON200.Items
	}

	must(scenario.server.createAdminService().SuspendRestaurant(t.Context(), restaurantID))
	assert.Empty(t, listRestaurants())

	must(scenario.server.createAdminService().ReinstateRestaurant(t.Context(), restaurantID))
	assert.Len(t, listRestaurants(), 1)
	scenario.server.requireAuditRecord("suspend-restaurant", restaurantID)
}
