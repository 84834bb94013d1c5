CREATE TABLE card_refunds (
  -- The processor deduplicates on this ID, so it is committed before the first call.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  funding_id uuid NOT NULL REFERENCES fundings,
  amount_aud numeric(28, 2) NOT NULL CHECK (amount_aud > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

-- A funding is refunded at most once. Only a confirmed failure allows another attempt.
CREATE UNIQUE INDEX ON card_refunds (funding_id) WHERE status <> 'failed';
CREATE INDEX ON card_refunds (user_id, status);
CREATE INDEX ON card_refunds (sequence) WHERE status = 'pending';
