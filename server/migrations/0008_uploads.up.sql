-- One row per file in UPLOAD_DIRECTORY. Who may read it follows from the records that reference it.
CREATE TABLE uploads (
    url text PRIMARY KEY,
    -- NULL between the owner's deletion and the removal of the file.
    owner_id uuid REFERENCES profiles ON DELETE SET NULL,
    -- True once a record has referenced the upload.
    claimed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX uploads_owner ON uploads (owner_id, claimed);
