CREATE TABLE balances (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  account text NOT NULL CHECK (account IN ('available', 'locked', 'vault')),
  currency text NOT NULL,
  amount numeric(28, 8) NOT NULL DEFAULT 0
    CONSTRAINT balances_amount_not_negative CHECK (amount >= 0),
  PRIMARY KEY (user_id, account, currency)
);

CREATE TABLE ledger_entries (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  posting_id uuid NOT NULL,
  type text NOT NULL,
  reference_id uuid NOT NULL,
  -- Null for a platform account.
  user_id uuid REFERENCES users,
  account text NOT NULL,
  currency text NOT NULL,
  amount numeric(28, 8) NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END;
$$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
