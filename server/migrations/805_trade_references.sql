-- Gives each sequence its own reference. The multiplier shares no factor with 28^8, so it permutes them.
CREATE FUNCTION derive_reference(sequence bigint) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT 'BOAB' || string_agg(
    CASE WHEN digit_index % 4 = 3 THEN '-' ELSE '' END
      || substr('23456789BCDFGHJKMNPQRSTVWXYZ',
                mod(div(sequence * 233494483237::numeric, 28::numeric ^ digit_index), 28)::integer + 1, 1),
    '' ORDER BY digit_index DESC)
  FROM generate_series(0, 7) AS digit_index
$$;

ALTER TABLE trades
  ADD COLUMN reference text UNIQUE,
  ADD COLUMN is_otc boolean NOT NULL DEFAULT false;

UPDATE trades SET reference = derive_reference(sequence);
UPDATE trades SET is_otc = true WHERE id IN (SELECT trade_id FROM otc_requests);

ALTER TABLE trades ALTER COLUMN reference SET NOT NULL;

CREATE INDEX ON trades (user_id, base, created_at);
