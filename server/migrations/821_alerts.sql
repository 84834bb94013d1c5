CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('rate', 'price')),
  -- The payout currency of a rate, or the asset of a price.
  currency text NOT NULL,
  country_code text CHECK ((country_code IS NOT NULL) = (type = 'rate')),
  direction text NOT NULL CHECK (direction IN ('above', 'below')),
  target numeric(28, 8) NOT NULL CHECK (target > 0),
  fired_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON alerts (user_id, sequence) WHERE fired_at IS NULL;
CREATE INDEX ON alerts (currency, direction, target) WHERE fired_at IS NULL;
