DROP VIEW driver_states;
DROP TABLE driver_positions, driver_profiles;
