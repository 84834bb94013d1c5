import { createTranslator } from '../../src/locales/createTranslator';
import { createDateFormatters } from '../../src/utils/dateFormatters';
import { getInitials } from '../../src/utils/names';
import { createNumberFormatters } from '../../src/utils/numberFormatters';
import { parseAmount } from '../../src/utils/parseAmount';

function createFormatters(language) {
  return {
    ...createNumberFormatters(language),
    ...createDateFormatters(language, createTranslator(language).t),
  };
}

const replaceNoBreakSpaces = (text) => text.replaceAll('\u00A0', ' ');

describe('formatAmount', () => {
  it('lets a line break before the code with large text', () => {
    const { formatAmount } = createNumberFormatters('fr', { isLargeText: true });

    expect(formatAmount('1234.5', 'USDT')).toBe('1\u00A0234,5 USDT');
  });

  it.each([
    ['en', '1234567.89', 'AUD', '$1,234,567.89'],
    ['fr', '1234567.89', 'AUD', '1 234 567,89 $'],
    ['en', '-4', 'AUD', '−$4.00'],
    ['en', '8038', 'KES', 'KES 8,038'],
    ['fr', '1733.90', 'GHS', '1 733,90 GHS'],
    ['en', '0.88000000', 'ETH', '0.88 ETH'],
    ['en', '0.00000009', 'BTC', '0.00000009 BTC'],
    ['en', '123456789012.12345678', 'EPT', '123,456,789,012.12345678 EPT'],
  ])('formats in %s %s %s as %s', (language, amount, currency, expectedText) => {
    expect(replaceNoBreakSpaces(createFormatters(language).formatAmount(amount, currency))).toBe(
      expectedText,
    );
  });

  it.each([
    ['445.18875138', 'USDT', '445.18 USDT'],
    ['0.99999999', 'ETH', '0.9999 ETH'],
    ['-0.00997008', 'BTC', '−0.00997 BTC'],
    ['0.00000009', 'BTC', '0.00000009 BTC'],
    ['12345.99999999', 'XRP', '12,345.99 XRP'],
    ['1733.90', 'GHS', 'GHS 1,733.90'],
  ])('abbreviates %s %s to %s', (amount, currency, expectedText) => {
    const text = createFormatters('en').formatAmount(amount, currency, { isAbbreviated: true });

    expect(replaceNoBreakSpaces(text)).toBe(expectedText);
  });

  it('never rounds a balance up', () => {
    expect(createFormatters('en').formatAmount('9.999', 'AUD')).toBe('$9.99');
  });
});

describe.each(['en', 'fr'])('a balance in %s', (language) => {
  const BALANCES = [
    ['2480.51', 'AUD', 2],
    ['1250', 'USDT', 8],
    ['1.255', 'ETH', 8],
    ['0.00997008', 'BTC', 8],
  ];

  it.each(BALANCES)('of %s %s parses back exactly as displayed', (balance, currency, decimals) => {
    const text = createFormatters(language).formatAmount(balance, currency);

    expect(parseAmount(text, { language, currency, decimals }).value).toBe(balance);
  });

  it.each(BALANCES)(
    'of %s %s parses back exactly as Max enters it',
    (balance, currency, decimals) => {
      const text = createFormatters(language).formatAmountInput(balance);

      expect(parseAmount(text, { language, currency, decimals }).value).toBe(balance);
    },
  );
});

describe('formatRelativeDate', () => {
  it.each([
    ['en', '2027-01-09T13:30:00Z', 'Today'],
    ['en', '2027-01-09T12:30:00Z', 'Yesterday'],
    ['en', '2027-01-08T01:00:00Z', '8 Jan'],
    ['en', '2026-12-21T01:00:00Z', '21 Dec 2026'],
    ['fr', '2027-01-01T01:00:00Z', '1er janv.'],
  ])('formats in %s %s as %s', (language, isoString, expectedText) => {
    expect(createFormatters(language).formatRelativeDate(isoString)).toBe(expectedText);
  });
});

describe('getInitials', () => {
  it.each([
    ['Grace Njeri Wanjiru', 'GW'],
    ['N’Guessan Kouamé-Traoré', 'NK'],
    ["Ng'ang'a", 'N'],
  ])('abbreviates %s to %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});

describe('prices', () => {
  const { formatPrice, formatMarketPrice } = createNumberFormatters('en');

  it.each([
    ['0.005025', '$0.005025', '$0.005025'],
    ['3.20961234', '$3.2096123', '$3.2096'],
    ['1.5', '$1.5000', '$1.5000'],
    ['752.2575', '$752.2575', '$752.26'],
    ['100312.45678901', '$100,312.46', '$100,312.46'],
  ])('show %s as %s in a trade and %s in Markets', (value, tradeText, marketText) => {
    expect([formatPrice(value), formatMarketPrice(value)]).toEqual([tradeText, marketText]);
  });
});
