package idempotency

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"vaiven/internal/apperror"
	"vaiven/internal/db"
)

type claimContextKey struct{}

// WithClaim returns the context in which the handler of claim runs.
func WithClaim(ctx context.Context, claim *Claim) context.Context {
	return context.WithValue(ctx, claimContextKey{}, claim)
}

// GetKey returns the request's key, or "" outside a request that has one.
func GetKey(ctx context.Context) string {
	if claim, hasClaim := ctx.Value(claimContextKey{}).(*Claim); hasClaim {
		return claim.Key
	}
	return ""
}

// StoreResult stores result, which is nil for an empty body, as the request's response. Because the
// response commits with the write, a retry after a crash receives it and does not run again.
//
// Call it in the transaction of every write whose second run would fail or have a second effect.
// Outside a request with a key, it does nothing.
func StoreResult(ctx context.Context, tx *db.Tx, result any) error {
	claim, hasClaim := ctx.Value(claimContextKey{}).(*Claim)
	if !hasClaim {
		return nil
	}
	var body strings.Builder
	if result != nil {
		if err := json.NewEncoder(&body).Encode(result); err != nil {
			return fmt.Errorf("encode %T: %w", result, err)
		}
	}
	response := Response{Status: claim.SuccessStatus, Body: body.String()}
	if err := claim.storeResponse(ctx, tx.Queries, response); err != nil {
		// An attempt that has lost its claim rolls back. A 5xx is not stored, and makes the client retry.
		return fmt.Errorf("store idempotent response: %w", db.ReplaceNoRows(err, apperror.ErrUnavailable))
	}
	tx.AfterCommit(func(context.Context) { claim.committedResponse = response })
	return nil
}

// CommitResult calls write in a transaction that also passes its result to StoreResult.
func CommitResult[Result any](ctx context.Context, store *db.Store, write func(tx *db.Tx) (Result, error)) (Result, error) {
	var result Result
	err := store.WithTx(ctx, func(tx *db.Tx) (err error) {
		if result, err = write(tx); err != nil {
			return err
		}
		return StoreResult(ctx, tx, result)
	})
	return result, err
}
