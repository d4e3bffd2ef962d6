package httpapi

import (
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"github.com/google/uuid"

	"vaiven/internal/apperror"
)

var errRateLimited = apperror.New(apperror.RateLimited, "rate_limited").WithRetryAfter(time.Minute)

// rateLimiters holds middleware whose counters all operations share. Each replica counts on its own.
type rateLimiters struct {
	resolveClientIP   middlewareFunc
	limitRequests     middlewareFunc
	limitCodeRequests middlewareFunc
}

func (h *Handler) newRateLimiters() rateLimiters {
	onLimit := httprate.WithLimitHandler(func(w http.ResponseWriter, r *http.Request) { h.writeError(w, r, errRateLimited) })
	limiters := rateLimiters{
		resolveClientIP:   middleware.ClientIPFromRemoteAddr,
		limitRequests:     httprate.LimitBy(h.Config.RequestsPerMinute, time.Minute, getAccountOrIPKey, onLimit),
		limitCodeRequests: httprate.LimitBy(h.Config.CodeRequestsPerMinute, time.Minute, getIPKey, onLimit),
	}
	if len(h.Config.TrustedProxies) > 0 {
		limiters.resolveClientIP = middleware.ClientIPFromXFF(h.Config.TrustedProxies...)
	}
	return limiters
}

func getIPKey(r *http.Request) (string, error) {
	return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())), nil
}

// getAccountOrIPKey prefers the account, because a mobile carrier puts many phones behind one IP address.
func getAccountOrIPKey(r *http.Request) (string, error) {
	if profileID := getProfileID(r.Context()); profileID != uuid.Nil {
		return profileID.String(), nil
	}
	return getIPKey(r)
}
