-- Why a session was revoked, kept until it would have expired, so that its phone can tell the user.
CREATE TABLE ended_sessions (
  token_hash text PRIMARY KEY,
  reason text,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON ended_sessions (expires_at);
