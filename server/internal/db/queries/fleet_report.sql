-- name: SumFleetFaresByDriver :many
SELECT totals.driver_id, profiles.name AS driver_name, totals.total, totals.trip_count
FROM (
    SELECT jobs.driver_id, sum(jobs.fare_final)::bigint AS total, count(*)::integer AS trip_count
    FROM jobs
    WHERE jobs.fleet_id = @fleet_id::uuid AND jobs.completed_at >= @start_time::timestamptz AND jobs.completed_at < @end_time::timestamptz
        AND (sqlc.narg(driver_id)::uuid IS NULL OR jobs.driver_id = sqlc.narg(driver_id))
    GROUP BY jobs.driver_id
) AS totals
LEFT JOIN profiles ON profiles.id = totals.driver_id
ORDER BY totals.total DESC, profiles.name;

-- name: SumFleetFaresByDayAndDriver :many
-- day_starts holds the first instant of each day; day_number is a one-based index into it.
SELECT totals.day_number, profiles.name AS driver_name, totals.total, totals.trip_count
FROM (
    SELECT width_bucket(jobs.completed_at, @day_starts::timestamptz[])::integer AS day_number, jobs.driver_id,
        sum(jobs.fare_final)::bigint AS total, count(*)::integer AS trip_count
    FROM jobs
    WHERE jobs.fleet_id = @fleet_id::uuid AND jobs.completed_at >= @start_time::timestamptz AND jobs.completed_at < @end_time::timestamptz
        AND (sqlc.narg(driver_id)::uuid IS NULL OR jobs.driver_id = sqlc.narg(driver_id))
    GROUP BY day_number, jobs.driver_id
) AS totals
LEFT JOIN profiles ON profiles.id = totals.driver_id
ORDER BY totals.day_number, profiles.name;

-- name: ListFleetTripsForExport :many
SELECT jobs.completed_at::timestamptz AS completed_at, jobs.reference, jobs.type, profiles.name AS driver_name, jobs.vehicle_plate,
    jobs.pickup_text, jobs.drop_text, coalesce(jobs.final_distance_m, jobs.distance_m)::integer AS distance_m,
    jobs.fare_final::bigint AS fare_final
FROM jobs
LEFT JOIN profiles ON profiles.id = jobs.driver_id
WHERE jobs.fleet_id = @fleet_id::uuid AND jobs.completed_at >= @start_time::timestamptz AND jobs.completed_at < @end_time::timestamptz
    AND (sqlc.narg(driver_id)::uuid IS NULL OR jobs.driver_id = sqlc.narg(driver_id))
ORDER BY jobs.completed_at DESC, jobs.id DESC
LIMIT @row_limit::integer;
