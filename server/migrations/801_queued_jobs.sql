-- Work that calls a provider. A row is deleted when its work has ended.
CREATE TABLE queued_jobs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  -- The transfer, funding or other resource that the job advances, if it has one.
  subject_id uuid,
  payload jsonb NOT NULL DEFAULT '{}',
  attempt_count integer NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL,
  leased_until timestamptz,
  -- Queued again since its attempt began, so that attempt must neither end nor delay it.
  is_requeued boolean NOT NULL DEFAULT false,
  UNIQUE (subject_id, name)
);

CREATE INDEX ON queued_jobs (name, due_at);

INSERT INTO queued_jobs (name, subject_id, due_at)
SELECT 'advance_payout', id, updated_at FROM transfers WHERE status = 'processing'
UNION ALL
SELECT 'advance_funding', id, updated_at FROM fundings WHERE status = 'pending'
UNION ALL
SELECT 'advance_card_refund', id, updated_at FROM card_refunds WHERE status = 'pending';

ALTER TABLE transfers DROP COLUMN payout_leased_until;

-- A format 1 database keeps its unsent mail and pushes in graphile-worker's schema.
DO $$
BEGIN
  IF to_regnamespace('graphile_worker') IS NULL THEN RETURN; END IF;

  INSERT INTO queued_jobs (name, payload, due_at)
  SELECT identifier,
         CASE identifier WHEN 'send_push' THEN jsonb_build_object('notifications', (
           SELECT coalesce(jsonb_agg(jsonb_build_object(
                    'userId', user_id, 'type', type, 'resourceId', resource_id)), '[]')
           FROM notifications
           WHERE id IN (SELECT json_array_elements_text(payload -> 'notificationIds')::uuid)))
         ELSE payload::jsonb END,
         run_at
  FROM graphile_worker._private_jobs AS jobs
  JOIN graphile_worker._private_tasks AS tasks ON tasks.id = jobs.task_id
  WHERE identifier IN ('send_push', 'send_reset_code') AND attempts < max_attempts;

  DROP SCHEMA graphile_worker CASCADE;
END;
$$;
