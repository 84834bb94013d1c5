CREATE TABLE schedules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('transfer', 'buy')),
  frequency text NOT NULL CHECK (frequency IN ('once', 'weekly', 'fortnightly', 'monthly')),
  start_date date NOT NULL,
  recipient_id uuid REFERENCES recipients,
  to_user_id uuid REFERENCES users,
  recipient jsonb CHECK ((recipient IS NOT NULL) = (type = 'transfer')),
  payment_reference text,
  asset text CHECK ((asset IS NOT NULL) = (type = 'buy')),
  -- The request field that fixed the amount, and the currency that it was in.
  amount_field text NOT NULL CHECK (amount_field IN ('sendAud', 'receiveAmount', 'amountAud')),
  amount numeric(28, 2) NOT NULL CHECK (amount > 0),
  currency text NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'paused', 'ended')),
  status_reason text,
  next_run_at timestamptz CHECK ((next_run_at IS NOT NULL) = (status = 'active')),
  -- The next_run_at for which the user was last told that the wallet is short.
  reminded_run_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON schedules (user_id, next_run_at) WHERE status <> 'ended';
CREATE INDEX ON schedules (next_run_at) WHERE status = 'active';

CREATE TABLE schedule_occurrences (
  schedule_id uuid NOT NULL REFERENCES schedules,
  due_at timestamptz NOT NULL,
  -- The transfer or trade.
  resource_id uuid,
  skip_reason text,
  PRIMARY KEY (schedule_id, due_at),
  CHECK (num_nonnulls(resource_id, skip_reason) = 1)
);
