-- Until then, staff review every payment out, because they have changed the account on a call.
ALTER TABLE users ADD COLUMN payments_reviewed_until timestamptz;

CREATE TABLE customer_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  customer_id uuid NOT NULL REFERENCES users,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON customer_notes (customer_id, sequence);

-- A customer's timeline omits the views of their identity.
CREATE INDEX ON audit_entries (customer_id, sequence) WHERE action <> 'kyc_viewed';
