CREATE TABLE reports (
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL,
  target_id text NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (reporter_id, target_type, target_id)
);
