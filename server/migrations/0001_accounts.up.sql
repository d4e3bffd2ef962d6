-- phone and email are contact data. Only verified_phone and verified_email identify the account.
CREATE TABLE profiles (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL DEFAULT '',
    phone text,
    email text,
    verified_phone text UNIQUE,
    verified_email text UNIQUE,
    language text NOT NULL DEFAULT 'en',
    notifications_enabled boolean NOT NULL DEFAULT true,
    suspended_at timestamptz,
    -- Ratings received as a customer.
    rating_sum integer NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);

-- One row per signed-in device. A token names its session; deleting the row revokes the token.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_profile ON sessions (profile_id);
