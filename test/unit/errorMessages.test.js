import { createTranslator } from '../../src/locales/createTranslator';
import { getErrorMessage } from '../../src/utils/getErrorMessage';

const { t } = createTranslator('fr');

it.each([
  ['UG', 'Ouganda'],
  ['NG', 'NG'],
])('names the country of a %s mobile number "%s" in French', (actualCountryCode, expectedName) => {
  // Redux freezes the errors that it stores.
  const error = { code: 'foreign_mobile_number', params: Object.freeze({ actualCountryCode }) };

  expect(getErrorMessage(t, error)).toContain(`: ${expectedName}.`);
});

it.each([
  [20, 'Patientez un instant'],
  [61, 'dans 2 minutes'],
  [3600, 'dans 60 minutes'],
])('words a rate limit of %i seconds as "%s"', (retryAfterSeconds, expectedText) => {
  const error = { code: 'rate_limited', params: { retryAfterSeconds } };

  expect(getErrorMessage(t, error)).toContain(expectedText);
});

it.each([
  ['sendAud', /^Le minimum est de 10,00\s\$/],
  ['receiveAmount', /à recevoir est de 62,50\sGHS/],
])('states the minimum in the currency of %s', (field, expectedPattern) => {
  const params = { field, minimumAud: '10.00', receiveAmountLimit: '62.50', payoutCurrency: 'GHS' };

  expect(getErrorMessage(t, { code: 'transfer_below_minimum', params })).toMatch(expectedPattern);
});
