-- name: ListActiveJobTypes :many
SELECT type FROM jobs WHERE customer_id = @customer_id::uuid AND active;

-- name: FindJobByIdempotencyKey :one
SELECT id FROM jobs WHERE customer_id = @customer_id::uuid AND idempotency_key = @idempotency_key::text;

-- name: InsertJob :one
INSERT INTO jobs (
    id, reference, type, status, customer_id, idempotency_key, restaurant_id,
    pickup_text, pickup_lat, pickup_lng, drop_text, drop_lat, drop_lng,
    ride_class, distance_m, duration_s, route_metric, drop_code, fare_estimate, deadline_at, created_at, updated_at
) VALUES (
    @id, @reference, @type, @status, @customer_id, @idempotency_key, @restaurant_id,
    @pickup_text, @pickup_lat, @pickup_lng, @drop_text, @drop_lat, @drop_lng,
    @ride_class, @distance_m, @duration_s, @route_metric, @drop_code, @fare_estimate, @deadline_at, @created_at, @created_at
)
RETURNING *;

-- name: InsertParcelDetail :exec
INSERT INTO parcel_details (job_id, item_type, size, recipient_name, recipient_phone, note)
VALUES (@job_id, @item_type, @size, @recipient_name, @recipient_phone, @note);

-- name: LockJob :one
SELECT sqlc.embed(jobs), restaurants.owner_id AS restaurant_owner_id
FROM jobs
LEFT JOIN restaurants ON restaurants.id = jobs.restaurant_id
WHERE jobs.id = @id
FOR NO KEY UPDATE OF jobs;

-- name: UpdateJob :exec
UPDATE jobs
SET status = @status, driver_id = @driver_id, fleet_id = @fleet_id, vehicle_id = @vehicle_id,
    vehicle_plate = @vehicle_plate, vehicle_make = @vehicle_make, vehicle_model = @vehicle_model, vehicle_class = @vehicle_class,
    pickup_photo_url = @pickup_photo_url, fare_final = @fare_final, final_distance_m = @final_distance_m,
    cancellation_fee = @cancellation_fee, cancel_cause = @cancel_cause, cancel_reason = @cancel_reason,
    restaurant_alert = @restaurant_alert, offer_count = @offer_count,
    deadline_at = @deadline_at, updated_at = @updated_at, completed_at = @completed_at
WHERE id = @id;

-- name: InsertJobEvent :exec
INSERT INTO job_events (job_id, status, at, actor_id, reason) VALUES (@job_id, @status, @at, @actor_id, @reason);

-- name: ListOverdueJobIDs :many
SELECT id FROM jobs WHERE deadline_at <= @now::timestamptz ORDER BY deadline_at;

-- name: InsertDropCodeAttempt :execrows
INSERT INTO drop_code_attempts (job_id, idempotency_key, entered_code)
VALUES (@job_id, @idempotency_key, @entered_code)
ON CONFLICT DO NOTHING;

-- name: CountDropCodeAttempts :one
SELECT count(*)::integer FROM drop_code_attempts WHERE job_id = @job_id;

-- name: DeleteDropCodeAttempts :exec
DELETE FROM drop_code_attempts WHERE job_id = @job_id;
