-- The location samples that prove a visit are checked and discarded.
CREATE TABLE visits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  place_id uuid NOT NULL REFERENCES places,
  visited_at timestamptz NOT NULL,
  first_visit_xp integer NOT NULL,
  new_country_xp integer NOT NULL,
  new_level integer,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON visits (user_id, visited_at, id);
CREATE INDEX ON visits (place_id);
-- A stamp is the one visit to a place that awarded XP.
CREATE UNIQUE INDEX ON visits (user_id, place_id) WHERE first_visit_xp > 0;

CREATE TABLE user_badges (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code text NOT NULL,
  city text,
  visit_id uuid NOT NULL,
  earned_at timestamptz NOT NULL,
  FOREIGN KEY (user_id, visit_id) REFERENCES visits ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON user_badges (user_id, code, coalesce(city, ''));

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follows (followee_id);

CREATE TABLE scores (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The Monday of a week as YYYY-MM-DD, or 'all'.
  period_key text COLLATE "C" NOT NULL,
  xp integer NOT NULL,
  reached_at timestamptz(3) NOT NULL,
  -- users.is_hidden_from_leaderboard OR users.is_profile_hidden, kept current by a trigger.
  is_hidden boolean NOT NULL,
  PRIMARY KEY (user_id, period_key)
);
-- The order of the global board. With -xp every column ascends, which a row comparison requires.
CREATE INDEX ON scores (period_key, (-xp), reached_at, user_id) INCLUDE (xp) WHERE NOT is_hidden;

CREATE FUNCTION copy_leaderboard_visibility() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE scores SET is_hidden = NEW.is_hidden_from_leaderboard OR NEW.is_profile_hidden
  WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_leaderboard_visibility
AFTER UPDATE OF is_hidden_from_leaderboard, is_profile_hidden ON users
FOR EACH ROW EXECUTE FUNCTION copy_leaderboard_visibility();

-- A histogram of the visible scores, so that a rank sums XP values instead of counting users.
-- Triggers maintain it because they also see the cascade from a deleted user.
CREATE TABLE score_counts (
  period_key text COLLATE "C" NOT NULL,
  xp integer NOT NULL,
  user_count integer NOT NULL,
  PRIMARY KEY (period_key, xp)
);

CREATE FUNCTION update_score_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  removed_scores scores[];
  added_scores scores[];
BEGIN
  IF TG_OP <> 'INSERT' THEN removed_scores := ARRAY(SELECT old_rows::scores FROM old_rows); END IF;
  IF TG_OP <> 'DELETE' THEN added_scores := ARRAY(SELECT new_rows::scores FROM new_rows); END IF;

  INSERT INTO score_counts (period_key, xp, user_count)
  SELECT period_key, xp, sum(delta)
  FROM (
    SELECT *, -1 AS delta FROM unnest(removed_scores)
    UNION ALL
    SELECT *, 1 AS delta FROM unnest(added_scores)
  ) AS changes
  WHERE NOT is_hidden
  GROUP BY period_key, xp
  -- A fixed lock order prevents deadlocks between users.
  ORDER BY period_key, xp
  ON CONFLICT (period_key, xp) DO UPDATE
  SET user_count = score_counts.user_count + excluded.user_count;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_scores AFTER INSERT ON scores
REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION update_score_counts();
CREATE TRIGGER count_updated_scores AFTER UPDATE ON scores
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION update_score_counts();
CREATE TRIGGER count_deleted_scores AFTER DELETE ON scores
REFERENCING OLD TABLE AS old_rows EXECUTE FUNCTION update_score_counts();
