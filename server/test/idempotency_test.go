package test

import (
	"context"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/geo"
)

var withRepeatedKey = withIdempotencyKey("repeated-key")

func TestIdempotency_RequiresKey(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")

	requireError(t, customer.createSavedAddress(withIdempotencyKey("")), http.StatusBadRequest, "invalid_idempotency_key")
}

func TestIdempotency_ReplaysFirstResponseWithoutSecondEffect(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")

	first, second := customer.createSavedAddress(withRepeatedKey), customer.createSavedAddress(withRepeatedKey)

	assert.Equal(t, first.JSON201, second.JSON201)
	assert.Len(t, customer.listSavedAddresses(), 1)
}

func TestIdempotency_ReplaysResponseWithoutBody(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")
	addressID := customer.createSavedAddress().JSON201.ID

	for range 2 {
		response := must(customer.DeleteSavedAddressWithResponse(t.Context(), addressID, withRepeatedKey))
		assert.Equal(t, http.StatusNoContent, response.StatusCode())
	}
}

func TestIdempotency_RunsConcurrentRepeatsOnce(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")

	statuses := runConcurrently(8, func(int) int { return customer.createSavedAddress(withRepeatedKey).StatusCode() })

	assert.Subset(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
	assert.Len(t, customer.listSavedAddresses(), 1)
}

func TestIdempotency_RejectsKeyWithDifferentBody(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")
	requireSuccess(t, must(customer.UpdateProfileWithResponse(t.Context(), api.ProfileUpdate{Name: new("Eva")}, withRepeatedKey)))

	response := must(customer.UpdateProfileWithResponse(t.Context(), api.ProfileUpdate{Name: new("Sol")}, withRepeatedKey))

	requireError(t, response, http.StatusConflict, "idempotency_key_reused")
}

func TestIdempotency_SeparatesKeysByAccount(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	server.createAccount("Ana").createSavedAddress(withRepeatedKey)
	server.createAccount("Eva").createSavedAddress(withRepeatedKey)

	assert.Equal(t, 2, server.countRows("saved_addresses"))
}

func TestIdempotency_RunsRequestAgainAfterServerError(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	server.executeSQL("ALTER TABLE saved_addresses ADD CONSTRAINT always_fails CHECK (false)")
	requireError(t, customer.createSavedAddress(withRepeatedKey), http.StatusInternalServerError, "internal_error")

	server.executeSQL("ALTER TABLE saved_addresses DROP CONSTRAINT always_fails")

	requireSuccess(t, customer.createSavedAddress(withRepeatedKey))
}

// panickingGeocoder panics in its first route calculation.
type panickingGeocoder struct {
	fakeGeocoder
	firstCall sync.Once
}

func (p *panickingGeocoder) CalculateRoute(ctx context.Context, from, to geo.Point) (geo.Route, error) {
	p.firstCall.Do(func() { panic("injected routing panic") })
	return p.fakeGeocoder.CalculateRoute(ctx, from, to)
}

func TestIdempotency_RunsRequestAgainAfterPanic(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t, withGeocoder(&panickingGeocoder{})).createAccount("Ana")
	requireError(t, customer.requestJob(buildRideRequest(), withRepeatedKey), http.StatusInternalServerError, "internal_error")

	requireSuccess(t, customer.requestJob(buildRideRequest(), withRepeatedKey))
}
