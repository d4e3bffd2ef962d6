package auth

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"vaiven/internal/apperror"
)

type fakeClock struct {
	now time.Time
}

func (c *fakeClock) Now() time.Time {
	return c.now
}

func createVerifiedToken(t *testing.T) (*TokenCodec, *fakeClock, string, Caller) {
	t.Helper()
	tokenClock := &fakeClock{now: time.Unix(1_900_000_000, 0)}
	codec := NewTokenCodec("test-secret-of-at-least-32-bytes-long", tokenClock)
	caller := Caller{ProfileID: uuid.New(), SessionID: uuid.New(), TokenExpiresAt: tokenClock.now.Add(time.Hour)}
	token, err := codec.SignToken(caller)
	require.NoError(t, err)
	_, err = codec.VerifyToken(token)
	require.NoError(t, err)
	return codec, tokenClock, token, caller
}

func TestVerifyToken_ReturnsSameCallerForCachedToken(t *testing.T) {
	t.Parallel()
	codec, _, token, expectedCaller := createVerifiedToken(t)

	caller, err := codec.VerifyToken(token)

	require.NoError(t, err)
	require.Equal(t, expectedCaller, caller)
}

func TestVerifyToken_RejectsCachedTokenAtExpiry(t *testing.T) {
	t.Parallel()
	codec, tokenClock, token, caller := createVerifiedToken(t)
	tokenClock.now = caller.TokenExpiresAt

	_, err := codec.VerifyToken(token)

	require.ErrorIs(t, err, apperror.ErrUnauthenticated)
}

func TestVerifyToken_RejectsCachedClaimsWithOtherSignature(t *testing.T) {
	t.Parallel()
	codec, tokenClock, _, caller := createVerifiedToken(t)
	otherToken, err := NewTokenCodec("other-secret-of-at-least-32-bytes-long", tokenClock).SignToken(caller)
	require.NoError(t, err)

	_, err = codec.VerifyToken(otherToken)

	require.ErrorIs(t, err, apperror.ErrUnauthenticated)
}
