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
