ALTER TABLE activities
  ADD COLUMN subtype text,
  ADD COLUMN reference text,
  ADD COLUMN payment_reference text;

UPDATE activities
SET reference = transfers.reference, payment_reference = transfers.payment_reference,
    subtype = CASE WHEN transfers.quote_id IS NULL THEN 'withdrawal' END
FROM transfers WHERE transfers.id = resource_id;
UPDATE activities SET reference = fundings.reference FROM fundings WHERE fundings.id = resource_id;
UPDATE activities SET reference = trades.reference FROM trades WHERE trades.id = resource_id;

-- One index for each value that a customer can search by.
CREATE INDEX ON activities (user_id, counterparty_name, sequence) WHERE counterparty_name IS NOT NULL;
CREATE INDEX ON activities (user_id, amount, sequence);
CREATE INDEX ON activities (user_id, counter_amount, sequence) WHERE counter_amount IS NOT NULL;
CREATE INDEX ON activities (user_id, substr(reference, 6, 4), sequence) WHERE reference IS NOT NULL;
CREATE INDEX ON activities (user_id, right(reference, 4), sequence) WHERE reference IS NOT NULL;
CREATE INDEX ON activities (user_id, lower(payment_reference), sequence)
  WHERE payment_reference IS NOT NULL;

CREATE INDEX ON transfers (recipient_id, sequence) WHERE recipient_id IS NOT NULL;
