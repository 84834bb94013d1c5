-- The latest row of a user has their number, or null if they have removed it.
CREATE TABLE phone_changes (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  phone text,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON phone_changes (user_id, sequence);
CALL make_searchable('phone_changes', 'phone', 'part');

-- The latest row of a submission replaces the address that was submitted.
CREATE TABLE address_changes (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  submission_id uuid NOT NULL REFERENCES kyc_submissions,
  address jsonb NOT NULL,
  -- Null if the customer made the change.
  operator_id uuid REFERENCES users,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON address_changes (submission_id, sequence);

CREATE TABLE name_changes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  previous_name text NOT NULL,
  legal_name text NOT NULL,
  doc_type text NOT NULL CHECK (doc_type IN ('passport', 'licence')),
  encrypted_doc_number bytea NOT NULL,
  reject_reason text,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON name_changes (user_id, sequence);

CREATE TABLE terms_acceptances (
  user_id uuid NOT NULL REFERENCES users,
  version text NOT NULL,
  accepted_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, version)
);
