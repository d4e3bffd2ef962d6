CREATE TABLE fleets (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    name text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX fleets_one_per_owner ON fleets (owner_id);

-- Removes case, spaces and hyphens, including the dashes that phone keyboards substitute.
CREATE FUNCTION normalize_plate(plate text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN upper(regexp_replace(plate, '[\s\u00a0\u2010-\u2015-]', '', 'g'));

-- A vehicle without fleet_id is its owner's own vehicle.
CREATE TABLE vehicles (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    fleet_id uuid REFERENCES fleets ON DELETE CASCADE,
    owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    plate text NOT NULL,
    make text NOT NULL,
    model text NOT NULL,
    seats integer NOT NULL CHECK (seats BETWEEN 1 AND 8),
    ride_class text NOT NULL CHECK (ride_class IN ('economy', 'comfort', 'xl', 'bike')),
    doc_expiry date
);
CREATE UNIQUE INDEX vehicles_unique_plate ON vehicles (fleet_id, normalize_plate(plate));
CREATE UNIQUE INDEX vehicles_one_own_vehicle ON vehicles (owner_id) WHERE fleet_id IS NULL;
CREATE INDEX vehicles_owner ON vehicles (owner_id);
CREATE INDEX vehicles_document_expiry ON vehicles (doc_expiry) WHERE fleet_id IS NOT NULL;

-- One row per expiry notification sent, so that each is sent once per document.
CREATE TABLE document_reminders (
    vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    doc_expiry date NOT NULL,
    -- True for the reminder of the day before the expiry.
    is_final boolean NOT NULL,
    PRIMARY KEY (vehicle_id, doc_expiry, is_final)
);

-- A row with driver_profile_id is a membership.
CREATE TABLE fleet_invites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    fleet_id uuid NOT NULL REFERENCES fleets ON DELETE CASCADE,
    phone text NOT NULL,
    status text NOT NULL DEFAULT 'invited' CHECK (status IN ('invited', 'active', 'suspended')),
    driver_profile_id uuid UNIQUE REFERENCES profiles ON DELETE CASCADE,
    vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    CHECK ((status = 'invited') = (driver_profile_id IS NULL))
);
CREATE UNIQUE INDEX fleet_invites_unique_phone ON fleet_invites (fleet_id, phone);
CREATE UNIQUE INDEX fleet_invites_one_driver_per_vehicle ON fleet_invites (vehicle_id) WHERE vehicle_id IS NOT NULL;
CREATE INDEX fleet_invites_phone ON fleet_invites (phone);

-- Drivers who left a fleet. Signing in does not activate its later invites.
CREATE TABLE fleet_departures (
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    fleet_id uuid NOT NULL REFERENCES fleets ON DELETE CASCADE,
    PRIMARY KEY (profile_id, fleet_id)
);
