-- name: CreateMessage :one
INSERT INTO job_messages (job_id, driver_id, customer_id, sender_id, text, idempotency_key, created_at)
VALUES (@job_id, @driver_id, @customer_id, @sender_id, @text, @idempotency_key, @created_at)
RETURNING *;

-- name: GetMessageByIdempotencyKey :one
SELECT * FROM job_messages WHERE job_id = @job_id AND sender_id = @sender_id AND idempotency_key = @idempotency_key;

-- name: ListMessages :many
SELECT * FROM job_messages
WHERE job_id = @job_id AND driver_id = @driver_id AND sequence_number < @before_sequence_number
ORDER BY sequence_number DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: MarkMessagesRead :exec
UPDATE job_messages SET read = true
WHERE job_id = @job_id AND driver_id = @driver_id AND sender_id <> @reader_id AND NOT read;

-- name: DeleteMessageNotifications :exec
DELETE FROM notifications
WHERE profile_id = @profile_id AND job_id = sqlc.arg(job_id)::uuid AND category = 'message';
