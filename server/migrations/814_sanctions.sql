-- Australia's Consolidated List. Each process keeps its own index of the entries.
CREATE TABLE sanctions_list (
  is_current boolean PRIMARY KEY DEFAULT true CHECK (is_current),
  entries json NOT NULL,
  entry_count integer NOT NULL,
  content_hash text NOT NULL,
  loaded_at timestamptz NOT NULL,
  -- Customers are screened against new entries in ID order, from here. Null once all have been.
  screening_cursor uuid
);

CREATE TABLE sanctions_matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  customer_id uuid NOT NULL REFERENCES users,
  -- The customer, or a recipient of theirs.
  party text NOT NULL CHECK (party IN ('customer', 'recipient')),
  -- Identifies the person: the words of their name, and a recipient's account.
  party_key text NOT NULL,
  screened_name text NOT NULL,
  recipient json,
  listed_name text NOT NULL,
  entry_reference text NOT NULL,
  -- A copy, since the entry can leave the list.
  entry json NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'cleared', 'confirmed', 'lifted')),
  UNIQUE (customer_id, party_key, entry_reference)
);
