-- One row per `vaiven admin` command. subject_id has no foreign key: the record outlives its subject.
CREATE TABLE audit_records (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    operator text NOT NULL,
    action text NOT NULL,
    subject_id uuid NOT NULL,
    succeeded boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
