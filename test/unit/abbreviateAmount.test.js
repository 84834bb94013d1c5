import { abbreviateAmount } from '../../src/utils/abbreviateAmount';

describe('abbreviateAmount', () => {
  it.each([
    ['445.18875138', '445.18'],
    ['0.99999999', '0.99999'],
    ['0.00000009', '0.00000009'],
    ['12345.99999999', '12345.99'],
  ])('truncates %s to %s', (value, expectedValue) => {
    expect(abbreviateAmount(value).toFixed()).toBe(expectedValue);
  });
});
