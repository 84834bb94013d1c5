-- The open holds. The rows of one user and currency sum to that user's locked balance.
CREATE TABLE holds (
  reference_id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  currency text NOT NULL,
  amount numeric(28, 8) NOT NULL CHECK (amount > 0),
  created_at timestamptz NOT NULL
);

INSERT INTO holds (reference_id, user_id, currency, amount, created_at)
SELECT id, user_id, 'AUD', send_aud, created_at FROM transfers
WHERE status IN ('processing', 'flagged')
UNION ALL
SELECT id, user_id, 'AUD', amount_aud, created_at FROM card_refunds WHERE status = 'pending';
