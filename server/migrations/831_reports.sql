ALTER TABLE recipients ADD COLUMN town text, ADD COLUMN purpose text;

ALTER TABLE kyc_submissions
  -- The country of a passport, or the state of a licence.
  ADD COLUMN doc_issuer text,
  ADD COLUMN verification_method text;

CREATE TABLE transfer_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  number text GENERATED ALWAYS AS ('R-' || (1000 + sequence)::text) STORED,
  operator_id uuid NOT NULL REFERENCES users,
  transfer_count integer NOT NULL,
  total_aud numeric(28, 2) NOT NULL,
  -- The file as first exported. It has document numbers.
  encrypted_csv bytea NOT NULL,
  created_at timestamptz NOT NULL
);

ALTER TABLE transfers ADD COLUMN report_id uuid REFERENCES transfer_reports;

CREATE INDEX ON transfers (sequence)
WHERE report_id IS NULL AND payout_attempt_count > 0 AND recipient ->> 'countryCode' <> 'AU';

CREATE INDEX ON audit_entries (split_part(action, '_', 1), sequence);
CREATE INDEX ON audit_entries (operator_id, sequence);
CREATE INDEX ON audit_entries (created_at);
