-- Mercator is conformal, so the <-> operator orders nearby points by their true distance.
CREATE FUNCTION project_mercator(lat double precision, lng double precision) RETURNS point
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS 'SELECT point(lng, degrees(asinh(tan(radians(lat)))))';

ALTER TABLE places
  -- True for a place of the catalog files, whose values an import never overwrites.
  ADD is_curated boolean NOT NULL DEFAULT false,
  -- True for a public place that can be visited. Only these appear on the map and in itineraries.
  ADD is_listed boolean NOT NULL DEFAULT false,
  -- From 0 to 1.
  ADD prominence double precision NOT NULL DEFAULT 0,
  ADD sources jsonb NOT NULL DEFAULT '[]',
  ADD search_names text[] NOT NULL DEFAULT '{}',
  ADD search_context text[] NOT NULL DEFAULT '{}',
  ADD search_vector tsvector,
  ADD location point GENERATED ALWAYS AS (project_mercator(lat, lng)) STORED,
  ADD CONSTRAINT private_places_are_unlisted
    CHECK (origin = 'catalog' OR (NOT is_listed AND search_vector IS NULL));

CREATE INDEX ON places USING gin (search_vector);
-- The bound equals MIN_PROMINENT_VALUE in placeSearch.model.ts.
CREATE INDEX ON places USING gin (search_vector) WHERE prominence >= 0.4;
CREATE INDEX ON places USING gist (location);
-- Lets a wide viewport read the most prominent places from the index alone.
CREATE INDEX ON places (prominence DESC, id, lat, lng, category) WHERE is_listed;
-- Lets the place count of each destination come from the index alone.
CREATE INDEX ON places (destination_id) WHERE is_listed AND destination_id IS NOT NULL;
CREATE INDEX ON places (wikidata_id) WHERE wikidata_id IS NOT NULL;

-- Every lexeme of places.search_vector. Typo correction looks its variants up here.
CREATE TABLE search_words (word text COLLATE "C" PRIMARY KEY);

CREATE TABLE cities (
  -- The GeoNames id.
  id integer PRIMARY KEY,
  radius_m integer NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- A section of a city: found by name, but never named as the city at a position.
  is_district boolean NOT NULL,
  name text NOT NULL,
  region text,
  country_code text NOT NULL,
  time_zone text NOT NULL
);

-- loadGazetteer indexes this table and the positions of cities after it has inserted the rows.
CREATE TABLE city_names (
  city_id integer NOT NULL,
  -- The population, reduced for an alternate name.
  weight integer NOT NULL,
  name text COLLATE "C" NOT NULL
);

CREATE TABLE place_photos (
  image_id uuid PRIMARY KEY REFERENCES images ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  -- Null for a traveler's photo, which is credited to the owner of the image.
  credit text,
  -- Identifies the URL or the file content of an imported photo.
  source_hash text,
  UNIQUE (place_id, source_hash)
);

-- Place descriptions and destination histories that the AI model wrote or translated.
CREATE TABLE guide_texts (
  -- A place id or a destination id.
  subject_id text NOT NULL,
  language text NOT NULL,
  status text NOT NULL,
  text text,
  -- When a pending or unavailable text may be requested again. Null once the text is stored.
  expires_at timestamptz,
  PRIMARY KEY (subject_id, language)
);
