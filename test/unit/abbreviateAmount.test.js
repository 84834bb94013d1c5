import { abbreviateAmount } from '../../src/screens/Vault/abbreviateAmount';

describe('abbreviateAmount', () => {
  it.each([
    ['445.18875138', '445.18'],
    ['0.99999999', '0.99999'],
    ['0.00000009', '0.00000009'],
    ['2939447.35', '2939447'],
  ])('truncates %s to %s', (value, expectedValue) => {
    expect(abbreviateAmount(value).toFixed()).toBe(expectedValue);
  });
});
