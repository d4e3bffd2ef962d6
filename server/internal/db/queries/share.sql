-- name: SaveShareLink :one
-- The update changes nothing; it makes RETURNING yield the job's existing token.
INSERT INTO share_links (token, job_id, customer_id) VALUES (@token, @job_id, @customer_id)
ON CONFLICT (job_id) DO UPDATE SET job_id = excluded.job_id
RETURNING token;

-- name: GetShareLink :one
SELECT * FROM share_links WHERE token = @token;
