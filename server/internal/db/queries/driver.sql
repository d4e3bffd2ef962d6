-- name: AddDriverRole :exec
INSERT INTO driver_profiles (profile_id, kinds, kind)
VALUES (@profile_id, ARRAY[@kind::text], @kind::text)
ON CONFLICT (profile_id) DO UPDATE SET kinds = driver_profiles.kinds || excluded.kinds
WHERE NOT driver_profiles.kinds @> excluded.kinds;

-- name: LockDriverProfile :one
SELECT * FROM driver_profiles WHERE profile_id = @profile_id FOR NO KEY UPDATE;

-- name: GetDriverState :one
SELECT
    sqlc.embed(driver_profiles),
    driver_states.fleet_id,
    driver_states.vehicle_id,
    driver_states.suspended_by_host,
    driver_states.suspended_by_fleet,
    (CASE WHEN driver_states.valid_through >= @today::date THEN driver_states.service_class ELSE '' END)::text AS service_class,
    fleets.name AS fleet_name,
    jobs.id AS active_job_id,
    driver_positions.session_id,
    driver_positions.lat,
    driver_positions.lng,
    driver_positions.reported_at
FROM driver_profiles
JOIN driver_states ON driver_states.profile_id = driver_profiles.profile_id
LEFT JOIN fleets ON fleets.id = driver_states.fleet_id
LEFT JOIN jobs ON jobs.driver_id = driver_profiles.profile_id AND jobs.active
LEFT JOIN driver_positions ON driver_positions.driver_id = driver_profiles.profile_id
WHERE driver_profiles.profile_id = @profile_id;

-- name: ListDriverVehicles :many
SELECT * FROM vehicles WHERE id = sqlc.narg(vehicle_id) OR (owner_id = @profile_id AND fleet_id IS NULL);

-- name: UpsertOwnVehicle :one
INSERT INTO vehicles (owner_id, plate, make, model, seats, ride_class, doc_expiry)
VALUES (@owner_id, @plate, @make, @model, @seats, @ride_class, @doc_expiry)
ON CONFLICT (owner_id) WHERE fleet_id IS NULL DO UPDATE
SET plate = excluded.plate, make = excluded.make, model = excluded.model, seats = excluded.seats,
    ride_class = excluded.ride_class, doc_expiry = excluded.doc_expiry
RETURNING id;

-- name: SetDriverOnline :exec
UPDATE driver_profiles SET online = true, kind = @kind, last_seen_at = @now::timestamptz WHERE profile_id = @profile_id;

-- name: SetDriverOffline :exec
-- The position remains while the driver has an active job.
WITH deleted_position AS (
    DELETE FROM driver_positions
    WHERE driver_positions.driver_id = @profile_id
        AND NOT EXISTS (SELECT FROM jobs WHERE jobs.driver_id = @profile_id AND jobs.active)
    RETURNING reported_at
)
UPDATE driver_profiles
SET online = false, last_seen_at = coalesce((SELECT reported_at FROM deleted_position), last_seen_at)
WHERE driver_profiles.profile_id = @profile_id;

-- name: IncrementCompletedJobCount :exec
UPDATE driver_profiles SET completed_job_count = completed_job_count + 1 WHERE profile_id = @profile_id;
