-- All three are null in a session from before this migration.
ALTER TABLE sessions
  ADD COLUMN device_model text,
  ADD COLUMN created_at timestamptz,
  ADD COLUMN second_factor_verified_at timestamptz;

-- Outlives the session, for staff who investigate a takeover.
CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  device_hash text,
  device_model text,
  ip_address text,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON sign_ins (user_id, sequence);
CREATE INDEX ON sign_ins (user_id, device_hash);

-- The devices and IP addresses from which the owner has used the current password.
CREATE TABLE known_clients (
  user_id uuid NOT NULL REFERENCES users,
  client_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, client_hash)
);

CREATE INDEX ON known_clients (expires_at);

-- Too long to guess, so neither a wrong attempt nor a later request invalidates one.
CREATE TABLE backup_reset_codes (
  user_id uuid NOT NULL REFERENCES users,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, code_hash)
);

-- `email` is the account's address, or the one that replaces it once it is confirmed.
CREATE TABLE email_confirmations (
  user_id uuid PRIMARY KEY REFERENCES users,
  email text NOT NULL,
  -- Null until the job has generated the code.
  code_hash bytea,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- A user has at most one active factor, and one that is being set up.
CREATE TABLE second_factors (
  user_id uuid NOT NULL REFERENCES users,
  is_active boolean NOT NULL,
  encrypted_secret bytea NOT NULL,
  recovery_code_hashes bytea[] NOT NULL,
  last_used_step integer NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, is_active)
);
