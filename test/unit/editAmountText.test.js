import { editAmountText } from '../../src/utils/editAmountText';
import { parseAmount } from '../../src/utils/parseAmount';

const DECIMALS = { AUD: 2, BTC: 8, XOF: 0 };

const createOptions = (language, currency) => ({
  language,
  currency,
  decimals: DECIMALS[currency],
});

describe('editAmountText', () => {
  it.each([
    ['en', 'AUD', '10000', '10,000', '10000'],
    ['en', 'AUD', '1234567.5', '1,234,567.5', '1234567.5'],
    ['en', 'AUD', '1,250', '1,250', '1250'],
    ['en', 'AUD', '100,50', '100,50', '100.5'],
    ['en', 'AUD', '1250,50', '1,250.50', '1250.5'],
    ['en', 'AUD', '0500', '0500', '500'],
    ['en', 'BTC', '1,255', '1.255', '1.255'],
    ['en', 'BTC', '1255', '1,255', '1255'],
    ['en', 'XOF', '1,200,000', '1,200,000', '1200000'],
    ['fr', 'AUD', '10000,5', '10\u00A0000,5', '10000.5'],
    ['fr', 'BTC', '1.255', '1,255', '1.255'],
    ['fr', 'XOF', '10.000', '10\u00A0000', '10000'],
  ])(
    'in %s, shows the %s keys %j as %j',
    (language, currency, keys, expectedText, expectedValue) => {
      const options = createOptions(language, currency);

      const text = [...keys].reduce(
        (shown, key) => editAmountText(shown, shown + key, options),
        '',
      );

      expect(text).toBe(expectedText);
      expect(parseAmount(text, options).value).toBe(expectedValue);
    },
  );

  it.each([
    ['deleting the last digit', '8,038', '8,03', '803'],
    ['deleting the first digit', '1,000', ',000', '000'],
    ['deleting a thousands separator', '12,345', '12345', '1,345'],
    ['deleting the decimal point', '100.50', '10050', '10,050'],
    ['deleting after a decimal comma', '1,25', '1,2', '1,2'],
    ['inserting a digit', '1,000', '1,5000', '15,000'],
    ['pasting an amount', '1,000', '$5 912,00', '5,912.00'],
    ['pasting other text', '', '5k', '5k'],
  ])('%s turns %j, edited to %j, into %j', (_action, previousText, newText, expectedText) => {
    expect(editAmountText(previousText, newText, createOptions('en', 'AUD'))).toBe(expectedText);
  });
});
