-- What a fleet may see of its invited and member drivers.
CREATE VIEW fleet_drivers AS
SELECT
    fleet_invites.id,
    fleet_invites.fleet_id,
    fleets.name AS fleet_name,
    fleet_invites.phone,
    fleet_invites.status,
    fleet_invites.driver_profile_id,
    fleet_invites.vehicle_id,
    fleet_invites.created_at,
    coalesce(nullif(profiles.name, ''), fleet_invites.phone)::text AS name,
    (CASE
        WHEN EXISTS (
            SELECT FROM jobs
            WHERE jobs.driver_id = fleet_invites.driver_profile_id AND jobs.active AND jobs.fleet_id = fleet_invites.fleet_id
        ) THEN 'on_job'
        WHEN driver_profiles.online THEN 'online'
        ELSE 'offline'
    END)::text AS activity,
    coalesce(driver_positions.reported_at, driver_profiles.last_seen_at) AS last_seen_at,
    coalesce(driver_profiles.rating_sum, 0)::integer AS rating_sum,
    coalesce(driver_profiles.rating_count, 0)::integer AS rating_count
FROM fleet_invites
JOIN fleets ON fleets.id = fleet_invites.fleet_id
LEFT JOIN profiles ON profiles.id = fleet_invites.driver_profile_id
LEFT JOIN driver_profiles ON driver_profiles.profile_id = fleet_invites.driver_profile_id
LEFT JOIN driver_positions ON driver_positions.driver_id = fleet_invites.driver_profile_id;
