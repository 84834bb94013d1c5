CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  base text NOT NULL,
  side text NOT NULL CHECK (side IN ('buy', 'sell')),
  type text NOT NULL CHECK (type = 'limit' OR (type = 'stop' AND side = 'sell')),
  -- AUD per unit of base, including the spread.
  price numeric(28, 8) NOT NULL CHECK (price > 0),
  -- The AUD that a buy holds, or the units that a sale holds.
  quote_amount numeric(28, 8) CHECK ((quote_amount IS NOT NULL) = (side = 'buy')),
  base_amount numeric(28, 8) CHECK ((base_amount IS NOT NULL) = (side = 'sell')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'filled', 'cancelled', 'expired')),
  trade_id uuid REFERENCES trades,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK ((status = 'filled') = (trade_id IS NOT NULL))
);

CREATE INDEX ON orders (user_id, sequence);
CREATE INDEX ON orders (user_id, sequence) WHERE status = 'open';
CREATE INDEX ON orders (base, side, type, price) WHERE status = 'open';
CREATE INDEX ON orders (expires_at) WHERE status = 'open';
