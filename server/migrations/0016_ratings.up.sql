CREATE TABLE job_ratings (
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    target text NOT NULL CHECK (target IN ('driver', 'restaurant', 'customer')),
    author_id uuid REFERENCES profiles ON DELETE SET NULL,
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (job_id, target)
);
CREATE INDEX job_ratings_author ON job_ratings (author_id);
