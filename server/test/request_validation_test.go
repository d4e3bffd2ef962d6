package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestInvalidRequest_NamesCause(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")

	for _, testCase := range []struct {
		method, path, body string
		expectedStatus     int
		expectedCode       string
	}{
		{"PATCH", "/me", `{"name":`, 400, "malformed_request"},
		{"PATCH", "/me", `{"name": 5}`, 400, "invalid_field"},
		{"PATCH", "/me", `{"name": "A\u0000na"}`, 400, "invalid_characters"},
		{"PATCH", "/me", "{\"name\": \"A\xffna\"}", 400, "invalid_characters"},
		{"PATCH", "/me", `{"name": "` + strings.Repeat("a", 101) + `"}`, 400, "text_too_long"},
		{"PATCH", "/me", `{"name": "` + strings.Repeat("a", 1<<20) + `"}`, 413, "body_too_large"},
		{"GET", "/me/notifications?limit=101", "", 400, "value_out_of_range"},
		{"GET", "/me/notifications?cursor=%00", "", 400, "invalid_characters"},
		{"GET", "/me/notifications?cursor=!", "", 400, "invalid_field"},
		{"GET", "/ws", "", 400, "malformed_request"},
		{"GET", "/unknown", "", 404, "not_found"},
		{"PUT", "/me", "{}", 405, "method_not_allowed"},
	} {
		response := server.sendRawRequest(customer.Token, testCase.method, testCase.path, testCase.body)
		requireError(t, response, testCase.expectedStatus, testCase.expectedCode)
	}
}

func TestInvalidRequest_StatesLimitInRequestLanguage(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")

	update := api.ProfileUpdate{Name: new(strings.Repeat("a", 101))}
	response := must(customer.UpdateProfileWithResponse(t.Context(), update, withAcceptLanguage("es")))

	apiError := requireError(t, response, http.StatusBadRequest, "text_too_long")
	assert.Equal(t, "“name” admite como máximo 100 caracteres.", apiError.Message)
}

func TestRequestValidation_RejectsOtherContentType(t *testing.T) {
	t.Parallel()
	customer := createTestServer(t).createAccount("Ana")

	response := customer.createSavedAddress(withHeader("Content-Type", "text/plain"))

	requireError(t, response, http.StatusUnsupportedMediaType, "unsupported_content_type")
}

func TestRequestValidation_CountsCharactersNotBytes(t *testing.T) {
	t.Parallel()
	name := strings.Repeat("ñ", 100)

	assert.Equal(t, name, createTestServer(t).createAccount(name).getProfile().Name)
}

func TestRequestValidation_KeepsTextThatResemblesNULEscape(t *testing.T) {
	t.Parallel()
	assert.Equal(t, `\u0000`, createTestServer(t).createAccount(`\u0000`).getProfile().Name)
}

func TestRequestValidation_DoesNotBindFieldNameInOtherCase(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")

	server.sendRawRequest(customer.Token, http.MethodPatch, "/me", `{"NAME": "`+strings.Repeat("a", 101)+`"}`)

	assert.Equal(t, "Ana", customer.getProfile().Name)
}

func TestRequestValidation_IgnoresEmptyObjectWhenOperationHasNoBody(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)

	requireSuccess(t, server.sendRawRequest(server.createAccount("Ana").Token, http.MethodPost, "/me/notifications/read", "{}"))
}

func TestRateLimit_AppliesPerAccount(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withSetting("REQUESTS_PER_MINUTE", "4"))
	customer, otherCustomer := server.signIn(server.generatePhone()), server.signIn(server.generatePhone())
	for range 4 {
		customer.getProfile()
	}

	response := must(customer.GetProfileWithResponse(t.Context()))

	requireError(t, response, http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "60", response.HTTPResponse.Header.Get("Retry-After"))
	requireSuccess(t, must(otherCustomer.GetProfileWithResponse(t.Context())))
}
