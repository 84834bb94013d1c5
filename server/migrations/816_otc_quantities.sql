-- A request fixes base_amount or quote_amount, and amount_aud is its value when it was sent.
-- quoted_price and reference_price are in the quote currency.
ALTER TABLE otc_requests
  ADD COLUMN quote text NOT NULL DEFAULT 'AUD' CHECK (quote <> base),
  ADD COLUMN base_amount numeric(28, 8) CHECK (base_amount > 0),
  ADD COLUMN quote_amount numeric(28, 8) CHECK (quote_amount > 0),
  -- AUD per unit of the quote currency, at the time of the quote.
  ADD COLUMN quote_price_aud numeric(28, 8);

UPDATE otc_requests
SET quote_amount = amount_aud, quote_price_aud = CASE WHEN quoted_price IS NOT NULL THEN 1 END;

ALTER TABLE otc_requests ADD CHECK (num_nonnulls(base_amount, quote_amount) = 1);
