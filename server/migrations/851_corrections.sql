-- Money that a provider or the bank moved against what the ledger had recorded.
CREATE TABLE corrections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  cause text NOT NULL,
  -- The transfer, bank deposit, funding or card refund, and the reference that the customer knows.
  resource_id uuid NOT NULL,
  reference text NOT NULL,
  amount_aud numeric(28, 2) NOT NULL CHECK (amount_aud > 0),
  -- It was posted against the platform's losses, and the customer never sees it.
  is_absorbed boolean NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (resource_id, cause)
);

ALTER TABLE debts
  ADD COLUMN reference_type text NOT NULL DEFAULT 'chargeback',
  -- When the debt next goes to staff. Null while its case is open.
  ADD COLUMN review_at timestamptz DEFAULT now();

CREATE TABLE write_offs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  amount numeric(28, 2) NOT NULL CHECK (amount > 0),
  -- The part that came back when the charge behind it was reversed.
  recovered_amount numeric(28, 2) NOT NULL DEFAULT 0 CHECK (recovered_amount <= amount),
  created_at timestamptz NOT NULL
);

CREATE INDEX ON write_offs (user_id);
