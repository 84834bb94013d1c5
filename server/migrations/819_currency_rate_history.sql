-- One accepted rate for each date on which the source published one.
CREATE TABLE currency_rate_history (
  currency text NOT NULL,
  date date NOT NULL,
  mid_rate numeric NOT NULL CHECK (mid_rate > 0),
  PRIMARY KEY (currency, date)
);

INSERT INTO currency_rate_history (currency, date, mid_rate)
SELECT currency, date, mid_rate FROM currency_rates;
