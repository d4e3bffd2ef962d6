-- name: InsertOffer :one
INSERT INTO offers (job_id, driver_id, expires_at) VALUES (@job_id, @driver_id, @expires_at) RETURNING *;

-- name: GetDriverOffer :one
SELECT * FROM offers WHERE id = @id AND driver_id = @driver_id;

-- name: EndPendingOffer :one
UPDATE offers SET result = @result WHERE job_id = @job_id AND result = 'pending' RETURNING *;

-- name: ListPendingOffers :many
SELECT
    offers.id, offers.expires_at, sqlc.embed(jobs), parcel_details.item_type, parcel_details.size,
    coalesce(food_orders.subtotal, 0)::bigint AS subtotal,
    profiles.rating_sum, profiles.rating_count, driver_positions.lat, driver_positions.lng
FROM offers
JOIN jobs ON jobs.id = offers.job_id
JOIN profiles ON profiles.id = jobs.customer_id
JOIN driver_positions ON driver_positions.driver_id = offers.driver_id
LEFT JOIN parcel_details ON parcel_details.job_id = jobs.id
LEFT JOIN food_orders ON food_orders.job_id = jobs.id
WHERE offers.driver_id = @driver_id AND offers.result = 'pending' AND offers.expires_at > @now;

-- name: GetPendingOffer :one
SELECT * FROM offers WHERE driver_id = @driver_id AND result = 'pending';

-- name: ShareLockVehicle :one
-- Blocks the vehicle's deletion until the transaction ends.
SELECT * FROM vehicles WHERE id = @id FOR KEY SHARE;

-- name: DeleteOldOffers :exec
DELETE FROM offers WHERE expires_at < @expired_before AND result <> 'pending';
