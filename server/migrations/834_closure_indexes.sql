CREATE INDEX ON holds (user_id);
CREATE INDEX ON card_refunds (funding_id);
