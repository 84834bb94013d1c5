ALTER TABLE quotes
  ADD COLUMN source_asset text,
  -- The reference price at which the quote sells source_asset.
  ADD COLUMN source_price_aud numeric;

-- The reference_id of the hold that the credit joins. Null for a top-up.
ALTER TABLE fundings ADD COLUMN hold_id uuid;

ALTER TABLE transfers
  -- The card payment, and the part of send_aud that it pays.
  ADD COLUMN funding_id uuid REFERENCES fundings,
  ADD COLUMN card_aud numeric(28, 2),
  -- The sale of a holding that paid for the transfer.
  ADD COLUMN trade_id uuid REFERENCES trades,
  ADD COLUMN source_asset text,
  ADD COLUMN source_amount numeric(28, 8),
  ADD COLUMN is_cancelled boolean NOT NULL DEFAULT false,
  -- 122 random bits, in base64url.
  ADD COLUMN tracking_token text NOT NULL UNIQUE
    DEFAULT translate(encode(uuid_send(gen_random_uuid()), 'base64'), '+/=', '-_'),
  DROP CONSTRAINT transfers_status_check,
  -- A transfer is `created` while it waits for its card payment, and `failed` if that fails.
  ADD CONSTRAINT transfers_status_check
    CHECK (status IN ('created', 'processing', 'flagged', 'paid_out', 'failed', 'refunded'));
