ALTER TABLE fundings
  ADD COLUMN reference text UNIQUE,
  -- What a pending funding waits for.
  ADD COLUMN stage text NOT NULL DEFAULT 'preparing' CHECK (
    stage IN ('preparing', 'awaiting_payment', 'processing', 'unconfirmed', 'under_review')),
  ADD COLUMN failure_cause text CHECK (
    failure_cause IN ('declined', 'expired', 'cancelled', 'unavailable', 'reviewed')),
  -- The processor's latest answer that differed from the previous one, with its time.
  ADD COLUMN processor_response jsonb,
  ADD COLUMN is_resolved_by_staff boolean NOT NULL DEFAULT false;

UPDATE fundings SET
  -- The offset keeps these apart from the references that were derived for trades.
  reference = derive_reference(sequence + 10000000000),
  stage = CASE WHEN processor_ref IS NULL THEN 'preparing' ELSE 'awaiting_payment' END,
  failure_cause = CASE
    WHEN status <> 'failed' THEN NULL
    WHEN failure_reason IS NULL AND updated_at >= created_at + interval '15 minutes' THEN 'expired'
    ELSE 'declined' END;

ALTER TABLE fundings ALTER COLUMN reference SET NOT NULL;

CALL make_searchable('fundings', 'reference', 'part');

CREATE INDEX ON fundings (user_id, updated_at) WHERE failure_cause = 'declined';

ALTER TABLE card_refunds ADD COLUMN processor_response jsonb;
