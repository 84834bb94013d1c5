CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  -- Not a foreign key, because quotes are pruned. Null for a closing withdrawal.
  quote_id uuid UNIQUE,
  recipient_id uuid REFERENCES recipients,
  to_user_id uuid REFERENCES users,
  recipient json NOT NULL,
  reference text NOT NULL UNIQUE,
  status text NOT NULL CHECK (status IN ('processing', 'flagged', 'paid_out', 'refunded')),
  -- Every status so far, as { status, createdAt }. `created` and `failed` appear only here, since
  -- the transaction that records them also records the next status.
  timeline jsonb NOT NULL,
  send_aud numeric(28, 2) NOT NULL,
  fee_aud numeric(28, 2) NOT NULL,
  rate numeric NOT NULL,
  receive_amount numeric(28, 2) NOT NULL,
  flag_reason text,
  failure_reason text,
  payout_ref text,
  collection_code text,
  payout_attempt_count integer NOT NULL DEFAULT 0,
  payout_leased_until timestamptz,
  created_at timestamptz NOT NULL,
  -- The time of the last status change.
  updated_at timestamptz NOT NULL
);

CREATE INDEX ON transfers (user_id, sequence);
CREATE INDEX ON transfers (user_id, created_at);
CREATE INDEX ON transfers (to_user_id, sequence) WHERE to_user_id IS NOT NULL;
CREATE INDEX ON transfers (status, sequence) WHERE status IN ('processing', 'flagged');
