-- Each trade updates these rows, so reading an average buy price never scans trades.
CREATE TABLE cost_bases (
  user_id uuid NOT NULL REFERENCES users,
  asset text NOT NULL,
  -- Bought and not yet sold, whether in the wallet or the vault.
  amount numeric(28, 8) NOT NULL CHECK (amount >= 0),
  average_price_aud numeric(28, 8) NOT NULL,
  PRIMARY KEY (user_id, asset)
);
