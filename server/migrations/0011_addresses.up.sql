-- One row per OpenStreetMap feature. Each replica indexes the table in memory, so it has no index.
CREATE TABLE addresses (
    kind text NOT NULL CHECK (kind IN ('house', 'street', 'area', 'landmark', 'venue', 'auxiliary')),
    name text NOT NULL,
    alternate_names text[] NOT NULL,
    street text NOT NULL,
    -- The value of addr:housenumber, which may be a list such as '3458,3460 BIS'.
    house_numbers text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL
);

-- The single row counts imports. Replicas poll it to know when to reload.
CREATE TABLE address_dataset (
    version bigint PRIMARY KEY
);
INSERT INTO address_dataset (version) VALUES (0);
