CREATE TABLE chargebacks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  funding_id uuid NOT NULL REFERENCES fundings,
  dispute_ref text NOT NULL UNIQUE,
  amount_aud numeric(28, 2) NOT NULL CHECK (amount_aud > 0),
  status text NOT NULL CHECK (status IN ('open', 'lost', 'won')),
  -- The card issuer's text.
  reason text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE INDEX ON chargebacks (user_id, sequence);

-- The AUD that customers owe. The rows sum to the negative of the platform's receivable account.
CREATE TABLE debts (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- The resource that last added to the debt.
  reference_id uuid NOT NULL,
  amount numeric(28, 2) NOT NULL CHECK (amount >= 0)
);

CREATE INDEX ON debts (user_id) WHERE amount > 0;

-- The part of a funding that repaid a debt at once.
ALTER TABLE fundings ADD COLUMN repaid_aud numeric(28, 2);

-- Null for a freeze that only staff may lift.
ALTER TABLE users ADD COLUMN freeze_cause text CHECK (freeze_cause = 'chargeback');
