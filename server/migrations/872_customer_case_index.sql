-- A customer's own list omits the cases that only staff see.
CREATE INDEX ON cases (customer_id, type, sequence);
