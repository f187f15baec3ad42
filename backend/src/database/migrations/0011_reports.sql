-- One row per reported item. Deleting the item deletes its case and its reports.
CREATE TABLE moderation_cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type text NOT NULL,
  post_id uuid UNIQUE REFERENCES posts ON DELETE CASCADE,
  comment_id uuid UNIQUE REFERENCES comments ON DELETE CASCADE,
  profile_id uuid UNIQUE REFERENCES users ON DELETE CASCADE,
  reply_id uuid UNIQUE REFERENCES thread_turns (reply_id) ON DELETE CASCADE,
  ad_id text UNIQUE REFERENCES ads ON DELETE CASCADE,
  status text NOT NULL,
  -- The time of the first report since the last review.
  opened_at timestamptz NOT NULL,
  CHECK (num_nonnulls(post_id, comment_id, profile_id, reply_id, ad_id) = 1)
);
CREATE INDEX ON moderation_cases (opened_at, id) WHERE status = 'open';

CREATE TABLE reports (
  case_id uuid NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  -- A reviewed report stays, so that its reporter is never counted again for this case.
  is_reviewed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (case_id, reporter_id)
);
CREATE INDEX ON reports (reporter_id);
