CREATE TABLE restaurants (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL after the owner's account is deleted; the restaurant is then unlisted.
    owner_id uuid UNIQUE REFERENCES profiles ON DELETE SET NULL,
    name text NOT NULL,
    cuisine text NOT NULL,
    image_url text,
    address_text text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    is_open boolean NOT NULL DEFAULT false,
    suspended boolean NOT NULL DEFAULT false,
    rating_sum integer NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0
);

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
    image_url text,
    sort integer NOT NULL
);
CREATE INDEX menu_items_category ON menu_items (category_id, sort);
