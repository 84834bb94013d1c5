-- Whatever waits for staff.
CREATE TABLE cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  -- What staff and customers quote, such as C-100042.
  number text GENERATED ALWAYS AS ('C-' || (100000 + sequence)::text) STORED UNIQUE,
  type text NOT NULL,
  -- The resource that the case is about, in the module that owns the type.
  subject_id text NOT NULL,
  customer_id uuid REFERENCES users,
  details jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  due_at timestamptz,
  closed_at timestamptz,
  outcome text,
  reason text,
  -- Null if the case ended without an operator's decision.
  closed_by uuid REFERENCES users,
  CHECK ((closed_at IS NULL) = (outcome IS NULL))
);

CREATE UNIQUE INDEX ON cases (subject_id, type) WHERE closed_at IS NULL;
CREATE INDEX ON cases (type, sequence) WHERE closed_at IS NULL;
CREATE INDEX ON cases (customer_id, sequence);

CREATE TABLE case_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  case_id uuid NOT NULL REFERENCES cases,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON case_notes (case_id, sequence);

-- A case is open about the payout of this processing transfer.
ALTER TABLE transfers ADD COLUMN is_escalated boolean NOT NULL DEFAULT false;

INSERT INTO cases (type, subject_id, customer_id, created_at, due_at)
SELECT 'verification', submission.id, user_id, submitted_at, NULL::timestamptz
FROM kyc_submissions AS submission JOIN users ON users.id = user_id
WHERE status = 'pending' AND closed_at IS NULL
UNION ALL
SELECT 'flagged_transfer', id, user_id, updated_at, NULL FROM transfers WHERE status = 'flagged'
UNION ALL
SELECT 'otc_request', id, user_id, created_at, expires_at FROM otc_requests
WHERE status = 'requested'
ORDER BY 4;
