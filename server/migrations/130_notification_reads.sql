ALTER TABLE notifications ADD COLUMN is_read boolean NOT NULL DEFAULT false;

CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
