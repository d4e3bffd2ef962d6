-- name: ListSavedAddresses :many
SELECT * FROM saved_addresses WHERE profile_id = $1 ORDER BY sequence;

-- name: CountSavedAddresses :one
SELECT count(*) FROM saved_addresses WHERE profile_id = $1;

-- name: CreateSavedAddress :one
INSERT INTO saved_addresses (profile_id, label, text, lat, lng) VALUES ($1, $2, $3, $4, $5) RETURNING *;

-- name: UpdateSavedAddress :one
UPDATE saved_addresses SET label = $3, text = $4, lat = $5, lng = $6 WHERE id = $1 AND profile_id = $2 RETURNING *;

-- name: DeleteSavedAddress :one
DELETE FROM saved_addresses WHERE id = $1 AND profile_id = $2 RETURNING id;
