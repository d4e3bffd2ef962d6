package auth

import (
	"crypto/hmac"
	"time"

	"vaiven/api"
	"vaiven/internal/db"
)

const (
	codeLifetime          = 10 * time.Minute
	maxFailedAttemptCount = 5
	lockDuration          = 10 * time.Minute
	maxCodeRequestCount   = 5
	codeRequestWindow     = 10 * time.Minute
)

// applyCodeRequest replaces the code in state. It keeps the failed-attempt count.
func applyCodeRequest(state *db.VerificationCode, codeHash []byte, now time.Time) error {
	if now.Before(state.LockedUntil) {
		return ErrSignInLocked.WithRetryAfter(state.LockedUntil.Sub(now))
	}
	if !now.Before(state.RequestWindowEndsAt) {
		state.RequestCount = 0
		state.RequestWindowEndsAt = now.Add(codeRequestWindow)
	}
	if state.RequestCount >= maxCodeRequestCount {
		return ErrTooManyCodeRequests.WithRetryAfter(state.RequestWindowEndsAt.Sub(now))
	}
	state.RequestCount++
	state.CodeHash = codeHash
	state.ExpiresAt = now.Add(codeLifetime)
	return nil
}

// applyGuess returns nil for the correct code. The caller stores state whatever the result.
func applyGuess(state *db.VerificationCode, guessHash []byte, now time.Time) error {
	if now.Before(state.LockedUntil) {
		return ErrSignInLocked.WithRetryAfter(state.LockedUntil.Sub(now))
	}
	if state.CodeHash == nil || !now.Before(state.ExpiresAt) {
		return ErrCodeExpired
	}
	if hmac.Equal(state.CodeHash, guessHash) {
		*state = db.VerificationCode{IdentifierHash: state.IdentifierHash}
		return nil
	}

	state.FailedAttemptCount++
	if remainingCount := maxFailedAttemptCount - state.FailedAttemptCount; remainingCount > 0 {
		return ErrWrongCode.WithDetails(api.ErrorDetails{RemainingAttemptCount: &remainingCount})
	}
	state.CodeHash = nil
	state.FailedAttemptCount = 0
	state.LockedUntil = now.Add(lockDuration)
	return ErrLastWrongCode.WithRetryAfter(lockDuration)
}
