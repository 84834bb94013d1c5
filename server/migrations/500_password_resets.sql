-- A user has at most one reset code, so a new code replaces the previous one.
CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
