package test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

// wrongSignInCode has seven digits, so it never equals a generated code.
const wrongSignInCode = "0000000"

func (s *testServer) submitWrongSignInCodes(attemptCount int) {
	for range attemptCount {
		s.verifyPhoneCode(signInPhone, wrongSignInCode)
	}
}

func (s *testServer) sendCodeRequest(phone string, editors ...api.RequestEditorFn) *api.RequestSignInCodeResponse {
	return must(s.anonymous.RequestSignInCodeWithResponse(s.t.Context(), api.CodeRequest{Phone: &phone}, editors...))
}

func TestSignIn_ReportsRemainingAttemptsAfterWrongCode(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.requestPhoneCode(signInPhone)

	apiError := requireError(t, server.verifyPhoneCode(signInPhone, wrongSignInCode), http.StatusBadRequest, "wrong_code")

	assert.Equal(t, new(4), apiError.Details.RemainingAttemptCount)
}

func TestSignIn_RejectsCorrectCodeAfterFiveWrongCodes(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	code := server.requestPhoneCode(signInPhone)
	server.submitWrongSignInCodes(5)
	server.clock.Advance(time.Minute)

	response := server.verifyPhoneCode(signInPhone, code)

	requireError(t, response, http.StatusTooManyRequests, "sign_in_locked")
	assert.Equal(t, "540", response.HTTPResponse.Header.Get("Retry-After"))
}

func TestSignIn_UnlocksAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.requestPhoneCode(signInPhone)
	server.submitWrongSignInCodes(5)
	requireError(t, server.sendCodeRequest(signInPhone), http.StatusTooManyRequests, "sign_in_locked")

	server.clock.Advance(10 * time.Minute)

	requireSuccess(t, server.verifyPhoneCode(signInPhone, server.requestPhoneCode(signInPhone)))
}

func TestSignIn_KeepsFailedAttemptCountAfterNewCode(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.requestPhoneCode(signInPhone)
	server.submitWrongSignInCodes(4)

	server.requestPhoneCode(signInPhone)

	requireError(t, server.verifyPhoneCode(signInPhone, wrongSignInCode), http.StatusBadRequest, "sign_in_locked")
}

func TestSignIn_CountsEveryConcurrentGuess(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.requestPhoneCode(signInPhone)

	statuses := runConcurrently(12, func(int) int { return server.verifyPhoneCode(signInPhone, wrongSignInCode).StatusCode() })

	expectedStatuses := append(slices.Repeat([]int{http.StatusBadRequest}, 5), slices.Repeat([]int{http.StatusTooManyRequests}, 7)...)
	assert.ElementsMatch(t, expectedStatuses, statuses)
}

func TestRequestCode_AllowsFiveRequestsPerIdentifierInTenMinutes(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	for range 5 {
		server.requestPhoneCode(signInPhone)
	}

	requireError(t, server.sendCodeRequest(signInPhone), http.StatusTooManyRequests, "too_many_code_requests")
	server.clock.Advance(10 * time.Minute)
	requireSuccess(t, server.sendCodeRequest(signInPhone))
}

func TestRequestCode_ResetsRequestCountAfterSignIn(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	for range 5 {
		server.signIn(signInPhone)
	}

	requireSuccess(t, server.sendCodeRequest(signInPhone))
}

func TestRequestCode_LimitsClientIPDespiteUntrustedForwardedHeader(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withSetting("CODE_REQUESTS_PER_MINUTE", "1"))
	requireSuccess(t, server.sendCodeRequest(server.generatePhone(), withHeader("X-Forwarded-For", "192.0.2.1")))

	response := server.sendCodeRequest(server.generatePhone(), withHeader("X-Forwarded-For", "192.0.2.2"))

	requireError(t, response, http.StatusTooManyRequests, "rate_limited")
}

func TestRequestCode_SeparatesClientsBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	server := createTestServer(t, withSetting("CODE_REQUESTS_PER_MINUTE", "1"), withSetting("TRUSTED_PROXIES", "127.0.0.1"))

	requireSuccess(t, server.sendCodeRequest(server.generatePhone(), withHeader("X-Forwarded-For", "192.0.2.1")))
	requireSuccess(t, server.sendCodeRequest(server.generatePhone(), withHeader("X-Forwarded-For", "192.0.2.2")))
}
