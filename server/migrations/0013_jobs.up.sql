-- References to accounts, fleets and vehicles become NULL on deletion, so amounts and dates remain.
CREATE TABLE jobs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- A short code that people quote. Not unique.
    reference text NOT NULL,
    type text NOT NULL CHECK (type IN ('ride', 'parcel', 'food')),
    status text NOT NULL CHECK (status IN (
        'placed', 'requested', 'accepted', 'arrived', 'in_progress', 'picked_up', 'completed', 'cancelled', 'no_driver'
    )),
    active boolean NOT NULL GENERATED ALWAYS AS (status NOT IN ('completed', 'cancelled', 'no_driver')) STORED,
    customer_id uuid REFERENCES profiles ON DELETE SET NULL,
    idempotency_key text,
    restaurant_id uuid REFERENCES restaurants,

    pickup_text text NOT NULL,
    pickup_lat double precision NOT NULL,
    pickup_lng double precision NOT NULL,
    drop_text text NOT NULL,
    drop_lat double precision NOT NULL,
    drop_lng double precision NOT NULL,
    ride_class text CHECK (ride_class IN ('economy', 'comfort', 'xl')),
    distance_m integer NOT NULL,
    duration_s integer NOT NULL,
    route_metric text NOT NULL,
    drop_code text,
    pickup_photo_url text REFERENCES uploads ON DELETE SET NULL,

    -- Recorded at acceptance.
    driver_id uuid REFERENCES profiles ON DELETE SET NULL,
    fleet_id uuid REFERENCES fleets ON DELETE SET NULL,
    vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
    vehicle_plate text NOT NULL DEFAULT '',
    vehicle_make text NOT NULL DEFAULT '',
    vehicle_model text NOT NULL DEFAULT '',
    vehicle_class text NOT NULL DEFAULT '',

    -- For food, the fare is the delivery fee.
    fare_estimate bigint NOT NULL CHECK (fare_estimate >= 0),
    fare_final bigint CHECK (fare_final >= 0),
    -- Set only when the fare was recomputed at completion.
    final_distance_m integer,
    cancellation_fee bigint NOT NULL DEFAULT 0,
    cancel_cause text,
    cancel_reason text,
    -- True from the failure of an accepted order until the restaurant dismisses the alert.
    restaurant_alert boolean NOT NULL DEFAULT false,

    -- Offers made since the job last became requested.
    offer_count integer NOT NULL DEFAULT 0,
    deadline_at timestamptz,
    created_at timestamptz NOT NULL,
    -- The time of the latest status change.
    updated_at timestamptz NOT NULL,
    completed_at timestamptz,

    CONSTRAINT jobs_active_has_deadline CHECK (active = (deadline_at IS NOT NULL)),
    CONSTRAINT jobs_active_has_customer CHECK (NOT active OR customer_id IS NOT NULL),
    CONSTRAINT jobs_assigned_has_driver CHECK (NOT active OR (status IN ('placed', 'requested')) = (driver_id IS NULL)),
    CONSTRAINT jobs_completed_has_fare CHECK ((status = 'completed') = (fare_final IS NOT NULL)),
    CONSTRAINT jobs_completed_has_time CHECK ((status = 'completed') = (completed_at IS NOT NULL)),
    CONSTRAINT jobs_ride_has_class CHECK ((type = 'ride') = (ride_class IS NOT NULL)),
    CONSTRAINT jobs_food_has_restaurant CHECK ((type = 'food') = (restaurant_id IS NOT NULL))
);
CREATE UNIQUE INDEX jobs_unique_idempotency_key ON jobs (customer_id, idempotency_key);
CREATE UNIQUE INDEX jobs_one_active_per_driver ON jobs (driver_id) WHERE active;
CREATE UNIQUE INDEX jobs_one_active_ride_per_customer ON jobs (customer_id) WHERE active AND type = 'ride';
CREATE INDEX jobs_deadline ON jobs (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX jobs_reference ON jobs (reference);
CREATE INDEX jobs_vehicle ON jobs (vehicle_id, active) WHERE vehicle_id IS NOT NULL;
CREATE INDEX jobs_pickup_photo ON jobs (pickup_photo_url) WHERE pickup_photo_url IS NOT NULL;
CREATE INDEX jobs_restaurant_alert ON jobs (restaurant_id, updated_at) WHERE restaurant_alert;

-- Each role's list of active or past jobs.
CREATE INDEX jobs_customer ON jobs (customer_id, active, created_at, id);
CREATE INDEX jobs_driver ON jobs (driver_id, active, created_at, id) WHERE driver_id IS NOT NULL;
CREATE INDEX jobs_restaurant ON jobs (restaurant_id, active, created_at, id) WHERE restaurant_id IS NOT NULL;
CREATE INDEX jobs_fleet ON jobs (fleet_id, active, created_at, id) WHERE fleet_id IS NOT NULL;

-- Trips and earnings.
CREATE INDEX jobs_driver_completion ON jobs (driver_id, completed_at, id) INCLUDE (fleet_id, fare_final)
    WHERE completed_at IS NOT NULL;
CREATE INDEX jobs_fleet_completion ON jobs (fleet_id, completed_at, id) INCLUDE (driver_id, fare_final)
    WHERE completed_at IS NOT NULL AND fleet_id IS NOT NULL;
CREATE INDEX jobs_restaurant_completion ON jobs (restaurant_id, completed_at)
    WHERE completed_at IS NOT NULL AND restaurant_id IS NOT NULL;

CREATE TABLE parcel_details (
    job_id uuid PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
    item_type text NOT NULL CHECK (item_type IN ('document', 'package', 'groceries', 'other')),
    size text NOT NULL CHECK (size IN ('S', 'M', 'L')),
    recipient_name text NOT NULL,
    recipient_phone text NOT NULL,
    note text
);

CREATE TABLE food_orders (
    job_id uuid PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
    restaurant_status text NOT NULL DEFAULT 'placed' CHECK (restaurant_status IN ('placed', 'accepted', 'rejected', 'ready')),
    subtotal bigint NOT NULL CHECK (subtotal > 0),
    note text
);

CREATE TABLE order_lines (
    job_id uuid NOT NULL REFERENCES food_orders ON DELETE CASCADE,
    sort integer NOT NULL,
    -- No foreign key: a line outlives its menu item.
    menu_item_id uuid NOT NULL,
    name_snapshot text NOT NULL,
    price_snapshot bigint NOT NULL,
    qty integer NOT NULL CHECK (qty BETWEEN 1 AND 20),
    PRIMARY KEY (job_id, sort)
);

CREATE TABLE job_events (
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    -- Orders a job's events; the clocks of two replicas may disagree.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    status text NOT NULL,
    at timestamptz NOT NULL,
    -- NULL for the server and the host.
    actor_id uuid REFERENCES profiles ON DELETE SET NULL,
    -- The actor's reason for a withdrawal or a cancellation, for the host's support.
    reason text,
    PRIMARY KEY (job_id, sequence_number)
);
CREATE INDEX job_events_actor ON job_events (actor_id) WHERE actor_id IS NOT NULL;

CREATE TABLE offers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    driver_id uuid NOT NULL REFERENCES driver_profiles ON DELETE CASCADE,
    result text NOT NULL DEFAULT 'pending' CHECK (result IN ('pending', 'accepted', 'declined', 'expired')),
    expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX offers_one_per_driver_and_job ON offers (driver_id, job_id);
CREATE UNIQUE INDEX offers_one_pending_per_driver ON offers (driver_id) WHERE result = 'pending';
CREATE UNIQUE INDEX offers_one_pending_per_job ON offers (job_id) WHERE result = 'pending';
CREATE INDEX offers_expiry ON offers (expires_at);

-- One row per wrong code. The key makes a retried request count once.
CREATE TABLE drop_code_attempts (
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    idempotency_key text NOT NULL,
    entered_code text NOT NULL,
    PRIMARY KEY (job_id, idempotency_key, entered_code)
);
