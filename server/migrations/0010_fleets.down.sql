DROP TABLE fleet_departures, fleet_invites, document_reminders, vehicles, fleets;
DROP FUNCTION normalize_plate;
