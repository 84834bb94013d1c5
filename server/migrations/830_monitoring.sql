-- The transfers or card payments that a monitoring case rests on. Each counts once for a pattern.
CREATE TABLE monitoring_evidence (
  case_type text NOT NULL,
  resource_id uuid NOT NULL,
  case_id uuid NOT NULL REFERENCES cases,
  amount_aud numeric(28, 2) NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (resource_id, case_type)
);

CREATE INDEX ON monitoring_evidence (case_id, created_at);

CREATE INDEX ON transfers ((coalesce(to_user_id::text, recipient ->> 'accountNumber')), created_at);
