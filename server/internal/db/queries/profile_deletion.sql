-- name: LockProfileForDeletion :one
-- Blocks every transaction that references the profile.
SELECT id FROM profiles WHERE id = $1 FOR UPDATE;

-- name: LimitLockWait :exec
-- For the rest of the transaction. The limit is well below PostgreSQL's default deadlock_timeout of 1 s.
SELECT set_config('lock_timeout', '200ms', true);

-- name: HasActiveJobInAnyRole :one
SELECT EXISTS (
    SELECT FROM jobs
    WHERE active AND (
        customer_id = @profile_id::uuid OR driver_id = @profile_id::uuid
        OR restaurant_id = (SELECT restaurants.id FROM restaurants WHERE restaurants.owner_id = @profile_id::uuid)
        OR fleet_id = (SELECT fleets.id FROM fleets WHERE fleets.owner_id = @profile_id::uuid)
    )
);

-- name: AnonymizeCustomerJobs :exec
-- The pickup of a food order is the restaurant's address, which the customer did not supply.
WITH anonymized_jobs AS (
    UPDATE jobs
    SET pickup_text = CASE WHEN type = 'food' THEN pickup_text ELSE '' END,
        pickup_lat = CASE WHEN type = 'food' THEN pickup_lat ELSE 0 END,
        pickup_lng = CASE WHEN type = 'food' THEN pickup_lng ELSE 0 END,
        drop_text = '', drop_lat = 0, drop_lng = 0, cancel_reason = NULL, pickup_photo_url = NULL, idempotency_key = NULL
    WHERE customer_id = @profile_id::uuid
    RETURNING id
), anonymized_events AS (
    UPDATE job_events SET reason = NULL WHERE job_events.job_id IN (SELECT id FROM anonymized_jobs) AND reason IS NOT NULL
), anonymized_parcels AS (
    UPDATE parcel_details SET recipient_name = '', recipient_phone = '', note = NULL
    WHERE parcel_details.job_id IN (SELECT id FROM anonymized_jobs)
)
UPDATE food_orders SET note = NULL WHERE food_orders.job_id IN (SELECT id FROM anonymized_jobs);

-- name: AnonymizeDriverJobs :exec
UPDATE jobs SET cancel_reason = NULL, pickup_photo_url = NULL WHERE driver_id = @profile_id::uuid;

-- name: AnonymizeRestaurantJobs :exec
UPDATE jobs SET pickup_text = '', pickup_lat = 0, pickup_lng = 0, cancel_reason = NULL
WHERE restaurant_id = (SELECT restaurants.id FROM restaurants WHERE owner_id = @profile_id::uuid);

-- name: AnonymizeActorEvents :exec
UPDATE job_events SET reason = NULL WHERE actor_id = @profile_id::uuid AND reason IS NOT NULL;

-- name: EraseRatingComments :exec
-- The stars remain, so that no average changes.
UPDATE job_ratings SET comment = NULL
WHERE comment IS NOT NULL AND job_id IN (
    SELECT jobs.id FROM jobs
    WHERE jobs.customer_id = sqlc.arg(profile_id)::uuid
        OR jobs.driver_id = sqlc.arg(profile_id)::uuid
        OR jobs.restaurant_id = (SELECT restaurants.id FROM restaurants WHERE owner_id = sqlc.arg(profile_id)::uuid)
);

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
-- Locking the record of a running request could deadlock with that request's transaction.
WHERE response_body IS NOT NULL AND (
    EXISTS (SELECT FROM markers WHERE strpos(response_body, marker) > 0)
    OR split_part(request_path, '/', 3) IN (
        SELECT jobs.id::text FROM jobs WHERE jobs.customer_id = @profile_id::uuid OR jobs.driver_id = @profile_id::uuid
    )
);

-- name: EraseOwnedRestaurant :exec
-- The row remains because past orders reference it.
WITH erased AS (
    UPDATE restaurants
    SET name = '', cuisine = '', address_text = '', search_text = '', image_url = NULL, lat = 0, lng = 0, is_open = false
    WHERE owner_id = @owner_id::uuid
    RETURNING id
)
DELETE FROM menu_categories WHERE restaurant_id IN (SELECT id FROM erased);

-- name: DeleteInvitesToProfile :exec
DELETE FROM fleet_invites
WHERE status = 'invited' AND fleet_invites.phone = (SELECT verified_phone FROM profiles WHERE profiles.id = @profile_id);

-- name: DeleteProfile :exec
-- Cascades to sessions, saved addresses, notifications, chat messages, share links, the driver profile,
-- the membership, the fleet and the vehicles.
DELETE FROM profiles WHERE id = $1;
