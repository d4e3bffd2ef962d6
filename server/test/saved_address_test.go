package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

var savedAddressInput = api.SavedAddressInput{Label: "Home", Text: "Bulevar Artigas 1825", Lat: -34.894, Lng: -56.166}

func (a *account) createSavedAddress(editors ...api.RequestEditorFn) *api.CreateSavedAddressResponse {
	return must(a.CreateSavedAddressWithResponse(a.server.t.Context(), savedAddressInput, editors...))
}

func (a *account) listSavedAddresses() []api.SavedAddress {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.ListSavedAddressesWithResponse(t.Context()))).JSON200.Items
}

func TestListSavedAddresses_ReturnsOwnAddressesOldestFirst(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")
	first, second := customer.createSavedAddress().JSON201, customer.createSavedAddress().JSON201
	server.createAccount("Eva").createSavedAddress()

	assert.Equal(t, []api.SavedAddress{*first, *second}, customer.listSavedAddresses())
}

func TestUpdateSavedAddress_ReplacesFields(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")
	addressID := customer.createSavedAddress().JSON201.ID

	input := api.SavedAddressInput{Label: " Work ", Text: "Sarandí 600", Lat: -34.907, Lng: -56.203}
	requireSuccess(t, must(customer.UpdateSavedAddressWithResponse(t.Context(), addressID, input)))

	expectedAddress := api.SavedAddress{ID: addressID, Label: "Work", Text: "Sarandí 600", Lat: -34.907, Lng: -56.203}
	assert.Equal(t, []api.SavedAddress{expectedAddress}, customer.listSavedAddresses())
}

func TestDeleteSavedAddress_RemovesAddress(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")

	requireSuccess(t, must(customer.DeleteSavedAddressWithResponse(t.Context(), customer.createSavedAddress().JSON201.ID)))

	assert.Empty(t, customer.listSavedAddresses())
}

func TestCreateSavedAddress_RejectsMoreThanFifty(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")
	for range 50 {
		requireSuccess(t, customer.createSavedAddress())
	}

	requireError(t, customer.createSavedAddress(), http.StatusConflict, "too_many_saved_addresses")
}
