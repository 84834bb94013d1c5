CREATE TABLE recipients (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  country_code text NOT NULL,
  payout_currency text NOT NULL,
  method text NOT NULL CHECK (method IN ('mobile_money', 'bank', 'cash')),
  account_number text NOT NULL,
  provider_code text,
  last_send_aud numeric(28, 8),
  last_sent_at timestamptz,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);

CREATE INDEX ON recipients (user_id) WHERE deleted_at IS NULL;
