-- name: ClaimIdempotencyKey :execrows
-- Takes over a claim of the same request that a crashed process left without a response.
INSERT INTO idempotency_records AS existing (profile_id, key, request_path, request_hash, claimed_at)
VALUES (@profile_id, @key, @request_path, @request_hash, @claimed_at)
ON CONFLICT (profile_id, key) DO UPDATE SET claimed_at = excluded.claimed_at, claimed_by = excluded.claimed_by
WHERE existing.response_status IS NULL
  AND existing.request_hash = excluded.request_hash
  AND (existing.claimed_at < @abandoned_before
      OR NOT EXISTS (SELECT FROM pg_catalog.pg_stat_activity WHERE application_name = existing.claimed_by));

-- name: GetIdempotencyRecord :one
SELECT * FROM idempotency_records WHERE profile_id = $1 AND key = $2;

-- name: StoreIdempotentResponse :one
-- The first attempt to store a response wins. Only that attempt passes a replaced_status other than 0,
-- to add what it calculated after its commit.
UPDATE idempotency_records SET response_status = @response_status, response_body = @response_body
WHERE profile_id = @profile_id AND key = @key AND request_hash = @request_hash
  AND (response_status IS NULL OR (response_status = @replaced_status::integer AND response_body IS NOT NULL))
RETURNING key;

-- name: ReleaseIdempotencyKey :exec
-- claimed_at distinguishes the attempts with one key.
DELETE FROM idempotency_records WHERE profile_id = $1 AND key = $2 AND claimed_at = $3 AND response_status IS NULL;

-- name: DeleteOldIdempotencyRecords :exec
DELETE FROM idempotency_records WHERE claimed_at < @cutoff;
