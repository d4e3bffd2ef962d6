-- name: ClaimIdempotencyKey :execrows
-- Takes over a claim of the same request that a crashed process left without a response.
INSERT INTO idempotency_records AS existing (profile_id, key, request_path, request_hash, claimed_at)
VALUES (@profile_id, @key, @request_path, @request_hash, @claimed_at)
ON CONFLICT (profile_id, key) DO UPDATE SET claimed_at = excluded.claimed_at
WHERE existing.response_status IS NULL
  AND existing.request_hash = excluded.request_hash
  AND existing.claimed_at < @abandoned_before;

-- name: GetIdempotencyRecord :one
SELECT * FROM idempotency_records WHERE profile_id = $1 AND key = $2;

-- name: StoreIdempotentResponse :exec
UPDATE idempotency_records SET response_status = $3, response_body = $4 WHERE profile_id = $1 AND key = $2;

-- name: ReleaseIdempotencyKey :exec
DELETE FROM idempotency_records WHERE profile_id = $1 AND key = $2 AND response_status IS NULL;

-- name: DeleteOldIdempotencyRecords :exec
DELETE FROM idempotency_records WHERE claimed_at < @cutoff;
