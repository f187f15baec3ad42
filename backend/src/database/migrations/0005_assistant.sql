CREATE TABLE threads (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null until the first message.
  generated_title text,
  custom_title text,
  -- No foreign key: the app sends plan_id while the plan may still be in its mutation queue.
  plan_id uuid,
  saved_message_id uuid,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON threads (user_id, updated_at, id);

-- A user message together with its reply.
CREATE TABLE thread_turns (
  user_message_id uuid PRIMARY KEY,
  reply_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_text text NOT NULL,
  is_ai_generated boolean NOT NULL,
  status text NOT NULL,
  stage text,
  error_code text,
  content jsonb,
  -- The typed request and the itinerary that later turns build on. Never sent to the app.
  state jsonb,
  attempt_number integer NOT NULL,
  attempt_started_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON thread_turns (thread_id, created_at);
CREATE INDEX ON thread_turns (user_id, status);

-- The approximate places that the thread's user may read and save.
CREATE TABLE thread_places (
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  PRIMARY KEY (thread_id, place_id)
);
CREATE INDEX ON thread_places (place_id);

CREATE TABLE trip_preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  destination_id text REFERENCES destinations ON DELETE SET NULL,
  start_date date,
  day_count integer NOT NULL
);
