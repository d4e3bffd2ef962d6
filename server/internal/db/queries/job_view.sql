-- name: ListJobDetails :many
-- The subquery around job_ids hides the array's length, so PostgreSQL reuses one plan for all calls.
SELECT
    sqlc.embed(jobs),
    restaurants.owner_id AS restaurant_owner_id,
    coalesce(restaurants.name, '')::text AS restaurant_name,
    restaurants.image_url AS restaurant_image_url,
    fleets.owner_id AS fleet_owner_id,
    coalesce(parcel_details.item_type, '')::text AS item_type,
    coalesce(parcel_details.size, '')::text AS parcel_size,
    coalesce(parcel_details.recipient_name, '')::text AS recipient_name,
    parcel_details.recipient_phone,
    parcel_details.note AS parcel_note,
    coalesce(food_orders.restaurant_status, '')::text AS restaurant_status,
    coalesce(food_orders.subtotal, 0)::bigint AS subtotal,
    food_orders.note AS order_note,
    driver_positions.lat, driver_positions.lng, driver_positions.heading, driver_positions.reported_at,
    (SELECT count(*) FROM drop_code_attempts WHERE drop_code_attempts.job_id = jobs.id)::integer AS failed_attempt_count,
    (
        SELECT count(*) FROM job_messages
        WHERE job_messages.job_id = jobs.id AND job_messages.driver_id = jobs.driver_id
            AND job_messages.sender_id <> @viewer_id::uuid AND NOT job_messages.read
    )::integer AS unread_message_count
FROM jobs
LEFT JOIN restaurants ON restaurants.id = jobs.restaurant_id
LEFT JOIN fleets ON fleets.id = jobs.fleet_id
LEFT JOIN parcel_details ON parcel_details.job_id = jobs.id
LEFT JOIN food_orders ON food_orders.job_id = jobs.id
LEFT JOIN driver_positions ON driver_positions.driver_id = jobs.driver_id AND jobs.active
WHERE jobs.id = ANY ((SELECT @job_ids::uuid[])::uuid[])
ORDER BY array_position(@job_ids::uuid[], jobs.id);

-- name: ListJobPartyProfiles :many
SELECT
    profiles.id, profiles.name, profiles.phone,
    profiles.rating_sum AS customer_rating_sum,
    profiles.rating_count AS customer_rating_count,
    coalesce(driver_profiles.rating_sum, 0)::integer AS driver_rating_sum,
    coalesce(driver_profiles.rating_count, 0)::integer AS driver_rating_count,
    coalesce(driver_profiles.completed_job_count, 0)::integer AS completed_job_count
FROM profiles
LEFT JOIN driver_profiles ON driver_profiles.profile_id = profiles.id
WHERE profiles.id = ANY (@profile_ids::uuid[]);

-- name: ListEventsOfJobs :many
SELECT * FROM job_events WHERE job_id = ANY (@job_ids::uuid[]) ORDER BY job_id, sequence_number;

-- name: ListOrderLinesOfJobs :many
SELECT * FROM order_lines WHERE job_id = ANY (@job_ids::uuid[]) ORDER BY job_id, sort;

-- name: ListAuthorRatingsOfJobs :many
SELECT job_id, target, stars, comment FROM job_ratings
WHERE job_id = ANY (@job_ids::uuid[]) AND author_id = @author_id::uuid
ORDER BY job_id, target;
