CREATE TABLE saved_addresses (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    label text NOT NULL,
    text text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL
);
CREATE INDEX saved_addresses_profile ON saved_addresses (profile_id, sequence);
