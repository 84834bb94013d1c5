CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  auth_subject text NOT NULL DEFAULT gen_random_uuid(),
  email text NOT NULL,
  password_hash text NOT NULL,
  role text NOT NULL DEFAULT 'customer' CHECK (role IN ('customer', 'operator')),
  kyc_status text NOT NULL DEFAULT 'none'
    CHECK (kyc_status IN ('none', 'pending', 'approved', 'rejected')),
  kyc_reject_reason text,
  legal_name text,
  handle text NOT NULL CONSTRAINT users_handle_unique UNIQUE,
  wallet_id text NOT NULL UNIQUE,
  language text NOT NULL,
  is_push_enabled boolean NOT NULL DEFAULT true,
  is_frozen boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);

-- A closed account keeps its record but frees its email address.
CREATE UNIQUE INDEX users_open_email ON users (email) WHERE closed_at IS NULL;
