CREATE TABLE interest_rates (
  asset text NOT NULL,
  effective_from date NOT NULL,
  apr_pct numeric(4, 2) NOT NULL CHECK (apr_pct >= 0),
  PRIMARY KEY (asset, effective_from)
);

-- The accrual progress of one position. Its balance is the vault row of `balances`.
CREATE TABLE vault_accruals (
  user_id uuid NOT NULL REFERENCES users,
  asset text NOT NULL,
  accrued_interest numeric(38, 18) NOT NULL DEFAULT 0 CHECK (accrued_interest >= 0),
  -- The first Sydney date that has not accrued. Null while there is nothing to accrue or pay.
  next_accrual_date date,
  PRIMARY KEY (user_id, asset)
);

CREATE INDEX ON vault_accruals (next_accrual_date);

CREATE TABLE vault_moves (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('deposit', 'withdrawal')),
  asset text NOT NULL,
  amount numeric(28, 8) NOT NULL CHECK (amount > 0),
  value_aud numeric(28, 8) NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE interest_payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  asset text NOT NULL,
  amount numeric(28, 8) NOT NULL CHECK (amount > 0),
  value_aud numeric(28, 8) NOT NULL,
  period_month text NOT NULL,
  paid_at timestamptz NOT NULL
);

CREATE INDEX ON interest_payments (user_id, sequence);
