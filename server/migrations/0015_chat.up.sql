CREATE TABLE job_messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    -- The driver assigned when the message was sent. A replacement driver has another conversation.
    driver_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    -- Deleting either party deletes the conversation, because each side's text can name the other.
    customer_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    sender_id uuid NOT NULL CHECK (sender_id IN (driver_id, customer_id)),
    text text NOT NULL,
    read boolean NOT NULL DEFAULT false,
    idempotency_key text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (job_id, sender_id, idempotency_key)
);
CREATE INDEX job_messages_conversation ON job_messages (driver_id, job_id, sequence_number);
CREATE INDEX job_messages_customer ON job_messages (customer_id);
