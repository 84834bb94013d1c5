CREATE TABLE kyc_submissions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  legal_name text NOT NULL,
  dob date NOT NULL,
  address jsonb NOT NULL,
  doc_type text NOT NULL CHECK (doc_type IN ('passport', 'licence')),
  encrypted_doc_number bytea NOT NULL,
  -- A keyed hash, which finds other accounts with the same document without decrypting any.
  doc_hash bytea NOT NULL,
  submitted_at timestamptz NOT NULL,
  reject_reason text,
  reviewed_by uuid REFERENCES users,
  reviewed_at timestamptz
);

CREATE INDEX ON kyc_submissions (user_id, sequence);
CREATE INDEX ON kyc_submissions (doc_hash);
CREATE INDEX ON kyc_submissions (sequence) WHERE status = 'pending';
