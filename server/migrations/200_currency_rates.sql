CREATE TABLE currency_rates (
  currency text PRIMARY KEY,
  mid_rate numeric NOT NULL CHECK (mid_rate > 0),
  date date NOT NULL
);
