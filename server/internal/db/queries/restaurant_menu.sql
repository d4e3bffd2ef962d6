-- name: ListMenuCategories :many
SELECT * FROM menu_categories WHERE restaurant_id = @restaurant_id ORDER BY sort;

-- name: GetMenuCategory :one
SELECT * FROM menu_categories WHERE id = @id AND restaurant_id = @restaurant_id;

-- name: CreateMenuCategory :one
INSERT INTO menu_categories (restaurant_id, name, sort)
SELECT @restaurant_id::uuid, @name::text, count(*) FROM menu_categories AS sibling WHERE sibling.restaurant_id = @restaurant_id::uuid
RETURNING *;

-- name: UpdateMenuCategory :one
-- A NULL parameter keeps the column's value. A sort beyond the end selects the last index.
UPDATE menu_categories
SET name = coalesce(sqlc.narg(name), menu_categories.name),
    sort = least(
        coalesce(sqlc.narg(sort)::integer, menu_categories.sort),
        (SELECT count(*) - 1 FROM menu_categories AS sibling WHERE sibling.restaurant_id = menu_categories.restaurant_id)
    )
WHERE menu_categories.id = @id AND menu_categories.restaurant_id = @restaurant_id
RETURNING *;

-- name: DeleteMenuCategory :one
DELETE FROM menu_categories WHERE id = @id AND restaurant_id = @restaurant_id RETURNING id;

-- name: RenumberMenuCategories :exec
-- Numbers the categories from 0, around the index of the category moved_id.
UPDATE menu_categories
SET sort = numbered.index + (SELECT count(*) FROM menu_categories AS moved WHERE moved.id = @moved_id AND moved.sort <= numbered.index)
FROM (
    SELECT sibling.id, row_number() OVER (ORDER BY sibling.sort) - 1 AS index
    FROM menu_categories AS sibling
    WHERE sibling.restaurant_id = @restaurant_id AND sibling.id <> @moved_id
) AS numbered
WHERE menu_categories.id = numbered.id;

-- name: ListMenuItems :many
SELECT * FROM menu_items WHERE category_id = ANY (@category_ids::uuid[]) ORDER BY sort;

-- name: GetMenuItem :one
SELECT menu_items.* FROM menu_items
JOIN menu_categories ON menu_categories.id = menu_items.category_id
WHERE menu_items.id = @id AND menu_categories.restaurant_id = @restaurant_id;

-- name: CountMenuItems :one
SELECT count(*) FROM menu_items
JOIN menu_categories ON menu_categories.id = menu_items.category_id
WHERE menu_categories.restaurant_id = @restaurant_id;

-- name: CreateMenuItem :one
INSERT INTO menu_items (category_id, name, description, price, available, image_url, sort)
VALUES (
    @category_id, @name, nullif(sqlc.narg(description)::text, ''), @price, @available, @image_url,
    (SELECT count(*) FROM menu_items AS sibling WHERE sibling.category_id = @category_id)
)
RETURNING *;

-- name: UpdateMenuItem :one
-- A NULL parameter keeps the column's value, except for image_url. An empty description removes it.
UPDATE menu_items
SET name = coalesce(sqlc.narg(name), name),
    description = nullif(coalesce(sqlc.narg(description)::text, description), ''),
    price = coalesce(sqlc.narg(price), price),
    available = coalesce(sqlc.narg(available), available),
    image_url = @image_url
WHERE id = @id
RETURNING *;

-- name: MoveMenuItem :exec
-- A sort that is NULL or beyond the end selects the last index.
UPDATE menu_items
SET category_id = @category_id,
    sort = least(
        sqlc.narg(sort)::integer,
        (SELECT count(*) FROM menu_items AS sibling WHERE sibling.category_id = @category_id AND sibling.id <> @id)
    )
WHERE menu_items.id = @id;

-- name: DeleteMenuItem :exec
DELETE FROM menu_items WHERE id = @id;

-- name: RenumberMenuItems :exec
-- Numbers a category's items from 0, around the index of the item moved_id if it is among them.
UPDATE menu_items
SET sort = numbered.index + (
    SELECT count(*) FROM menu_items AS moved
    WHERE moved.id = @moved_id AND moved.category_id = @category_id AND moved.sort <= numbered.index
)
FROM (
    SELECT sibling.id, row_number() OVER (ORDER BY sibling.sort) - 1 AS index
    FROM menu_items AS sibling
    WHERE sibling.category_id = @category_id AND sibling.id <> @moved_id
) AS numbered
WHERE menu_items.id = numbered.id;
