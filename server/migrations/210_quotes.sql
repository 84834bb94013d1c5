CREATE TABLE quotes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  recipient_id uuid REFERENCES recipients,
  to_user_id uuid REFERENCES users,
  recipient json NOT NULL,
  send_aud numeric(28, 2) NOT NULL,
  fee_aud numeric(28, 2) NOT NULL,
  rate numeric NOT NULL,
  receive_amount numeric(28, 2) NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'used', 'invalidated')),
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON quotes (recipient_id);
CREATE INDEX ON quotes (expires_at);
