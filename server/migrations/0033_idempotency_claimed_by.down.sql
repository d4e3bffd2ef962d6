ALTER TABLE idempotency_records DROP COLUMN claimed_by;
