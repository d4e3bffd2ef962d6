-- name: GetProfile :one
SELECT * FROM profiles WHERE id = $1;

-- name: GetProfileByIdentifier :one
SELECT * FROM profiles WHERE verified_phone = @identifier::text OR verified_email = @identifier::text;

-- name: LockProfile :one
-- Serializes the account's changes that check a limit. Other transactions can still reference the profile.
SELECT * FROM profiles WHERE id = $1 FOR NO KEY UPDATE;

-- name: ShareLockProfile :one
-- Blocks the account's deletion until the transaction ends.
SELECT * FROM profiles WHERE id = $1 FOR KEY SHARE;

-- name: CreateProfile :one
INSERT INTO profiles (phone, verified_phone, email, verified_email, language, created_at)
VALUES (sqlc.narg(phone), sqlc.narg(phone), sqlc.narg(email), sqlc.narg(email), @language, @created_at)
RETURNING *;

-- name: UpdateProfile :exec
-- A NULL parameter keeps the column's value, and an empty email removes it.
UPDATE profiles
SET name = coalesce(sqlc.narg(name), name),
    phone = coalesce(sqlc.narg(phone), phone),
    email = nullif(coalesce(sqlc.narg(email)::text, email), ''),
    language = coalesce(sqlc.narg(language)::text, language),
    notifications_enabled = coalesce(sqlc.narg(notifications_enabled), notifications_enabled)
WHERE id = @id;

-- name: SetVerifiedIdentifier :exec
UPDATE profiles
SET phone = coalesce(sqlc.narg(phone), phone),
    verified_phone = coalesce(sqlc.narg(phone), verified_phone),
    email = coalesce(sqlc.narg(email), email),
    verified_email = coalesce(sqlc.narg(email), verified_email)
WHERE id = @id;

-- name: GetProfileWithRoles :one
SELECT sqlc.embed(profiles), driver_profiles.kinds AS driver_kinds, restaurants.id AS restaurant_id, fleets.id AS fleet_id
FROM profiles
LEFT JOIN driver_profiles ON driver_profiles.profile_id = profiles.id
LEFT JOIN restaurants ON restaurants.owner_id = profiles.id
LEFT JOIN fleets ON fleets.owner_id = profiles.id
WHERE profiles.id = $1;

-- name: SetProfileSuspendedAt :one
UPDATE profiles SET suspended_at = $2 WHERE id = $1 RETURNING id;
