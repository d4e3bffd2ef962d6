package test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

// alternativeOperationIDs conflict with acceptOffer and acceptOrder, so they need a scenario of their own.
var alternativeOperationIDs = []string{"declineOffer", "rejectOrder"}

// simulateCrashAfterEachCommit leaves each later request's idempotency record as a process would that
// died directly after the handler's commit.
func (s *testServer) simulateCrashAfterEachCommit() {
	s.executeSQL(`
		CREATE FUNCTION fail_unless_transaction_has_written() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			ASSERT pg_current_xact_id_if_assigned() IS NOT NULL, 'simulated crash';
			RETURN NULL;
		END $$;
		CREATE TRIGGER simulate_crash BEFORE UPDATE OF response_status ON idempotency_records
			EXECUTE FUNCTION fail_unless_transaction_has_written();
		ALTER TABLE idempotency_records ALTER claimed_by SET DEFAULT 'crashed-process'`)
}

// startBlockedCreation returns once a creation with withRepeatedKey has its claim and waits for a lock.
func (a *account) startBlockedCreation() blockedRequest {
	return a.server.blockRequest("LOCK saved_addresses", func() apiResponse { return a.createSavedAddress(withRepeatedKey) })
}

func TestEveryOperation_SucceedsOnceWhenRetriedAfterCrash(t *testing.T) {
	t.Parallel()
	for _, runsAlternatives := range []bool{false, true} {
		scenario := createOperationScenario(t)
		scenario.server.simulateCrashAfterEachCommit()

		for _, testCase := range operationCases {
			operation := contractOperations[testCase.operationID]
			storesKey := operation.method != http.MethodGet && operation.method != http.MethodHead && operation.Extensions["x-idempotency"] != false
			if !storesKey || slices.Contains(alternativeOperationIDs, testCase.operationID) != runsAlternatives {
				continue
			}
			first := scenario.sendAsAuthorizedCaller(testCase, withIdempotencyKey(testCase.operationID))
			retry := scenario.sendAsAuthorizedCaller(testCase, withIdempotencyKey(testCase.operationID))

			if assert.Equal(t, first.status, retry.status, "%s: %s", testCase.operationID, retry.body) {
				assert.Equal(t, requireReference(t, first), requireReference(t, retry), testCase.operationID)
			}
		}
	}
}

func TestIdempotency_DoesNotReplayWrongDropCodeAsSuccessAfterCrash(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	parcel := server.createPickedUpParcel()
	server.simulateCrashAfterEachCommit()
	parcel.enterWrongCode(withRepeatedKey)
	server.executeSQL("DROP TRIGGER simulate_crash ON idempotency_records")

	retry := parcel.enterWrongCode(withRepeatedKey)

	assert.Equal(t, 2, *requireError(t, retry, http.StatusBadRequest, "wrong_drop_code").Details.RemainingAttemptCount)
}

func TestIdempotency_ReportsUnstoredRejectionAsServerError(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	server.simulateCrashAfterEachCommit()

	requireError(t, ride.customer.requestJob(buildRideRequest()), http.StatusInternalServerError, "internal_error")
}

func TestIdempotency_ReplaysETACalculatedAfterCommit(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(2000)
	server.createAccount("Ana").createJob(buildRideRequest())
	offerID := driver.getPendingOffer().ID

	first := must(driver.AcceptOfferWithResponse(t.Context(), offerID, withRepeatedKey))
	repeat := must(driver.AcceptOfferWithResponse(t.Context(), offerID, withRepeatedKey))

	require.NotNil(t, first.JSON200.DriverPosition.EtaS)
	assert.Equal(t, first.JSON200, repeat.JSON200)
}

func TestIdempotency_RejectsRepeatWhileOtherReplicaRunsRequest(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	otherDevice := createTestServer(t, withSetting("DATABASE_URL", server.config.DatabaseURL)).signIn(customer.Phone)
	creation := customer.startBlockedCreation()

	repeat := otherDevice.createSavedAddress(withRepeatedKey)

	requireSuccess(t, creation.commitAndGetResponse())
	requireError(t, repeat, http.StatusConflict, "request_in_progress")
}

func TestIdempotency_CommitsOnceWhenRetryTakesOverStalledRequest(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	creation := customer.startBlockedCreation()
	server.clock.Advance(15 * time.Second)

	retryStatuses := make(chan int, 1)
	go func() { retryStatuses <- customer.createSavedAddress(withRepeatedKey).StatusCode() }()
	server.waitForBlockedStatements(2)

	assert.Equal(t, http.StatusCreated, creation.commitAndGetResponse().StatusCode())
	assert.Equal(t, http.StatusServiceUnavailable, <-retryStatuses)
	assert.Equal(t, []api.SavedAddress{*customer.createSavedAddress(withRepeatedKey).JSON201}, customer.listSavedAddresses())
}

func TestIdempotency_CreatesOneJobWhenRetryTakesOverStalledRequest(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	requestParcel := func() apiResponse { return customer.requestJob(buildParcelRequest(), withRepeatedKey) }
	creation := server.blockRequest("LOCK parcel_details", requestParcel)
	server.clock.Advance(15 * time.Second)

	retryResponses := make(chan apiResponse, 1)
	go func() { retryResponses <- requestParcel() }()
	server.waitForBlockedStatements(2)

	requireSuccess(t, creation.commitAndGetResponse())
	requireError(t, <-retryResponses, http.StatusServiceUnavailable, "service_unavailable")
	requireSuccess(t, requestParcel())
	assert.Equal(t, 1, server.countRows("jobs"))
}

func TestIdempotency_KeepsRunningClaimWhenRepeatLosesItsConnection(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	creation := customer.startBlockedCreation()
	server.clock.Advance(time.Second)
	server.executeSQL(`
		CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			PERFORM pg_terminate_backend(pg_backend_pid());
			RETURN NULL;
		END $$;
		CREATE TRIGGER terminate_connection BEFORE INSERT ON idempotency_records EXECUTE FUNCTION terminate_connection()`)

	repeat := customer.createSavedAddress(withRepeatedKey)

	requireSuccess(t, creation.commitAndGetResponse())
	requireError(t, repeat, http.StatusServiceUnavailable, "service_unavailable")
}
