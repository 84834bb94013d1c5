-- The payout amount that the sender typed, or null if they typed the AUD amount.
ALTER TABLE quotes ADD COLUMN typed_receive_amount numeric(28, 2);
ALTER TABLE recipients ADD COLUMN last_receive_amount numeric(28, 2);

ALTER TABLE transfers
  ADD COLUMN typed_receive_amount numeric(28, 2),
  -- The sender's text for the recipient, such as a student number.
  ADD COLUMN payment_reference text;
