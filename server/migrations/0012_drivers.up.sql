CREATE TABLE driver_profiles (
    profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
    -- The driver roles that the account holds.
    kinds text[] NOT NULL CHECK (kinds <@ '{driver,partner}'),
    -- The role last used online.
    kind text NOT NULL CHECK (kind = ANY (kinds)),
    online boolean NOT NULL DEFAULT false,
    -- NULL until the driver first goes online. driver_positions.reported_at supersedes it.
    last_seen_at timestamptz,
    rating_sum integer NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0,
    completed_job_count integer NOT NULL DEFAULT 0
);

-- A row exists while the driver is online or on a job. A report that stays in its grid cell changes
-- no indexed column, and the free half of each page lets it be a heap-only update.
CREATE TABLE driver_positions (
    driver_id uuid PRIMARY KEY REFERENCES driver_profiles ON DELETE CASCADE,
    -- The device that last went online, until it signs out. Reports from other sessions are ignored.
    session_id uuid,
    -- See matching.CalculateCell.
    cell bigint NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    heading double precision,
    reported_at timestamptz NOT NULL,
    -- economy, comfort, xl or delivery.
    service_class text NOT NULL
) WITH (fillfactor = 50);
CREATE INDEX driver_positions_cell ON driver_positions (service_class, cell);

-- What follows from a driver's account, membership and vehicles.
CREATE VIEW driver_states AS
SELECT
    driver_profiles.profile_id,
    membership.fleet_id,
    -- The assigned fleet vehicle, or else the driver's own.
    vehicles.id AS vehicle_id,
    (profiles.suspended_at IS NOT NULL)::boolean AS suspended_by_host,
    (membership.status IS NOT DISTINCT FROM 'suspended')::boolean AS suspended_by_fleet,
    -- The class of jobs that the driver may be offered; empty for none.
    (CASE
        WHEN NOT driver_profiles.online OR profiles.suspended_at IS NOT NULL OR membership.status = 'suspended' THEN ''
        WHEN driver_profiles.kind = 'partner' THEN 'delivery'
        WHEN vehicles.ride_class <> 'bike' THEN vehicles.ride_class
        ELSE ''
    END)::text AS service_class,
    -- The last day on which service_class applies.
    coalesce(CASE WHEN driver_profiles.kind = 'driver' THEN vehicles.doc_expiry END, 'infinity')::date AS valid_through
FROM driver_profiles
JOIN profiles ON profiles.id = driver_profiles.profile_id
LEFT JOIN fleet_invites AS membership ON membership.driver_profile_id = driver_profiles.profile_id
LEFT JOIN vehicles AS own_vehicle ON own_vehicle.owner_id = driver_profiles.profile_id AND own_vehicle.fleet_id IS NULL
LEFT JOIN vehicles ON vehicles.id = coalesce(membership.vehicle_id, own_vehicle.id);
