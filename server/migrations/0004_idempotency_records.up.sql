CREATE TABLE idempotency_records (
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    key text NOT NULL,
    request_path text NOT NULL,
    request_hash bytea NOT NULL,
    claimed_at timestamptz NOT NULL,
    -- Names the process that runs the request; see db.Open.
    claimed_by text NOT NULL DEFAULT current_setting('application_name'),
    -- NULL while the request is running.
    response_status integer,
    -- NULL while the request is running, and after an account deletion erased the response.
    response_body text,
    PRIMARY KEY (profile_id, key)
);
CREATE INDEX idempotency_records_claimed_at ON idempotency_records (claimed_at);
