CREATE INDEX ON transfers (user_id, sequence) WHERE status IN ('created', 'flagged', 'processing');
