-- name: CreateUpload :exec
INSERT INTO uploads (url, owner_id, created_at) VALUES (@url, @owner_id::uuid, @created_at);

-- name: CountUnclaimedUploads :one
SELECT count(*) FROM uploads WHERE owner_id = @owner_id::uuid AND NOT claimed;

-- name: ClaimUpload :one
UPDATE uploads SET claimed = true WHERE url = @url AND owner_id = @owner_id::uuid RETURNING url;

-- name: GetUploadAccess :one
SELECT
    (EXISTS (SELECT FROM restaurants WHERE restaurants.image_url = uploads.url)
        OR EXISTS (SELECT FROM menu_items WHERE menu_items.image_url = uploads.url))::boolean AS is_public,
    ((uploads.owner_id = @viewer_id::uuid) IS TRUE OR EXISTS (
        SELECT FROM jobs
        LEFT JOIN restaurants ON restaurants.id = jobs.restaurant_id
        WHERE jobs.pickup_photo_url = uploads.url
            AND @viewer_id::uuid IN (jobs.customer_id, jobs.driver_id, restaurants.owner_id)
    ))::boolean AS is_viewer_allowed
FROM uploads
WHERE uploads.url = @url;

-- name: DeleteUnreferencedUploads :many
DELETE FROM uploads
WHERE (uploads.claimed OR uploads.owner_id IS NULL OR uploads.created_at <= @unclaimed_cutoff)
    AND NOT EXISTS (SELECT FROM restaurants WHERE restaurants.image_url = uploads.url)
    AND NOT EXISTS (SELECT FROM menu_items WHERE menu_items.image_url = uploads.url)
    AND NOT EXISTS (SELECT FROM jobs WHERE jobs.pickup_photo_url = uploads.url AND jobs.pickup_photo_url IS NOT NULL)
RETURNING url;
