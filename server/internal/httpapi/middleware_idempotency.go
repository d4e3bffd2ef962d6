package httpapi

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"vaiven/internal/apperror"
	"vaiven/internal/db"
)

const (
	responseStorageTimeout = 2 * time.Second
	// claimLifetime exceeds any live request, so an older claim belongs to a crashed process.
	claimLifetime = requestTimeout + responseStorageTimeout
)

var (
	idempotencyKeyPattern = regexp.MustCompile(`^[ -~]{1,255}$`)

	errInvalidIdempotencyKey   = apperror.New(apperror.Invalid, "invalid_idempotency_key")
	errIdempotencyKeyReused    = apperror.New(apperror.Conflict, "idempotency_key_reused")
	errRequestInProgress       = apperror.New(apperror.Conflict, "request_in_progress")
	errRequestAlreadyProcessed = apperror.New(apperror.Conflict, "request_already_processed")
)

type idempotencyKeyContextKey struct{}

// getIdempotencyKey returns the request's key, for services that also store it in a unique column.
func getIdempotencyKey(ctx context.Context) string {
	key, _ := ctx.Value(idempotencyKeyContextKey{}).(string)
	return key
}

// enforceIdempotency runs the handler once per profile and Idempotency-Key, and replays its response.
func (h *Handler) enforceIdempotency(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		key := r.Header.Get("Idempotency-Key")
		finishedRecord, err := h.claimKey(r, key)
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		if finishedRecord != nil {
			writeJSONResponse(w, *finishedRecord.ResponseStatus, []byte(*finishedRecord.ResponseBody))
			return
		}

		// The response is stored before it is sent, so an immediate repeat finds it.
		response := &bufferedResponse{ResponseWriter: w, status: http.StatusOK}
		ctx := context.WithValue(r.Context(), idempotencyKeyContextKey{}, key)
		next.ServeHTTP(response, r.WithContext(ctx))
		if err := h.finishClaim(ctx, key, response); err != nil {
			h.Logger.ErrorContext(ctx, "finish idempotency claim", "request_id", middleware.GetReqID(ctx), "error", err)
		}
		writeJSONResponse(w, response.status, response.body.Bytes())
	})
}

// claimKey returns nil if the request now holds key, or the record of the same request if it has finished.
func (h *Handler) claimKey(r *http.Request, key string) (*db.IdempotencyRecord, error) {
	if !idempotencyKeyPattern.MatchString(key) {
		return nil, errInvalidIdempotencyKey
	}
	ctx, now := r.Context(), h.Clock.Now()
	requestHash := sha256.Sum256(fmt.Appendf(nil, "%s %s\n%s", r.Method, r.URL.RequestURI(), getRequestBody(ctx)))
	claimCount, err := h.Store.ClaimIdempotencyKey(ctx, db.ClaimIdempotencyKeyParams{
		ProfileID:       getProfileID(ctx),
		Key:             key,
		RequestPath:     strings.ToLower(r.URL.Path),
		RequestHash:     requestHash[:],
		ClaimedAt:       now,
		AbandonedBefore: now.Add(-claimLifetime),
	})
	if db.IsConstraintViolation(err, "idempotency_records_profile_id_fkey") {
		// The account was deleted after authentication.
		return nil, apperror.ErrUnauthenticated
	}
	if err != nil || claimCount == 1 {
		return nil, err
	}

	record, err := h.Store.GetIdempotencyRecord(ctx, db.GetIdempotencyRecordParams{ProfileID: getProfileID(ctx), Key: key})
	switch {
	case err != nil:
		// Without a row, the first request failed and released the key between the two statements.
		return nil, db.ReplaceNoRows(err, errRequestInProgress)
	case !bytes.Equal(record.RequestHash, requestHash[:]):
		return nil, errIdempotencyKeyReused
	case record.ResponseStatus == nil:
		return nil, errRequestInProgress
	case record.ResponseBody == nil:
		return nil, errRequestAlreadyProcessed
	default:
		return &record, nil
	}
}

// finishClaim stores the response, or releases key after a 5xx so that a retry runs the handler again.
func (h *Handler) finishClaim(ctx context.Context, key string, response *bufferedResponse) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), responseStorageTimeout)
	defer cancel()
	if response.status >= http.StatusInternalServerError {
		return h.Store.ReleaseIdempotencyKey(ctx, db.ReleaseIdempotencyKeyParams{ProfileID: getProfileID(ctx), Key: key})
	}
	return h.Store.StoreIdempotentResponse(ctx, db.StoreIdempotentResponseParams{
		ProfileID: getProfileID(ctx), Key: key, ResponseStatus: &response.status, ResponseBody: new(response.body.String()),
	})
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
