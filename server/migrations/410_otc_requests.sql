CREATE TABLE otc_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  base text NOT NULL,
  side text NOT NULL CHECK (side IN ('buy', 'sell')),
  amount_aud numeric(28, 8) NOT NULL CHECK (amount_aud > 0),
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'quoted', 'accepted', 'declined', 'expired')),
  quoted_price numeric(28, 8),
  -- The market price at the time of the quote.
  reference_price numeric(28, 8),
  -- The expiry of the request until it is priced, and then of its quote.
  expires_at timestamptz NOT NULL,
  declined_by text CHECK (declined_by IN ('customer', 'operator')),
  trade_id uuid REFERENCES trades,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK ((status = 'accepted') = (trade_id IS NOT NULL))
);

CREATE INDEX ON otc_requests (user_id, sequence);
CREATE INDEX ON otc_requests (sequence) WHERE status IN ('requested', 'quoted');
