-- Each change of a user's total amount of an asset. A row also has the running totals of that user
-- and asset, so a position at any time is one index lookup however long the history is.
CREATE TABLE holding_events (
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  asset text NOT NULL,
  type text NOT NULL CHECK (type IN ('purchase', 'sale', 'swap', 'interest', 'forfeiture')),
  resource_id uuid NOT NULL,
  -- Positive for an acquisition, and negative for a disposal.
  amount numeric(28, 8) NOT NULL CHECK (amount <> 0),
  value_aud numeric(28, 2) NOT NULL,
  occurred_at timestamptz NOT NULL,

  net_amount numeric NOT NULL,
  purchases_aud numeric NOT NULL,
  sales_aud numeric NOT NULL,
  interest_aud numeric NOT NULL,
  acquired_amount numeric NOT NULL,
  acquired_cost_aud numeric NOT NULL,
  -- The acquired units that disposals have used up, first in, first out, before and after.
  previous_matched_amount numeric NOT NULL,
  matched_amount numeric NOT NULL,
  matched_cost_aud numeric NOT NULL,
  realised_gain_aud numeric NOT NULL,
  PRIMARY KEY (user_id, asset, sequence)
);

CREATE INDEX ON holding_events (user_id, asset, occurred_at, sequence);
CREATE INDEX ON holding_events (user_id, asset, acquired_amount) WHERE amount > 0;

-- The writer holds the user's lock, so the previous row is final.
CREATE FUNCTION set_holding_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  previous holding_events;
  newly_matched_amount numeric;
BEGIN
  SELECT * INTO previous FROM holding_events
  WHERE user_id = NEW.user_id AND asset = NEW.asset ORDER BY sequence DESC LIMIT 1;

  NEW.net_amount := coalesce(previous.net_amount, 0) + NEW.amount;
  NEW.purchases_aud := coalesce(previous.purchases_aud, 0)
    + CASE NEW.type WHEN 'purchase' THEN NEW.value_aud ELSE 0 END;
  NEW.sales_aud := coalesce(previous.sales_aud, 0)
    + CASE NEW.type WHEN 'sale' THEN NEW.value_aud ELSE 0 END;
  NEW.interest_aud := coalesce(previous.interest_aud, 0)
    + CASE NEW.type WHEN 'interest' THEN NEW.value_aud ELSE 0 END;
  NEW.acquired_amount := coalesce(previous.acquired_amount, 0) + greatest(NEW.amount, 0);
  NEW.acquired_cost_aud := coalesce(previous.acquired_cost_aud, 0)
    + CASE WHEN NEW.amount > 0 THEN NEW.value_aud ELSE 0 END;
  NEW.previous_matched_amount := coalesce(previous.matched_amount, 0);
  NEW.matched_amount := NEW.previous_matched_amount;
  NEW.matched_cost_aud := coalesce(previous.matched_cost_aud, 0);
  NEW.realised_gain_aud := coalesce(previous.realised_gain_aud, 0);

  -- Units beyond the recorded acquisitions have no known cost, so they realise no gain.
  newly_matched_amount := least(-NEW.amount, NEW.acquired_amount - NEW.matched_amount);
  IF newly_matched_amount > 0 THEN
    NEW.matched_amount := previous.matched_amount + newly_matched_amount;
    SELECT acquired_cost_aud - value_aud
           + round(value_aud * (NEW.matched_amount - (acquired_amount - amount)) / amount, 2)
    INTO NEW.matched_cost_aud FROM holding_events
    WHERE user_id = NEW.user_id AND asset = NEW.asset AND amount > 0
      AND acquired_amount >= NEW.matched_amount
    ORDER BY acquired_amount LIMIT 1;
    NEW.realised_gain_aud := previous.realised_gain_aud
      + round(NEW.value_aud * newly_matched_amount / -NEW.amount, 2)
      - (NEW.matched_cost_aud - previous.matched_cost_aud);
  END IF;
  RETURN NEW;
END;
$$;

CREATE TRIGGER set_totals BEFORE INSERT ON holding_events
  FOR EACH ROW EXECUTE FUNCTION set_holding_totals();

-- Every trade, interest payment and forfeiture so far has an activity.
INSERT INTO holding_events (user_id, asset, type, resource_id, amount, value_aud, occurred_at)
SELECT user_id, leg.asset,
       CASE WHEN type <> 'trade' THEN type
            WHEN counter_currency <> 'AUD' THEN 'swap'
            WHEN direction = 'in' THEN 'purchase'
            ELSE 'sale' END,
       resource_id, CASE direction WHEN 'in' THEN leg.amount ELSE -leg.amount END, value_aud,
       created_at
FROM activities,
     LATERAL (VALUES (currency, amount), (counter_currency, -counter_amount)) AS leg (asset, amount)
WHERE type IN ('trade', 'interest', 'forfeiture') AND leg.asset <> 'AUD' AND leg.amount <> 0
ORDER BY sequence;

CREATE INDEX ON trades (user_id, quote, sequence) WHERE quote <> 'AUD';
