-- One row per subject of a `vaiven admin` command. subject_id has no foreign key: the record outlives its subject.
CREATE TABLE audit_records (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    operator text NOT NULL,
    action text NOT NULL,
    subject_id uuid NOT NULL,
    created_at timestamptz NOT NULL
);
