-- The rows of one account and currency sum to that platform account's balance. A posting only
-- inserts here, so it waits on no other posting, and a periodic job merges the rows.
CREATE TABLE platform_subtotals (
  account text NOT NULL,
  currency text NOT NULL,
  amount numeric(28, 8) NOT NULL
);

CREATE FUNCTION insert_platform_subtotal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO platform_subtotals (account, currency, amount)
  VALUES (NEW.account, NEW.currency, NEW.amount);
  RETURN NULL;
END;
$$;

CREATE TRIGGER platform_subtotal AFTER INSERT ON ledger_entries
  FOR EACH ROW WHEN (NEW.user_id IS NULL) EXECUTE FUNCTION insert_platform_subtotal();

INSERT INTO platform_subtotals (account, currency, amount)
SELECT account, currency, sum(amount) FROM ledger_entries
WHERE user_id IS NULL GROUP BY account, currency;
