-- name: CreateAuditRecord :one
INSERT INTO audit_records (operator, action, subject_id, created_at) VALUES ($1, $2, $3, $4) RETURNING *;

-- name: FindJobsForSupport :many
SELECT * FROM jobs WHERE id = @id OR reference = @reference ORDER BY created_at DESC LIMIT 10;

-- name: ListAccountJobsForSupport :many
SELECT * FROM jobs
WHERE customer_id = @profile_id::uuid OR driver_id = @profile_id::uuid OR restaurant_id = sqlc.narg(restaurant_id)
ORDER BY active DESC, created_at DESC
LIMIT 10;
