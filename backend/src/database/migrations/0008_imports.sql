CREATE TABLE import_jobs (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  source_type text NOT NULL,
  source_text text,
  source_url text,
  platform text,
  -- The screenshot, until the job ends. Not in images, whose rows are served without a session.
  jpeg bytea,
  language text NOT NULL,
  status text NOT NULL DEFAULT 'queued',
  stage text,
  error text,
  title text,
  texts jsonb NOT NULL DEFAULT '[]',
  area jsonb,
  -- Renewed by the worker that runs the job. After it has passed, another worker may take over.
  lease_expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON import_jobs (user_id, created_at, id);
CREATE INDEX ON import_jobs (created_at);
CREATE INDEX ON import_jobs (created_at) WHERE status IN ('queued', 'analyzing');

CREATE TABLE import_candidates (
  job_id uuid NOT NULL REFERENCES import_jobs ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  confidence double precision NOT NULL,
  place_id uuid REFERENCES places ON DELETE SET NULL,
  -- A dropped pin, which becomes a row of places only with its stop.
  custom_place jsonb,
  is_removed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (job_id, id)
);
CREATE INDEX ON import_candidates (place_id);
