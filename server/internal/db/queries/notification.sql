-- name: CreateNotification :one
INSERT INTO notifications (profile_id, source_profile_id, category, kind, params, amounts, job_id, invite_id, vehicle_id, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
RETURNING sqlc.embed(notifications), (SELECT language FROM profiles WHERE profiles.id = notifications.profile_id)::text AS language;

-- name: ListNotifications :many
SELECT * FROM notifications
WHERE profile_id = @profile_id AND sequence < @before_sequence
ORDER BY sequence DESC
LIMIT @row_limit::integer;

-- name: CountUnreadNotifications :one
SELECT count(*)::integer FROM notifications WHERE profile_id = $1 AND NOT read;

-- name: MarkNotificationRead :one
UPDATE notifications SET read = true WHERE id = $1 AND profile_id = $2 RETURNING id;

-- name: MarkInboxRead :exec
UPDATE notifications SET read = true WHERE profile_id = $1 AND NOT read;

-- name: DeleteOldNotifications :exec
DELETE FROM notifications WHERE created_at < @cutoff;
