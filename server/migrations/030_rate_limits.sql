-- rate-limiter-flexible defines the columns. Unlogged, so that counting a request costs no disk
-- flush; a database crash resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
