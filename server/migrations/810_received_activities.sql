-- Lists a user's received transfers in the order of arrival.
CREATE INDEX ON activities (user_id, sequence) WHERE type = 'transfer' AND direction = 'in';
