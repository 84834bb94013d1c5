-- In the C collation, the values that share a prefix are one range of the index.
CREATE INDEX ON users (email COLLATE "C");
CREATE INDEX ON users (handle COLLATE "C");
CREATE INDEX ON users (lower(legal_name) COLLATE "C");
