-- A transfer without a quote is a withdrawal. The payout provider names its account's holder.
ALTER TABLE transfers ADD COLUMN account_holder_name text;

CREATE INDEX ON transfers (user_id, sequence) WHERE quote_id IS NULL AND status <> 'refunded';
CREATE INDEX ON transfers (user_id, (recipient ->> 'providerCode'), (recipient ->> 'accountNumber'))
  WHERE quote_id IS NULL AND status IN ('processing', 'paid_out');
