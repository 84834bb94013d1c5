-- For searching Activity by asset. Transfers and top-ups are in AUD, so they add no entry.
CREATE INDEX ON activities (user_id, currency, sequence) WHERE currency <> 'AUD';
