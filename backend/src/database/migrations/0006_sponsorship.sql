-- In both tables a null destination_id, category or date means "no restriction".
CREATE TABLE partners (
  id text PRIMARY KEY,
  name text NOT NULL,
  accommodation_type text NOT NULL,
  url_template text NOT NULL,
  destination_id text REFERENCES destinations,
  start_date date,
  end_date date,
  position integer NOT NULL,
  is_active boolean NOT NULL
);

CREATE TABLE ads (
  id text PRIMARY KEY,
  advertiser_name text NOT NULL,
  title text NOT NULL,
  url text NOT NULL,
  illustration text,
  category text,
  destination_id text REFERENCES destinations,
  start_date date,
  end_date date,
  position integer NOT NULL,
  is_active boolean NOT NULL
);

CREATE TABLE hidden_ads (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  ad_id text NOT NULL REFERENCES ads,
  PRIMARY KEY (user_id, ad_id)
);

CREATE TABLE sponsorship_event_counts (
  date date NOT NULL,
  item_type text NOT NULL,
  item_id text NOT NULL,
  event_type text NOT NULL,
  event_count integer NOT NULL,
  PRIMARY KEY (date, item_type, item_id, event_type)
);
