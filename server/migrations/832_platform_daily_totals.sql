-- No entry may be written between the copy below and the new trigger function.
LOCK TABLE ledger_entries IN SHARE MODE;

-- What each platform account gave to, and took from, other accounts on a Sydney date.
CREATE TABLE platform_daily_totals (
  date date NOT NULL,
  account text NOT NULL,
  currency text NOT NULL,
  debit numeric(28, 8) NOT NULL,
  credit numeric(28, 8) NOT NULL,
  PRIMARY KEY (date, account, currency)
);

INSERT INTO platform_daily_totals (date, account, currency, debit, credit)
SELECT (created_at AT TIME ZONE 'Australia/Sydney')::date, account, currency,
       sum(greatest(-amount, 0)), sum(greatest(amount, 0))
FROM ledger_entries WHERE user_id IS NULL GROUP BY 1, 2, 3;

-- The date of a single entry. It is null on a merged row, which the daily totals already include.
ALTER TABLE platform_subtotals ADD COLUMN date date;

CREATE OR REPLACE FUNCTION insert_platform_subtotal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO platform_subtotals (account, currency, amount, date)
  VALUES (NEW.account, NEW.currency, NEW.amount,
          (NEW.created_at AT TIME ZONE 'Australia/Sydney')::date);
  RETURN NULL;
END;
$$;
