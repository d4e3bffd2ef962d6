// Package idempotency runs a request once per profile and Idempotency-Key, and replays its response.
package idempotency

import (
	"bytes"
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"

	"vaiven/internal/apperror"
	"vaiven/internal/db"
)

// finishTimeout bounds the statement that ends a claim after the handler has returned.
const finishTimeout = 2 * time.Second

// The reasons for which a repeated request neither runs nor receives the first response.
var (
	ErrKeyReused        = apperror.New(apperror.Conflict, "idempotency_key_reused")
	ErrInProgress       = apperror.New(apperror.Conflict, "request_in_progress")
	ErrAlreadyProcessed = apperror.New(apperror.Conflict, "request_already_processed")
)

// Response is an HTTP status and a JSON body, which can be empty.
type Response struct {
	Status int
	Body   string
}

// Claim is one attempt to run a request under its key. Call Acquire before the handler and Finish after it.
type Claim struct {
	Store     *db.Store
	ProfileID uuid.UUID
	Key       string
	// RequestPath is in lower case, because account deletion matches the job id in it.
	RequestPath string
	// RequestHash covers the method, the URI and the body.
	RequestHash []byte
	// ClaimedAt distinguishes this attempt from others with the same key.
	ClaimedAt time.Time
	// SuccessStatus is the status that StoreResult stores.
	SuccessStatus int

	// committedResponse is set once a transaction that called StoreResult has committed.
	committedResponse Response
}

// Acquire returns nil if the request may run, or the response of the same request if it has finished.
// It takes over a claim whose process has disconnected from the database or exceeded requestTimeout.
func (c *Claim) Acquire(ctx context.Context, requestTimeout time.Duration) (*Response, error) {
	claimCount, err := c.Store.ClaimIdempotencyKey(ctx, db.ClaimIdempotencyKeyParams{
		ProfileID:       c.ProfileID,
		Key:             c.Key,
		RequestPath:     c.RequestPath,
		RequestHash:     c.RequestHash,
		ClaimedAt:       c.ClaimedAt,
		AbandonedBefore: c.ClaimedAt.Add(-requestTimeout - finishTimeout),
	})
	switch {
	case db.IsConstraintViolation(err, "idempotency_records_profile_id_fkey"):
		// The account was deleted after authentication.
		return nil, apperror.ErrUnauthenticated
	case db.IsConnectionError(err):
		// The claim may have committed, and would then block the client's retry.
		return nil, errors.Join(err, c.releaseKey(ctx))
	case err != nil || claimCount == 1:
		return nil, err
	default:
		return c.loadResponse(ctx)
	}
}

func (c *Claim) loadResponse(ctx context.Context) (*Response, error) {
	record, err := c.Store.GetIdempotencyRecord(ctx, db.GetIdempotencyRecordParams{ProfileID: c.ProfileID, Key: c.Key})
	switch {
	case err != nil:
		// Without a row, the first request failed and released the key between the two statements.
		return nil, db.ReplaceNoRows(err, ErrInProgress)
	case !bytes.Equal(record.RequestHash, c.RequestHash):
		return nil, ErrKeyReused
	case record.ResponseStatus == nil:
		return nil, ErrInProgress
	case record.ResponseBody == nil:
		return nil, ErrAlreadyProcessed
	default:
		return &Response{Status: *record.ResponseStatus, Body: *record.ResponseBody}, nil
	}
}

// Finish stores response, or releases the key after a 5xx so that a retry runs the handler again.
// It returns ErrInProgress if another attempt has ended the claim.
func (c *Claim) Finish(ctx context.Context, response Response) error {
	// A 401 from a handler means that the account was deleted, and the claim with it.
	if response == c.committedResponse || response.Status == http.StatusUnauthorized {
		return nil
	}
	if response.Status >= http.StatusInternalServerError {
		return c.releaseKey(ctx)
	}
	return db.RetryStatement(ctx, finishTimeout, func(ctx context.Context) error {
		return db.ReplaceNoRows(c.storeResponse(ctx, c.Store.Queries, response), ErrInProgress)
	})
}

// releaseKey deletes the claim, unless it has a response or belongs to another attempt.
func (c *Claim) releaseKey(ctx context.Context) error {
	return db.RetryStatement(ctx, finishTimeout, func(ctx context.Context) error {
		return c.Store.ReleaseIdempotencyKey(ctx, db.ReleaseIdempotencyKeyParams{ProfileID: c.ProfileID, Key: c.Key, ClaimedAt: c.ClaimedAt})
	})
}

// storeResponse returns pgx.ErrNoRows if another attempt has ended the claim.
func (c *Claim) storeResponse(ctx context.Context, queries *db.Queries, response Response) error {
	_, err := queries.StoreIdempotentResponse(ctx, db.StoreIdempotentResponseParams{
		ProfileID: c.ProfileID, Key: c.Key, RequestHash: c.RequestHash,
		ResponseStatus: &response.Status, ResponseBody: &response.Body, ReplacedStatus: c.committedResponse.Status,
	})
	return err
}
