package auth

import (
	"crypto/sha256"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"vaiven/internal/apperror"
	"vaiven/internal/clock"
)

// maxCachedTokenCount bounds the cache of verified tokens to about 50 MB.
const maxCachedTokenCount = 200_000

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
	// verifiedCallers is keyed by the token's hash. It spares parsing the same token at every position report.
	verifiedCallers *lru.Cache[[sha256.Size]byte, Caller]
}

// NewTokenCodec creates a codec whose expiry checks use tokenClock.
func NewTokenCodec(secret string, tokenClock clock.Clock) *TokenCodec {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(tokenClock.Now),
	)
	// New fails only for a size below 1.
	verifiedCallers, _ := lru.New[[sha256.Size]byte, Caller](maxCachedTokenCount)
	return &TokenCodec{secret: []byte(secret), clock: tokenClock, parser: parser, verifiedCallers: verifiedCallers}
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
	tokenHash := sha256.Sum256([]byte(token))
	if caller, isCached := c.verifiedCallers.Get(tokenHash); isCached && c.clock.Now().Before(caller.TokenExpiresAt) {
		return caller, nil
	}
	caller, err := c.parseToken(token)
	if err == nil {
		c.verifiedCallers.Add(tokenHash, caller)
	}
	return caller, err
}

func (c *TokenCodec) parseToken(token string) (Caller, error) {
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
