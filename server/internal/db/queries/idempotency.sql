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

-- name: EraseIdempotentResponses :exec
-- Erases the responses that can name the account: those with one of these markers, and those under
-- /jobs/{id} of its jobs. The records remain, so that a repeated request still has no second effect.
WITH markers AS MATERIALIZED (
    SELECT profiles.id::text AS marker FROM profiles WHERE profiles.id = @profile_id::uuid
    UNION ALL SELECT profiles.verified_phone FROM profiles WHERE profiles.id = @profile_id::uuid
    UNION ALL SELECT restaurants.id::text FROM restaurants WHERE restaurants.owner_id = @profile_id::uuid
    UNION ALL SELECT fleets.id::text FROM fleets WHERE fleets.owner_id = @profile_id::uuid
    UNION ALL SELECT fleet_invites.id::text FROM fleet_invites WHERE fleet_invites.driver_profile_id = @profile_id::uuid
)
UPDATE idempotency_records SET response_body = NULL
WHERE EXISTS (SELECT FROM markers WHERE strpos(response_body, marker) > 0)
   OR split_part(request_path, '/', 3) IN (
       SELECT jobs.id::text FROM jobs WHERE jobs.customer_id = @profile_id::uuid OR jobs.driver_id = @profile_id::uuid
   );

-- name: DeleteOldIdempotencyRecords :exec
DELETE FROM idempotency_records WHERE claimed_at < @cutoff;
