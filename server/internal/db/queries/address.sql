-- name: GetAddressVersion :one
SELECT version FROM address_dataset;

-- name: LockAddressDataset :exec
SELECT version FROM address_dataset FOR UPDATE;

-- name: IncrementAddressVersion :exec
UPDATE address_dataset SET version = version + 1;

-- name: HasAddresses :one
SELECT EXISTS (SELECT FROM addresses);

-- name: ListAddresses :many
SELECT * FROM addresses;

-- name: DeleteAddresses :exec
-- Unlike TRUNCATE, DELETE does not block a replica that starts during an import.
DELETE FROM addresses;

-- name: CopyAddresses :copyfrom
INSERT INTO addresses (kind, name, alternate_names, street, house_numbers, lat, lng)
VALUES ($1, $2, $3, $4, $5, $6, $7);
