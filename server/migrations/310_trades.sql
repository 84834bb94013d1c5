CREATE TABLE trade_quotes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'replaced', 'used')),
  base text NOT NULL,
  quote text NOT NULL,
  side text NOT NULL,
  base_amount numeric(28, 8) NOT NULL,
  quote_amount numeric(28, 8) NOT NULL,
  price numeric(28, 8) NOT NULL,
  reference_price numeric(28, 8) NOT NULL,
  quote_price_aud numeric(28, 8) NOT NULL,
  spread_bps integer NOT NULL,
  fee_quote numeric(28, 8) NOT NULL,
  value_aud numeric(28, 8) NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX ON trade_quotes (user_id) WHERE status = 'open';

CREATE TABLE trades (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  base text NOT NULL,
  quote text NOT NULL CHECK (quote <> base),
  side text NOT NULL CHECK (side IN ('buy', 'sell')),
  base_amount numeric(28, 8) NOT NULL CHECK (base_amount > 0),
  quote_amount numeric(28, 8) NOT NULL,
  price numeric(28, 8) NOT NULL,
  reference_price numeric(28, 8) NOT NULL,
  -- AUD per unit of the quote currency.
  quote_price_aud numeric(28, 8) NOT NULL,
  spread_bps integer NOT NULL,
  fee_quote numeric(28, 8) NOT NULL,
  value_aud numeric(28, 8) NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON trades (user_id, sequence);
CREATE INDEX ON trades (user_id, base, sequence);
