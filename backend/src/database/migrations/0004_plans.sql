CREATE TABLE folders (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  invite_code text NOT NULL UNIQUE,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON folders (owner_id);

-- Includes the owner. Every other member is an editor.
CREATE TABLE folder_members (
  folder_id uuid NOT NULL REFERENCES folders ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (folder_id, user_id)
);
CREATE INDEX ON folder_members (user_id);

CREATE TABLE plans (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  folder_id uuid REFERENCES folders ON DELETE SET NULL,
  title text NOT NULL,
  start_date date,
  end_date date,
  day_count smallint NOT NULL,
  travel_mode text NOT NULL,
  is_round_trip boolean NOT NULL,
  accommodation_id uuid REFERENCES places,
  day_start_times jsonb NOT NULL,
  route_results jsonb NOT NULL,
  -- Derived from the stops on every write, so that a list of plans reads no stop.
  stops_overview jsonb NOT NULL,
  version integer NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON plans (owner_id);
CREATE INDEX ON plans (folder_id) WHERE folder_id IS NOT NULL;
CREATE INDEX ON plans (accommodation_id) WHERE accommodation_id IS NOT NULL;

CREATE TABLE stops (
  id uuid PRIMARY KEY,
  plan_id uuid NOT NULL REFERENCES plans ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES places,
  day_number smallint,
  index_in_day smallint NOT NULL,
  note text,
  duration_minutes smallint NOT NULL,
  local_tip text,
  meal_type text,
  leg_travel_mode text,
  fixed_start_time text,
  added_by uuid REFERENCES users ON DELETE SET NULL,
  updated_by uuid REFERENCES users ON DELETE SET NULL,
  -- The last writer of note, whose account deletion removes it.
  note_author_id uuid REFERENCES users ON DELETE SET NULL,
  updated_version integer NOT NULL,
  removed_at timestamptz
);
CREATE INDEX ON stops (plan_id);
CREATE INDEX ON stops (place_id);
CREATE INDEX ON stops (added_by);
CREATE INDEX ON stops (updated_by);
CREATE INDEX ON stops (note_author_id) WHERE note_author_id IS NOT NULL;
CREATE INDEX ON stops (removed_at) WHERE removed_at IS NOT NULL;

CREATE TABLE visited_stops (
  stop_id uuid NOT NULL REFERENCES stops ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (stop_id, user_id)
);
CREATE INDEX ON visited_stops (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  -- JSON. Null only inside the transaction that inserted the row.
  response text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (session_id);
