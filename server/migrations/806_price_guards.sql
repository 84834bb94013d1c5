-- A reading that moved too far from the accepted price. Its asset does not trade while the row exists.
CREATE TABLE unconfirmed_prices (
  asset text PRIMARY KEY,
  aud numeric(28, 8) NOT NULL CHECK (aud > 0),
  -- The consecutive readings that agree, ending with `aud`.
  reading_count integer NOT NULL,
  next_reading_at timestamptz NOT NULL
);

-- The earlier prices of EPT that still limit how far the console can move it.
CREATE TABLE replaced_platform_prices (
  aud numeric(28, 8) NOT NULL,
  replaced_at timestamptz NOT NULL
);

-- A reported rate that moved too far from mid_rate. Its corridors are paused while it is set.
ALTER TABLE currency_rates
  ADD COLUMN unconfirmed_mid_rate numeric CHECK (unconfirmed_mid_rate > 0),
  ADD COLUMN unconfirmed_date date,
  ADD CHECK ((unconfirmed_mid_rate IS NULL) = (unconfirmed_date IS NULL));
