DROP TABLE fleet_invites, vehicles, fleets;
