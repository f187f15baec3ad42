ALTER TABLE users ADD is_profile_hidden boolean NOT NULL DEFAULT false;
CREATE INDEX ON users (id) WHERE is_profile_hidden;

-- Separate from is_active, which every load of the operator's file overwrites.
ALTER TABLE ads ADD is_hidden boolean NOT NULL DEFAULT false;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

-- The status of an application is users.host_status.
CREATE TABLE host_applications (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  bio text NOT NULL,
  city text NOT NULL,
  languages text[] NOT NULL,
  rejection_reason text,
  submitted_at timestamptz NOT NULL
);
CREATE INDEX ON users (id) WHERE host_status = 'pending';
