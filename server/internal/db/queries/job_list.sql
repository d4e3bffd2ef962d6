-- name: ListJobKeys :many
-- Exactly one of the four ids is set. Each branch reads one page from its index per value of active.
SELECT page.id, page.created_at
FROM (SELECT unnest(@active_values::boolean[]) AS value) AS active_filter
CROSS JOIN LATERAL (
    (
        SELECT jobs.id, jobs.created_at FROM jobs
        WHERE jobs.customer_id = sqlc.narg(customer_id)::uuid
            AND jobs.active = active_filter.value AND (jobs.created_at, jobs.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY jobs.created_at DESC, jobs.id DESC LIMIT @row_limit::integer
    ) UNION ALL (
        SELECT jobs.id, jobs.created_at FROM jobs
        WHERE jobs.driver_id = sqlc.narg(driver_id)::uuid AND (jobs.type = 'ride') = @is_ride::boolean
            AND jobs.active = active_filter.value AND (jobs.created_at, jobs.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY jobs.created_at DESC, jobs.id DESC LIMIT @row_limit::integer
    ) UNION ALL (
        SELECT jobs.id, jobs.created_at FROM jobs
        WHERE jobs.restaurant_id = (SELECT restaurants.id FROM restaurants WHERE restaurants.owner_id = sqlc.narg(restaurant_owner_id)::uuid)
            AND jobs.active = active_filter.value AND (jobs.created_at, jobs.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY jobs.created_at DESC, jobs.id DESC LIMIT @row_limit::integer
    ) UNION ALL (
        SELECT jobs.id, jobs.created_at FROM jobs
        WHERE jobs.fleet_id = (SELECT fleets.id FROM fleets WHERE fleets.owner_id = sqlc.narg(fleet_owner_id)::uuid)
            AND jobs.active = active_filter.value AND (jobs.created_at, jobs.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY jobs.created_at DESC, jobs.id DESC LIMIT @row_limit::integer
    )
) AS page
ORDER BY page.created_at DESC, page.id DESC
LIMIT @row_limit::integer;

-- name: ListTripKeys :many
-- The first branch runs when driver_id is set and the second otherwise, each on its own index.
SELECT trips.id, trips.completed_at::timestamptz AS completed_at
FROM (
    (
        SELECT jobs.id, jobs.completed_at FROM jobs
        WHERE jobs.driver_id = sqlc.narg(driver_id)::uuid AND (sqlc.narg(fleet_id)::uuid IS NULL OR jobs.fleet_id = sqlc.narg(fleet_id)::uuid)
            AND jobs.completed_at >= @start_time::timestamptz AND (jobs.completed_at, jobs.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY jobs.completed_at DESC, jobs.id DESC LIMIT @row_limit::integer
    ) UNION ALL (
        SELECT jobs.id, jobs.completed_at FROM jobs
        WHERE sqlc.narg(driver_id)::uuid IS NULL AND jobs.fleet_id = sqlc.narg(fleet_id)::uuid
            AND jobs.completed_at >= @start_time::timestamptz AND (jobs.completed_at, jobs.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY jobs.completed_at DESC, jobs.id DESC LIMIT @row_limit::integer
    )
) AS trips
ORDER BY trips.completed_at DESC, trips.id DESC
LIMIT @row_limit::integer;

-- name: SumFaresByDay :many
-- day_number is the one-based index in day_start_times. The branches are those of ListTripKeys.
SELECT
    width_bucket(trips.completed_at, @day_start_times::timestamptz[])::integer AS day_number,
    sum(trips.fare_final)::bigint AS total,
    count(*)::integer AS trip_count
FROM (
    SELECT jobs.completed_at, jobs.fare_final FROM jobs
    WHERE jobs.driver_id = sqlc.narg(driver_id)::uuid AND (sqlc.narg(fleet_id)::uuid IS NULL OR jobs.fleet_id = sqlc.narg(fleet_id)::uuid)
    UNION ALL
    SELECT jobs.completed_at, jobs.fare_final FROM jobs
    WHERE sqlc.narg(driver_id)::uuid IS NULL AND jobs.fleet_id = sqlc.narg(fleet_id)::uuid
) AS trips
WHERE trips.completed_at >= @start_time::timestamptz AND trips.completed_at < @end_time::timestamptz
GROUP BY day_number;

-- name: ListDistinctDrops :many
SELECT drops.drop_text, drops.drop_lat, drops.drop_lng
FROM (
    SELECT DISTINCT ON (drop_text) drop_text, drop_lat, drop_lng, created_at
    FROM jobs WHERE id = ANY (@job_ids::uuid[])
    ORDER BY drop_text, created_at DESC
) AS drops
ORDER BY drops.created_at DESC
LIMIT @row_limit::integer;
