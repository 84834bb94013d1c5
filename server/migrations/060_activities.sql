CREATE TABLE activities (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL,
  direction text NOT NULL CHECK (direction IN ('in', 'out')),
  resource_id uuid NOT NULL,
  status text NOT NULL,
  amount numeric(28, 8) NOT NULL,
  currency text NOT NULL,
  counter_amount numeric(28, 8),
  counter_currency text,
  counterparty_name text,
  counterparty_country_code text,
  value_aud numeric(28, 8) NOT NULL,
  -- Both are statement cursors, so they have the millisecond precision of a JavaScript Date.
  created_at timestamptz(3) NOT NULL,
  refunded_at timestamptz(3),
  PRIMARY KEY (user_id, sequence)
);

CREATE INDEX ON activities (user_id, type, sequence);
CREATE INDEX ON activities (resource_id, user_id);
CREATE INDEX ON activities (user_id, created_at, sequence);
CREATE INDEX ON activities (user_id, refunded_at, sequence) WHERE refunded_at IS NOT NULL;
