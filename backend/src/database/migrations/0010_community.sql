CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  city text NOT NULL,
  -- normalizeText(city), which the city filter compares.
  city_key text NOT NULL,
  text text NOT NULL,
  place_id uuid REFERENCES places ON DELETE SET NULL,
  route jsonb,
  plan_snapshot jsonb,
  like_count integer NOT NULL DEFAULT 0,
  -- Mirrors users.host_status, so that the hosts filter has an index.
  is_by_host boolean NOT NULL DEFAULT false,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON posts (created_at, id);
CREATE INDEX ON posts (type, created_at, id);
CREATE INDEX ON posts (city_key, created_at, id);
CREATE INDEX ON posts (city_key, type, created_at, id);
CREATE INDEX ON posts (created_at, id) WHERE is_by_host;
CREATE INDEX ON posts (city_key, created_at, id) WHERE is_by_host;
CREATE INDEX ON posts (author_id, created_at, id);
CREATE INDEX ON posts (place_id) WHERE place_id IS NOT NULL;

CREATE TABLE post_photos (
  image_id uuid PRIMARY KEY REFERENCES images ON DELETE CASCADE,
  -- Null from the upload until the post is created.
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  index_in_post smallint NOT NULL DEFAULT 0
);
CREATE INDEX ON post_photos (post_id);

CREATE TABLE post_likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_likes (user_id);

CREATE TABLE post_saves (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_saves (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON comments (post_id, created_at, id) INCLUDE (author_id, hidden);
CREATE INDEX ON comments (author_id);

-- The credit of a plan that was copied from a post.
ALTER TABLE plans
  ADD COLUMN source_post_id uuid REFERENCES posts ON DELETE SET NULL,
  ADD COLUMN source_author_id uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON plans (source_post_id) WHERE source_post_id IS NOT NULL;
CREATE INDEX ON plans (source_author_id) WHERE source_author_id IS NOT NULL;

-- A trigger also runs for the likes that the deletion of an account cascades to.
CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE posts SET like_count = like_count + 1 WHERE id = NEW.post_id;
  ELSE
    UPDATE posts SET like_count = like_count - 1 WHERE id = OLD.post_id;
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON post_likes
  FOR EACH ROW EXECUTE FUNCTION update_like_count();

CREATE FUNCTION update_is_by_host() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET is_by_host = (NEW.host_status = 'approved') WHERE author_id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER update_is_by_host AFTER UPDATE OF host_status ON users
  FOR EACH ROW EXECUTE FUNCTION update_is_by_host();
