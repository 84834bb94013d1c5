-- A quote is used once a transfer has its ID, which is unique.
ALTER TABLE quotes DROP COLUMN status;
