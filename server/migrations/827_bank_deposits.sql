-- Each payment into the platform's bank account, and each reversal of one.
CREATE TABLE bank_deposits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  reference text NOT NULL UNIQUE,
  -- The bank's references of the statement entry, and of this payment in it.
  entry_reference text NOT NULL,
  bank_reference text NOT NULL,
  is_reversal boolean NOT NULL,
  amount numeric(28, 5) NOT NULL CHECK (amount > 0),
  currency text NOT NULL,
  payer_name text,
  payment_reference text,
  status text NOT NULL CHECK (status IN ('received', 'in_review', 'credited', 'reversed',
                                         'returned', 'dismissed', 'superseded')),
  review_reason text,
  -- The customer who was credited.
  user_id uuid REFERENCES users,
  -- For a reversal, the deposit that it takes back.
  original_id uuid REFERENCES bank_deposits,
  created_at timestamptz NOT NULL,
  credited_at timestamptz,
  reversed_at timestamptz
);

CREATE UNIQUE INDEX ON bank_deposits (bank_reference, is_reversal, amount, currency)
  WHERE status <> 'superseded';
CREATE INDEX ON bank_deposits (entry_reference);
CREATE INDEX ON bank_deposits (sequence) WHERE status = 'received';
CREATE INDEX ON bank_deposits (user_id, amount, sequence) WHERE status = 'credited';

-- In place of make_searchable, because a deposit gets its customer after it is inserted.
CREATE TRIGGER index_reference AFTER UPDATE OF user_id ON bank_deposits FOR EACH ROW
  EXECUTE FUNCTION index_searchable_row('reference', 'part', 'user_id', 'user_id');
