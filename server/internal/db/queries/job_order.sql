-- name: GetOrderRestaurant :one
SELECT * FROM restaurants WHERE id = @id AND owner_id IS NOT NULL;

-- name: LockOpenRestaurantOwner :one
-- Blocks the deletion of the owner's account until the order is committed.
SELECT profiles.id FROM restaurants
JOIN profiles ON profiles.id = restaurants.owner_id
WHERE restaurants.id = @restaurant_id AND restaurants.is_open
FOR KEY SHARE OF profiles;

-- name: ListOrderableMenuItems :many
SELECT menu_items.id, menu_items.name, menu_items.price
FROM menu_items
JOIN menu_categories ON menu_categories.id = menu_items.category_id
WHERE menu_items.id = ANY (@ids::uuid[]) AND menu_categories.restaurant_id = @restaurant_id AND menu_items.available;

-- name: InsertFoodOrder :exec
INSERT INTO food_orders (job_id, subtotal, note) VALUES (@job_id, @subtotal, @note);

-- name: InsertOrderLines :copyfrom
INSERT INTO order_lines (job_id, sort, menu_item_id, name_snapshot, price_snapshot, qty)
VALUES (@job_id, @sort, @menu_item_id, @name_snapshot, @price_snapshot, @qty);

-- name: AdvanceRestaurantStatus :execrows
UPDATE food_orders SET restaurant_status = @to_status WHERE job_id = @job_id AND restaurant_status = @from_status;

-- name: SumRestaurantSales :one
SELECT coalesce(sum(food_orders.subtotal), 0)::bigint AS total, count(*)::integer AS order_count
FROM jobs
JOIN food_orders ON food_orders.job_id = jobs.id
WHERE jobs.restaurant_id = @restaurant_id::uuid
    AND jobs.completed_at >= @start_time::timestamptz AND jobs.completed_at < @end_time::timestamptz;

-- name: ListRestaurantAlertJobIDs :many
SELECT id FROM jobs WHERE restaurant_id = @restaurant_id::uuid AND restaurant_alert ORDER BY updated_at DESC LIMIT 100;
