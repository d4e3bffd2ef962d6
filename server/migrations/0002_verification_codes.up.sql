-- One row per phone number or e-mail address. Both hashes are HMACs keyed with JWT_SECRET.
CREATE TABLE verification_codes (
    identifier_hash bytea PRIMARY KEY,
    -- NULL after the code is used or the identifier is locked.
    code_hash bytea,
    expires_at timestamptz NOT NULL DEFAULT 'epoch',
    failed_attempt_count integer NOT NULL DEFAULT 0,
    locked_until timestamptz NOT NULL DEFAULT 'epoch',
    request_count integer NOT NULL DEFAULT 0,
    request_window_ends_at timestamptz NOT NULL DEFAULT 'epoch'
);
