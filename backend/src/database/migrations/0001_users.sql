CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  avatar_image_id uuid,
  home_city text,
  language text NOT NULL,
  units text NOT NULL DEFAULT 'metric',
  proximity_alerts boolean NOT NULL DEFAULT true,
  alert_radius_m integer NOT NULL,
  interests text[] NOT NULL DEFAULT '{}',
  pace text NOT NULL DEFAULT 'normal',
  has_ai_consent boolean NOT NULL DEFAULT false,
  has_accepted_terms boolean NOT NULL DEFAULT false,
  is_hidden_from_leaderboard boolean NOT NULL DEFAULT false,
  xp integer NOT NULL DEFAULT 0,
  host_status text NOT NULL DEFAULT 'none',
  is_moderator boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for an image that the operator imported.
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  jpeg bytea NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON images (owner_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_image_id) REFERENCES images ON DELETE SET NULL;
CREATE INDEX ON users (avatar_image_id) WHERE avatar_image_id IS NOT NULL;

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  salt bytea NOT NULL,
  attempt_count integer NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE quota_counters (
  -- A user id, or the hash of an email or IP address.
  subject text NOT NULL,
  name text NOT NULL,
  window_start timestamptz NOT NULL,
  used_count integer NOT NULL,
  PRIMARY KEY (subject, name, window_start)
);

-- Used by @socket.io/postgres-adapter for payloads above the NOTIFY limit.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
