CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  -- Signing out, resetting the password and closing the account all delete the session.
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);

CREATE INDEX ON push_tokens (session_id);

-- Messages that the push service has accepted, until their receipts are read.
CREATE TABLE push_tickets (
  id text PRIMARY KEY,
  token text NOT NULL,
  created_at timestamptz NOT NULL
);
