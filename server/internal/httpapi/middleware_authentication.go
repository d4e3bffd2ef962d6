package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"vaiven/internal/apperror"
	"vaiven/internal/auth"
)

type callerContextKey struct{}

func withCaller(r *http.Request, caller auth.Caller) *http.Request {
	return r.WithContext(context.WithValue(r.Context(), callerContextKey{}, caller))
}

// getCaller returns the zero Caller in an anonymous request.
func getCaller(ctx context.Context) auth.Caller {
	caller, _ := ctx.Value(callerContextKey{}).(auth.Caller)
	return caller
}

// getProfileID returns uuid.Nil in an anonymous request.
func getProfileID(ctx context.Context) uuid.UUID {
	return getCaller(ctx).ProfileID
}

// authenticateCaller verifies the token and its session.
// An operation that requires no token treats an invalid one as absent.
func (h *Handler) authenticateCaller(operation operation) middlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			caller, err := h.identifyCaller(r, operation)
			switch {
			case err == nil:
				next.ServeHTTP(w, withCaller(r, caller))
			case errors.Is(err, apperror.ErrUnauthenticated) && !operation.requiresToken():
				next.ServeHTTP(w, r)
			default:
				h.writeError(w, r, err)
			}
		})
	}
}

func (h *Handler) identifyCaller(r *http.Request, operation operation) (auth.Caller, error) {
	caller, err := h.Auth.Tokens.VerifyToken(extractToken(r))
	if err != nil {
		return caller, err
	}
	isSuspended, err := h.Auth.CheckSession(r.Context(), caller)
	if isSuspended && operation.isRejectedWhileSuspended() {
		return caller, apperror.ErrAccountSuspended
	}
	return caller, err
}

// verifyTokenOnly checks the token's signature and expiry, without the revocation query.
func (h *Handler) verifyTokenOnly(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		caller, err := h.Auth.Tokens.VerifyToken(extractToken(r))
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, withCaller(r, caller))
	})
}

// extractToken reads the Authorization header or, in a WebSocket handshake, the bearer subprotocol.
func extractToken(r *http.Request) string {
	if scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " "); strings.EqualFold(scheme, "Bearer") {
		return token
	}
	for _, subprotocol := range websocket.Subprotocols(r) {
		if token, isBearer := strings.CutPrefix(subprotocol, "bearer."); isBearer {
			return token
		}
	}
	return ""
}
