-- Names the process that runs the request; see db.Open.
ALTER TABLE idempotency_records ADD COLUMN claimed_by text NOT NULL DEFAULT current_setting('application_name');
