import { parseAmount } from '../../src/utils/parseAmount';

const AUD = { language: 'en', currency: 'AUD', decimals: 2 };
const BTC = { language: 'en', currency: 'BTC', decimals: 8 };
const XOF = { language: 'en', currency: 'XOF', decimals: 0 };

describe.each(['en', 'fr'])('parseAmount in %s', (language) => {
  it.each([
    ['100,50', '100.5'],
    ['21,1', '21.1'],
    ['5,912.00', '5912'],
    ['5 912,00', '5912'],
    ['5\u202F912,00', '5912'],
    ['5.912,00', '5912'],
    ['1,234,567', '1234567'],
    ['$1,250.50', '1250.5'],
    ['AUD 40 ', '40'],
    ['A$40', '40'],
    ['40,00\u00A0$', '40'],
    ['\u202A40\u202C', '40'],
    ['４０', '40'],
    ['007', '7'],
    ['12.', '12'],
    ['.01', '0.01'],
  ])('reads AUD %j as %s', (text, expectedValue) => {
    expect(parseAmount(text, { ...AUD, language })).toEqual({ value: expectedValue, error: null });
  });

  it.each(['', ' ', '.', ',', '$'])('reports no error for the incomplete input %j', (text) => {
    expect(parseAmount(text, { ...AUD, language })).toEqual({ value: null, error: null });
  });

  it.each(['-5', '1e3', '5k', 'USD 40', '100 50', '1,2,3', '1.2.3', '12,34.56'])(
    'refuses %j as invalid',
    (text) => {
      expect(parseAmount(text, { ...AUD, language }).error).toBe('invalid');
    },
  );

  it.each([
    ['132.4', XOF],
    ['10.005', AUD],
    ['10.000', AUD],
    ['0.000000001', BTC],
  ])('refuses %j for its decimals', (text, options) => {
    expect(parseAmount(text, { ...options, language }).error).toBe('tooManyDecimals');
  });

  it.each([
    ['KSh 5,000', 'KES', 0, '5000'],
    ['Kshs. 5000/-', 'KES', 0, '5000'],
    ['5000/=', 'KES', 0, '5000'],
    ['USh 1,200,000', 'UGX', 0, '1200000'],
    ['10 000 FCFA', 'XOF', 0, '10000'],
    ['10.000', 'XOF', 0, '10000'],
    ['10.000 F CFA', 'XAF', 0, '10000'],
    ['GH₵500', 'GHS', 2, '500'],
    ['K250.50', 'ZMW', 2, '250.5'],
  ])('reads %j in %s', (text, currency, decimals, expectedValue) => {
    expect(parseAmount(text, { language, currency, decimals }).value).toBe(expectedValue);
  });

  it.each([
    ['5k', 'ZMW'],
    ['KSh 500', 'GHS'],
  ])('refuses %j in %s', (text, currency) => {
    expect(parseAmount(text, { language, currency, decimals: 2 }).error).toBe('invalid');
  });

  it('reads 0,005 BTC as a fraction', () => {
    expect(parseAmount('0,005', { ...BTC, language }).value).toBe('0.005');
  });
});

describe('parseAmount', () => {
  it('reads 1,250 as thousands in English', () => {
    expect(parseAmount('1,250', AUD).value).toBe('1250');
  });

  it('refuses AUD 1,250 in French', () => {
    expect(parseAmount('1,250', { ...AUD, language: 'fr' }).error).toBe('tooManyDecimals');
  });

  it('reads 1,250 of an asset as a fraction in French', () => {
    expect(parseAmount('1,250', { ...BTC, language: 'fr' }).value).toBe('1.25');
  });

  it('accepts zero cents on a currency without decimals', () => {
    expect(parseAmount('8038.00', XOF).value).toBe('8038');
  });

  it('returns a small amount without an exponent', () => {
    expect(parseAmount('0.00000009', BTC).value).toBe('0.00000009');
  });

  it('refuses more than 12 integer digits', () => {
    expect(parseAmount('1234567890123', AUD).error).toBe('tooLarge');
  });
});
