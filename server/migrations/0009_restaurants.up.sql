CREATE EXTENSION IF NOT EXISTS cube;

-- Converts a position to meters from the Earth's centre. Up to 10 km, the distance between two such
-- points is within 2 mm of the great-circle distance, and GiST returns them nearest first.
CREATE FUNCTION to_earth_point(lat double precision, lng double precision) RETURNS cube IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[6371008.8 * cosd(lat) * cosd(lng), 6371008.8 * cosd(lat) * sind(lng), 6371008.8 * sind(lat)]);

CREATE TABLE restaurants (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL after the owner's account is deleted; the restaurant is then unlisted.
    owner_id uuid REFERENCES profiles ON DELETE SET NULL,
    name text NOT NULL,
    cuisine text NOT NULL,
    image_url text REFERENCES uploads,
    address_text text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    is_open boolean NOT NULL DEFAULT false,
    suspended boolean NOT NULL DEFAULT false,
    rating_sum integer NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0,
    -- The folded name, cuisine and dish names. See the query RefreshRestaurantSearchText.
    search_text text NOT NULL DEFAULT ''
);
CREATE UNIQUE INDEX restaurants_one_per_owner ON restaurants (owner_id);
CREATE INDEX restaurants_open_position ON restaurants USING gist (to_earth_point(lat, lng)) WHERE is_open;
CREATE INDEX restaurants_closed_position ON restaurants USING gist (to_earth_point(lat, lng)) WHERE NOT is_open;
CREATE INDEX restaurants_search ON restaurants USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX restaurants_image ON restaurants (image_url) WHERE image_url IS NOT NULL;

-- sort is the zero-based index among the siblings, here and in menu_items.
CREATE TABLE menu_categories (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    restaurant_id uuid NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    name text NOT NULL,
    sort integer NOT NULL
);
CREATE INDEX menu_categories_restaurant ON menu_categories (restaurant_id, sort);

CREATE TABLE menu_items (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    category_id uuid NOT NULL REFERENCES menu_categories ON DELETE CASCADE,
    name text NOT NULL,
    description text,
    price bigint NOT NULL CHECK (price > 0),
    available boolean NOT NULL,
    image_url text REFERENCES uploads,
    sort integer NOT NULL
);
CREATE INDEX menu_items_category ON menu_items (category_id, sort);
CREATE INDEX menu_items_image ON menu_items (image_url) WHERE image_url IS NOT NULL;
