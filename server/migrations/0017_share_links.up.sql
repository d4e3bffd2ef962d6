CREATE TABLE share_links (
    token text PRIMARY KEY,
    job_id uuid NOT NULL UNIQUE REFERENCES jobs ON DELETE CASCADE,
    customer_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE
);
CREATE INDEX share_links_customer ON share_links (customer_id);
