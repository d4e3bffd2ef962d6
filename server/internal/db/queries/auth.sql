-- name: LockOrCreateVerificationCode :one
INSERT INTO verification_codes (identifier_hash) VALUES ($1)
ON CONFLICT (identifier_hash) DO UPDATE SET expires_at = verification_codes.expires_at
RETURNING *;

-- name: LockVerificationCode :one
SELECT * FROM verification_codes WHERE identifier_hash = $1 FOR UPDATE;

-- name: UpdateVerificationCode :exec
UPDATE verification_codes
SET code_hash = $2, expires_at = $3, failed_attempt_count = $4, locked_until = $5,
    request_count = $6, request_window_ends_at = $7
WHERE identifier_hash = $1;

-- name: DeleteOldVerificationCodes :exec
DELETE FROM verification_codes WHERE expires_at < @cutoff;

-- name: CreateSession :one
INSERT INTO sessions (profile_id, expires_at) VALUES ($1, $2) RETURNING *;

-- name: ExtendSession :one
UPDATE sessions SET expires_at = $2 WHERE id = $1 RETURNING *;

-- name: IsSessionProfileSuspended :one
-- Returns no row for a revoked session.
SELECT (profiles.suspended_at IS NOT NULL)::boolean
FROM sessions JOIN profiles ON profiles.id = sessions.profile_id WHERE sessions.id = $1;

-- name: ListRevokedSessionIDs :many
SELECT candidate::uuid FROM unnest(@ids::uuid[]) AS candidate
WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = candidate);

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteOldSessions :exec
DELETE FROM sessions WHERE expires_at < @cutoff;
