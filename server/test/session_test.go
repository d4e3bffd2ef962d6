package test

import (
	"net/http"
	"testing"
	"time"

	"vaiven/internal/auth"
)

const tokenLifetime = 30 * 24 * time.Hour

func (s *testServer) requireTokenRejected(token string) {
	s.t.Helper()
	requireError(s.t, s.sendRawRequest(token, http.MethodGet, "/me", ""), http.StatusUnauthorized, "unauthenticated")
}

func TestToken_ExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	device := server.signIn(signInPhone)

	server.clock.Advance(tokenLifetime - time.Second)
	device.getProfile()
	server.clock.Advance(time.Second)

	server.requireTokenRejected(device.Token)
}

func TestToken_RejectsOtherSecret(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	caller := must(server.app.Auth.Tokens.VerifyToken(server.signIn(signInPhone).Token))

	token := must(auth.NewTokenCodec("another-secret-with-at-least-32-bytes", server.clock).SignToken(caller))

	server.requireTokenRejected(token)
}

func TestRefreshSession_IssuesTokenThatOutlivesTheFirst(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	device := server.signIn(signInPhone)
	server.clock.Advance(tokenLifetime - time.Hour)

	refreshed := requireSuccess(t, must(device.RefreshSessionWithResponse(t.Context()))).JSON200
	server.advanceClock(tokenLifetime - time.Hour)

	requireSuccess(t, server.sendRawRequest(refreshed.Token, http.MethodGet, "/me", ""))
}

func TestSignOut_RevokesEveryTokenOfDevice(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	device := server.signIn(signInPhone)
	server.clock.Advance(time.Hour)
	refreshed := requireSuccess(t, must(device.RefreshSessionWithResponse(t.Context()))).JSON200

	requireSuccess(t, must(device.SignOutWithResponse(t.Context())))

	server.requireTokenRejected(device.Token)
	server.requireTokenRejected(refreshed.Token)
}

func TestSignOut_KeepsOtherDeviceSignedIn(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	firstDevice, secondDevice := server.signIn(signInPhone), server.signIn(signInPhone)

	requireSuccess(t, must(firstDevice.SignOutWithResponse(t.Context())))

	requireSuccess(t, must(secondDevice.GetProfileWithResponse(t.Context())))
}
