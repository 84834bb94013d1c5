CREATE TABLE fundings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  amount_aud numeric(28, 8) NOT NULL CHECK (amount_aud > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  return_url text NOT NULL,
  -- Both are null until the processor has created the payment.
  processor_ref text UNIQUE,
  checkout_url text,
  failure_reason text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE INDEX ON fundings (user_id, status, sequence);
CREATE INDEX ON fundings (sequence) WHERE status = 'pending';
