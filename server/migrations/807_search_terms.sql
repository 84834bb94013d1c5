CREATE EXTENSION IF NOT EXISTS unaccent;

-- The console's search index. A query finds the terms that start with its key, which in the C
-- collation are one range of an index. Terms are never deleted, so former details stay searchable.
CREATE TABLE search_terms (
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  term text COLLATE "C" NOT NULL,
  -- A transfer's ID, or else user_id.
  result_id uuid NOT NULL,
  user_id uuid NOT NULL,
  source_text text NOT NULL,
  PRIMARY KEY (result_id, term)
);

CREATE INDEX ON search_terms (term, sequence DESC);

-- Removes accents, letter case, spaces, punctuation and leading zeros, such as a trunk prefix.
CREATE FUNCTION to_search_key(value text) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT left(ltrim(regexp_replace(lower(unaccent(value)), '[[:space:][:punct:]]', '', 'g'), '0'), 100)
$$;

-- match_type is one of:
--   'prefix'  the start of the value;
--   'part'    also a part that starts 4 to 10 characters from its end;
--   'words'   also any of its first 6 words, alone or before another and those that follow that one.
CREATE FUNCTION list_search_terms(value text, match_type text) RETURNS SETOF text
LANGUAGE plpgsql STABLE AS $$
DECLARE
  search_key text := to_search_key(value);
  words text[];
BEGIN
  RETURN NEXT search_key;
  IF match_type = 'part' THEN
    FOR suffix_length IN 4 .. least(10, length(search_key) - 1) LOOP
      RETURN NEXT ltrim(right(search_key, suffix_length), '0');
    END LOOP;
  ELSIF match_type = 'words' THEN
    words := (regexp_split_to_array(unaccent(value), '[[:space:],./-]+'))[1:6];
    RETURN QUERY
      SELECT to_search_key(word || array_to_string(others[index:] || others[:index - 1], ''))
      FROM unnest(words) AS word, array_remove(words, word) AS others,
           generate_subscripts(others, 1) AS index;
  END IF;
END $$;

-- `source` holds the text column's name, the match type, and the user and result columns' names.
CREATE FUNCTION add_search_terms(source_row jsonb, VARIADIC source text[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_terms (term, result_id, user_id, source_text)
  SELECT term, (source_row ->> source[4])::uuid, (source_row ->> source[3])::uuid,
         source_row ->> source[1]
  FROM list_search_terms(source_row ->> source[1], source[2]) AS term
  WHERE term <> '' AND source_row ->> source[3] IS NOT NULL
  ON CONFLICT DO NOTHING;
END $$;

CREATE FUNCTION index_searchable_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_search_terms(to_jsonb(NEW), TG_ARGV[0], TG_ARGV[1], TG_ARGV[2], TG_ARGV[3]);
  RETURN NULL;
END $$;

-- Indexes the present and future values of a column.
CREATE PROCEDURE make_searchable(table_name text, text_column text, match_type text,
                                 user_column text DEFAULT 'user_id', result_column text DEFAULT NULL)
LANGUAGE plpgsql AS $$
DECLARE
  source text := format('%L, %L, %L, %L', text_column, match_type, user_column,
                        coalesce(result_column, user_column));
BEGIN
  EXECUTE format(
    'CREATE TRIGGER %1$I AFTER INSERT OR UPDATE OF %2$I ON %3$I FOR EACH ROW
     WHEN (NEW.%2$I IS NOT NULL) EXECUTE FUNCTION index_searchable_row(%4$s)',
    'index_' || text_column, text_column, table_name, source);
  EXECUTE format(
    'SELECT add_search_terms(to_jsonb(source_row), %s) FROM %I AS source_row
     WHERE %I IS NOT NULL ORDER BY sequence',
    source, table_name, text_column);
END $$;

CALL make_searchable('users', 'email', 'prefix', user_column => 'id');
CALL make_searchable('users', 'handle', 'prefix', user_column => 'id');
CALL make_searchable('users', 'wallet_id', 'prefix', user_column => 'id');
CALL make_searchable('users', 'legal_name', 'words', user_column => 'id');
CALL make_searchable('recipients', 'name', 'words');
CALL make_searchable('recipients', 'account_number', 'part');
CALL make_searchable('transfers', 'reference', 'part', result_column => 'id');
CALL make_searchable('transfers', 'payout_ref', 'part', result_column => 'id');
CALL make_searchable('fundings', 'processor_ref', 'part');
CALL make_searchable('trades', 'reference', 'part');
CALL make_searchable('cases', 'number', 'part', user_column => 'customer_id');

DROP INDEX users_email_idx, users_handle_idx, users_lower_idx;
