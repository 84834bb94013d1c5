-- Each edit increments a recipient's version. A quote is valid for the version that it was made for.
ALTER TABLE recipients ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE quotes ADD COLUMN recipient_version integer;

UPDATE quotes SET recipient_version = 1 WHERE recipient_id IS NOT NULL;
UPDATE quotes SET recipient_version = 0, status = 'open' WHERE status = 'invalidated';

ALTER TABLE quotes
  DROP CONSTRAINT quotes_status_check,
  ADD CHECK (status IN ('open', 'used'));

DROP INDEX quotes_recipient_id_idx;
