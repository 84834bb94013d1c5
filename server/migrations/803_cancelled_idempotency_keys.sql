-- A cancelled key has no result, and refuses every request that carries it.
ALTER TABLE idempotency_keys
  ADD COLUMN is_cancelled boolean NOT NULL DEFAULT false,
  ALTER COLUMN request_hash DROP NOT NULL,
  ALTER COLUMN status_code DROP NOT NULL,
  ALTER COLUMN body DROP NOT NULL,
  ADD CHECK (is_cancelled = (body IS NULL));
