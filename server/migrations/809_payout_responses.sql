ALTER TABLE transfers
  -- The payout provider's last response, as { status, detail, receivedAt }.
  ADD COLUMN provider_response jsonb,
  -- The kind of a payout failure, which the sender sees. Only staff see failure_reason.
  ADD COLUMN failure_cause text,
  -- Where a cash pickup can be collected.
  ADD COLUMN agent_network text;

UPDATE cases SET details = jsonb_build_object('amountAud', send_aud::text)
FROM transfers WHERE transfers.id::text = subject_id AND details = '{}';
