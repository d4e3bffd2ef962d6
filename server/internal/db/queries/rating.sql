-- name: CreateRating :exec
INSERT INTO job_ratings (job_id, target, author_id, stars, comment, created_at)
VALUES (@job_id, @target, sqlc.arg(author_id)::uuid, @stars, @comment, @created_at);

-- name: AddDriverRating :exec
UPDATE driver_profiles SET rating_sum = rating_sum + @stars, rating_count = rating_count + 1 WHERE profile_id = @id;

-- name: AddRestaurantRating :exec
UPDATE restaurants SET rating_sum = rating_sum + @stars, rating_count = rating_count + 1 WHERE id = @id;

-- name: AddCustomerRating :exec
UPDATE profiles SET rating_sum = rating_sum + @stars, rating_count = rating_count + 1 WHERE id = @id;
