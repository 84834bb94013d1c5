ALTER TABLE users
  ADD COLUMN is_email_confirmed boolean NOT NULL DEFAULT false,
  -- Security emails are sent regardless.
  ADD COLUMN is_email_enabled boolean NOT NULL DEFAULT true;
