-- name: CreateFleetInvite :one
-- Returns no row if the phone is invited already.
INSERT INTO fleet_invites (fleet_id, phone, created_at) VALUES (@fleet_id, @phone, @created_at)
ON CONFLICT (fleet_id, phone) DO NOTHING
RETURNING id;

-- name: LockFleetInvite :one
SELECT * FROM fleet_invites WHERE id = @id AND fleet_id = @fleet_id FOR UPDATE;

-- name: SetInviteStatus :exec
UPDATE fleet_invites SET status = @status WHERE id = @id;

-- name: SetInviteVehicle :exec
UPDATE fleet_invites SET vehicle_id = @vehicle_id WHERE id = @id;

-- name: DeleteFleetInvite :one
DELETE FROM fleet_invites WHERE id = @id AND fleet_id = @fleet_id RETURNING *;

-- name: GetFleetDriver :one
SELECT * FROM fleet_drivers WHERE id = @id AND fleet_id = @fleet_id;

-- name: ListFleetDrivers :many
-- A phone matches without its punctuation and without the leading zero of a national number.
SELECT * FROM fleet_drivers
WHERE fleet_id = @fleet_id
    AND (fold_text(left(name, @sort_length::integer)), id) > (fold_text(@after_name::text), @after_id::uuid)
    AND (
        strpos(phone, ltrim(regexp_replace(@query::text, '[ ().\u2010-\u2015-]', '', 'g'), '0')) > 0
        OR fold_text(name) LIKE ALL ((SELECT build_search_patterns(@query::text))::text[])
    )
ORDER BY fold_text(left(name, @sort_length::integer)), id
LIMIT @row_limit::integer;

-- name: ListFleetDriversByVehicle :many
SELECT * FROM fleet_drivers WHERE vehicle_id = ANY (@vehicle_ids::uuid[]);

-- name: ListFleetPositions :many
SELECT fleet_drivers.id, fleet_drivers.name, fleet_drivers.activity, driver_profiles.kind, vehicles.plate,
    driver_positions.lat, driver_positions.lng, driver_positions.heading, driver_positions.reported_at
FROM fleet_drivers
JOIN driver_profiles ON driver_profiles.profile_id = fleet_drivers.driver_profile_id
JOIN driver_positions ON driver_positions.driver_id = fleet_drivers.driver_profile_id
LEFT JOIN vehicles ON vehicles.id = fleet_drivers.vehicle_id
WHERE fleet_drivers.fleet_id = @fleet_id AND fleet_drivers.activity <> 'offline'
ORDER BY fleet_drivers.id;

-- name: ListOpenInvites :many
SELECT * FROM fleet_drivers
WHERE fleet_drivers.status = 'invited'
    AND fleet_drivers.phone = (SELECT verified_phone FROM profiles WHERE profiles.id = @profile_id)
ORDER BY fleet_drivers.created_at DESC
LIMIT 100;

-- name: FindAutomaticInvite :one
-- Returns the oldest invite that signing in activates.
SELECT invite.id FROM fleet_invites AS invite
WHERE invite.phone = @phone AND invite.status = 'invited'
    AND NOT EXISTS (SELECT FROM fleet_invites AS membership WHERE membership.driver_profile_id = @profile_id::uuid)
    AND NOT EXISTS (
        SELECT FROM fleet_departures WHERE fleet_departures.profile_id = @profile_id::uuid AND fleet_departures.fleet_id = invite.fleet_id
    )
ORDER BY invite.created_at
LIMIT 1
FOR UPDATE;

-- name: ActivateFleetInvite :one
UPDATE fleet_invites SET status = 'active', driver_profile_id = @profile_id::uuid
WHERE id = @id AND phone = sqlc.narg(verified_phone) AND status = 'invited'
RETURNING *;

-- name: DeleteOpenInviteToOwnFleet :exec
DELETE FROM fleet_invites AS invite
USING fleet_invites AS membership
WHERE membership.driver_profile_id = @profile_id::uuid
    AND invite.fleet_id = membership.fleet_id AND invite.phone = @phone AND invite.status = 'invited';

-- name: SetMembershipPhone :exec
UPDATE fleet_invites SET phone = @phone WHERE driver_profile_id = @profile_id::uuid;

-- name: DeleteMembership :one
DELETE FROM fleet_invites WHERE driver_profile_id = @profile_id::uuid RETURNING *;

-- name: RecordFleetDeparture :exec
INSERT INTO fleet_departures (profile_id, fleet_id) VALUES (@profile_id, @fleet_id) ON CONFLICT DO NOTHING;

-- name: DeleteOwnedFleetMembers :many
DELETE FROM fleet_invites
WHERE fleet_id = (SELECT fleets.id FROM fleets WHERE owner_id = @owner_id) AND driver_profile_id IS NOT NULL
RETURNING driver_profile_id::uuid;
