CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL,
  resource_id uuid NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON notifications (user_id, sequence);

-- The user has read every notification up to last_read_sequence.
CREATE TABLE notification_reads (
  user_id uuid PRIMARY KEY REFERENCES users,
  last_read_sequence bigint NOT NULL
);
