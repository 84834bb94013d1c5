-- For finding the reversals of a deposit.
CREATE INDEX ON bank_deposits (original_id) WHERE original_id IS NOT NULL;
