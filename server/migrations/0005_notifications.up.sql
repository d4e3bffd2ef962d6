-- The text is rendered from kind, params and amounts in the reader's language.
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    -- The account that supplied text in params.
    source_profile_id uuid REFERENCES profiles ON DELETE CASCADE,
    category text NOT NULL,
    kind text NOT NULL,
    params jsonb,
    amounts jsonb,
    -- Link targets. They have no foreign key because a notification outlives its target.
    job_id uuid,
    invite_id uuid,
    vehicle_id uuid,
    read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_inbox ON notifications (profile_id, sequence);
CREATE INDEX notifications_unread ON notifications (profile_id) WHERE NOT read;
CREATE INDEX notifications_source ON notifications (source_profile_id) WHERE source_profile_id IS NOT NULL;
CREATE INDEX notifications_created_at ON notifications (created_at);
