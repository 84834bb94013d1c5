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
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, sequence)
);

CREATE INDEX ON activities (user_id, type, sequence);
CREATE INDEX ON activities (resource_id);
