DROP VIEW fleet_drivers;
