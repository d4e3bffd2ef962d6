-- name: CreateFleet :one
INSERT INTO fleets (owner_id, name, created_at) VALUES (@owner_id, @name, @created_at) RETURNING *;

-- name: GetFleet :one
SELECT * FROM fleets WHERE id = @id;

-- name: GetOwnedFleet :one
SELECT * FROM fleets WHERE id = @id AND owner_id = @owner_id;

-- name: RenameFleet :one
UPDATE fleets SET name = @name WHERE id = @id AND owner_id = @owner_id RETURNING *;
