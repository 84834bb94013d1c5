CREATE TABLE audit_entries (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  operator_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  customer_id uuid REFERENCES users,
  resource_id text,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON audit_entries (customer_id, sequence);

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
