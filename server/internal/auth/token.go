package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"vaiven/internal/apperror"
	"vaiven/internal/clock"
)

// Caller is the content of a token.
type Caller struct {
	ProfileID uuid.UUID
	// SessionID identifies the device. A refreshed token keeps it.
	SessionID      uuid.UUID
	TokenExpiresAt time.Time
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// TokenCodec signs and verifies HS256 JWTs. It does not know about revocation.
type TokenCodec struct {
	secret []byte
	clock  clock.Clock
	parser *jwt.Parser
}

// NewTokenCodec creates a codec whose expiry checks use tokenClock.
func NewTokenCodec(secret string, tokenClock clock.Clock) *TokenCodec {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(tokenClock.Now),
	)
	return &TokenCodec{secret: []byte(secret), clock: tokenClock, parser: parser}
}

// SignToken returns the token of caller.
func (c *TokenCodec) SignToken(caller Caller) (string, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   caller.ProfileID.String(),
			IssuedAt:  jwt.NewNumericDate(c.clock.Now()),
			ExpiresAt: jwt.NewNumericDate(caller.TokenExpiresAt),
		},
		SessionID: caller.SessionID,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(c.secret)
}

// VerifyToken checks the signature and expiry of token. It returns apperror.ErrUnauthenticated on failure.
func (c *TokenCodec) VerifyToken(token string) (Caller, error) {
	var claims tokenClaims
	getKey := func(*jwt.Token) (any, error) { return c.secret, nil }
	if _, err := c.parser.ParseWithClaims(token, &claims, getKey); err != nil {
		return Caller{}, apperror.ErrUnauthenticated
	}
	profileID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Caller{}, apperror.ErrUnauthenticated
	}
	return Caller{ProfileID: profileID, SessionID: claims.SessionID, TokenExpiresAt: claims.ExpiresAt.Time}, nil
}
