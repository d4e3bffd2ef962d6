package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

// confirmPhone requests a code for phone and submits it as the account.
func (a *account) confirmPhone(phone string) *api.VerifyIdentifierResponse {
	t := a.server.t
	t.Helper()
	requireSuccess(t, must(a.RequestIdentifierCodeWithResponse(t.Context(), api.CodeRequest{Phone: &phone})))
	return must(a.VerifyIdentifierWithResponse(t.Context(), api.CodeVerification{Phone: &phone, Code: a.server.codeSender.getLatestCode(phone)}))
}

func TestUpdateProfile_NormalizesTypedValues(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")

	profile := customer.updateProfile(api.ProfileUpdate{Name: new("  Ana Núñez "), Phone: new("+1 (202) 555-0142"), Email: new(" Ana@Example.com")})

	assert.Equal(t, "Ana Núñez", profile.Name)
	assert.Equal(t, new("+12025550142"), profile.Phone)
	assert.Equal(t, new("ana@example.com"), profile.Email)
}

func TestUpdateProfile_KeepsOmittedFields(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")
	expectedProfile := customer.updateProfile(api.ProfileUpdate{Email: new("ana@example.com"), Language: new(api.LanguageEs)})
	expectedProfile.NotificationsEnabled = false

	assert.Equal(t, expectedProfile, customer.updateProfile(api.ProfileUpdate{NotificationsEnabled: new(false)}))
}

func TestUpdateProfile_RemovesEmailWhenEmpty(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")
	customer.updateProfile(api.ProfileUpdate{Email: new("ana@example.com")})

	assert.Nil(t, customer.updateProfile(api.ProfileUpdate{Email: new("")}).Email)
}

func TestUpdateProfile_RejectsBlankName(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")

	response := must(customer.UpdateProfileWithResponse(t.Context(), api.ProfileUpdate{Name: new("  ")}))

	assert.Equal(t, new("name"), requireError(t, response, http.StatusBadRequest, "invalid_field").Details.Field)
}

func TestUpdateProfile_DoesNotChangeSignInIdentifiers(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")

	profile := customer.updateProfile(api.ProfileUpdate{Phone: new(signInPhone), Email: new("eva@example.com")})

	assert.False(t, profile.PhoneVerified)
	assert.NotEqual(t, customer.ID, server.signIn(signInPhone).ID)
	assert.NotEqual(t, customer.ID, server.signInByEmail("eva@example.com", "eva@example.com").ID)
	assert.Equal(t, customer.ID, server.signIn(customer.Phone).ID)
}

func TestVerifyIdentifier_ReplacesSignInPhone(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")

	profile := requireSuccess(t, customer.confirmPhone(signInPhone)).JSON200

	assert.True(t, profile.PhoneVerified)
	assert.Equal(t, customer.ID, server.signIn(signInPhone).ID)
	assert.NotEqual(t, customer.ID, server.signIn(customer.Phone).ID)
}

func TestVerifyIdentifier_AddsEmailBesidePhone(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer, email := server.createAccount("Ana"), "ana@example.com"
	requireSuccess(t, must(customer.RequestIdentifierCodeWithResponse(t.Context(), api.CodeRequest{Email: &email})))

	verification := api.CodeVerification{Email: &email, Code: server.codeSender.getLatestCode(email)}
	requireSuccess(t, must(customer.VerifyIdentifierWithResponse(t.Context(), verification)))

	assert.Equal(t, customer.ID, server.signInByEmail(email, email).ID)
	assert.Equal(t, customer.ID, server.signIn(customer.Phone).ID)
}

func TestVerifyIdentifier_RejectsPhoneOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer, owner := server.createAccount("Ana"), server.createAccount("Eva")

	requireError(t, customer.confirmPhone(owner.Phone), http.StatusConflict, "identifier_in_use")
}

func TestVerifyIdentifier_RejectsSignInCode(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	verification := api.CodeVerification{Phone: new(signInPhone), Code: server.requestPhoneCode(signInPhone)}

	response := must(server.createAccount("Ana").VerifyIdentifierWithResponse(t.Context(), verification))

	requireError(t, response, http.StatusBadRequest, "wrong_code")
}
