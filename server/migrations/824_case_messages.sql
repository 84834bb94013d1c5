-- The conversation between a customer and staff. Unlike case_notes, the customer reads it.
CREATE TABLE case_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  case_id uuid NOT NULL REFERENCES cases,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON case_messages (case_id, sequence);

-- Staff wrote the latest message.
ALTER TABLE cases ADD COLUMN is_answered boolean NOT NULL DEFAULT false;
