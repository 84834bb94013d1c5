CREATE TABLE prices (
  asset text PRIMARY KEY,
  aud numeric(28, 8) NOT NULL CHECK (aud > 0),
  fetched_at timestamptz NOT NULL
);

-- The first price of each 15-minute interval.
CREATE TABLE price_history (
  asset text NOT NULL,
  interval_start timestamptz NOT NULL,
  aud numeric(28, 8) NOT NULL CHECK (aud > 0),
  PRIMARY KEY (asset, interval_start)
);
