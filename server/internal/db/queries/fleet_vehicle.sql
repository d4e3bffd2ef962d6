-- name: CreateFleetVehicle :one
INSERT INTO vehicles (fleet_id, owner_id, plate, make, model, seats, ride_class, doc_expiry)
VALUES (@fleet_id::uuid, @owner_id, @plate, @make, @model, @seats, @ride_class, @doc_expiry)
RETURNING *;

-- name: GetOwnedVehicle :one
SELECT * FROM vehicles WHERE id = @id AND owner_id = @owner_id;

-- name: LockOwnedVehicle :one
SELECT * FROM vehicles WHERE id = @id AND owner_id = @owner_id FOR UPDATE;

-- name: UpdateVehicle :one
-- A NULL parameter keeps the column's value, except for doc_expiry.
UPDATE vehicles
SET plate = coalesce(sqlc.narg(plate), plate),
    make = coalesce(sqlc.narg(make), make),
    model = coalesce(sqlc.narg(model), model),
    seats = coalesce(sqlc.narg(seats), seats),
    ride_class = coalesce(sqlc.narg(ride_class), ride_class),
    doc_expiry = @doc_expiry
WHERE id = @id
RETURNING *;

-- name: DeleteVehicle :exec
DELETE FROM vehicles WHERE id = @id;

-- name: VehicleHasActiveJob :one
SELECT EXISTS (SELECT FROM jobs WHERE vehicle_id = @vehicle_id::uuid AND active);

-- name: ListVehicleDriverIDs :many
-- Returns at most one driver: the assigned member, or the owner who works with an own vehicle.
SELECT driver_states.profile_id
FROM vehicles
LEFT JOIN fleet_invites ON fleet_invites.vehicle_id = vehicles.id
JOIN driver_states ON driver_states.profile_id = coalesce(fleet_invites.driver_profile_id, vehicles.owner_id)
WHERE vehicles.id = @id AND driver_states.vehicle_id = vehicles.id;

-- name: ListVehiclesByID :many
SELECT * FROM vehicles WHERE id = ANY (@ids::uuid[]);

-- name: ListFleetVehicles :many
SELECT vehicles.*
FROM vehicles
LEFT JOIN fleet_invites ON fleet_invites.vehicle_id = vehicles.id
LEFT JOIN profiles ON profiles.id = fleet_invites.driver_profile_id
WHERE vehicles.fleet_id = @fleet_id::uuid
    AND normalize_plate(vehicles.plate) > normalize_plate(@after_plate::text)
    AND (NOT @only_unassigned::boolean OR fleet_invites.id IS NULL)
    AND (NOT @only_expiring::boolean OR vehicles.doc_expiry <= @expiring_through::date)
    AND (
        strpos(normalize_plate(vehicles.plate), normalize_plate(@query::text)) > 0
        OR fold_text(concat_ws(' ', vehicles.plate, vehicles.make, vehicles.model, profiles.name))
            LIKE ALL ((SELECT build_search_patterns(@query::text))::text[])
    )
ORDER BY normalize_plate(vehicles.plate)
LIMIT @row_limit::integer;

-- name: CountFleetVehicles :one
SELECT
    count(*)::integer AS all_count,
    (count(*) FILTER (WHERE fleet_invites.id IS NULL))::integer AS unassigned_count,
    (count(*) FILTER (WHERE vehicles.doc_expiry <= @expiring_through::date))::integer AS expiring_count
FROM vehicles
LEFT JOIN fleet_invites ON fleet_invites.vehicle_id = vehicles.id AND fleet_invites.fleet_id = vehicles.fleet_id
WHERE vehicles.fleet_id = @fleet_id::uuid;

-- name: RecordDueDocumentReminders :many
-- Returns the vehicles whose reminder was not recorded before.
WITH recorded AS (
    INSERT INTO document_reminders (vehicle_id, doc_expiry, is_final)
    SELECT due.id, due.doc_expiry, due.doc_expiry - 1 <= @today::date
    FROM vehicles AS due
    WHERE due.fleet_id IS NOT NULL AND due.doc_expiry BETWEEN @today::date AND @expiring_through::date
    ORDER BY due.id
    ON CONFLICT DO NOTHING
    RETURNING vehicle_id
)
SELECT vehicles.* FROM vehicles JOIN recorded ON recorded.vehicle_id = vehicles.id;
