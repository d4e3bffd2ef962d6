package httpapi

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"net/http"
	"regexp"
	"strings"

	"github.com/go-chi/chi/v5/middleware"

	"vaiven/internal/apperror"
	"vaiven/internal/idempotency"
)

var (
	idempotencyKeyPattern = regexp.MustCompile(`^[ -~]{1,255}$`)

	errInvalidIdempotencyKey = apperror.New(apperror.Invalid, "invalid_idempotency_key")
)

// enforceIdempotency runs the handler once per profile and Idempotency-Key, and replays its response.
func (h *Handler) enforceIdempotency(operation operation) middlewareFunc {
	successStatus := operation.getSuccessStatus()
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			claim := h.buildClaim(r, successStatus)
			if !idempotencyKeyPattern.MatchString(claim.Key) {
				h.writeError(w, r, errInvalidIdempotencyKey)
				return
			}
			switch firstResponse, err := claim.Acquire(r.Context(), requestTimeout); {
			case err != nil:
				h.writeError(w, r, err)
			case firstResponse != nil:
				writeJSONResponse(w, firstResponse.Status, []byte(firstResponse.Body))
			default:
				h.serveClaim(w, r, next, claim)
			}
		})
	}
}

func (h *Handler) buildClaim(r *http.Request, successStatus int) *idempotency.Claim {
	requestHash := sha256.Sum256(fmt.Appendf(nil, "%s %s\n%s", r.Method, r.URL.RequestURI(), getRequestBody(r.Context())))
	return &idempotency.Claim{
		Store:         h.Store,
		ProfileID:     getProfileID(r.Context()),
		Key:           r.Header.Get("Idempotency-Key"),
		RequestPath:   strings.ToLower(r.URL.Path),
		RequestHash:   requestHash[:],
		ClaimedAt:     h.Clock.Now(),
		SuccessStatus: successStatus,
	}
}

// serveClaim stores the handler's response before it sends it, so that an immediate repeat finds it.
func (h *Handler) serveClaim(w http.ResponseWriter, r *http.Request, next http.Handler, claim *idempotency.Claim) {
	ctx := r.Context()
	response := &bufferedResponse{ResponseWriter: w, status: http.StatusOK}
	next.ServeHTTP(response, r.WithContext(idempotency.WithClaim(ctx, claim)))

	if err := claim.Finish(ctx, idempotency.Response{Status: response.status, Body: response.body.String()}); err != nil {
		// An unstored rejection is not final: another attempt with the same key can still succeed.
		if response.status >= http.StatusBadRequest {
			h.writeError(w, r, err)
			return
		}
		h.Logger.ErrorContext(ctx, "finish idempotency claim", "request_id", middleware.GetReqID(ctx), "error", err)
	}
	writeJSONResponse(w, response.status, response.body.Bytes())
}

func writeJSONResponse(w http.ResponseWriter, status int, body []byte) {
	if len(body) > 0 {
		w.Header().Set("Content-Type", jsonContentType)
	}
	w.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_, _ = w.Write(body)
}

// bufferedResponse passes headers through and retains the status and the body.
type bufferedResponse struct {
	http.ResponseWriter
	status int
	body   bytes.Buffer
}

func (b *bufferedResponse) WriteHeader(status int) {
	b.status = status
}

func (b *bufferedResponse) Write(data []byte) (int, error) {
	return b.body.Write(data)
}
