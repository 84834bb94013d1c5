import { createTranslator } from '../../src/locales/createTranslator';
import { describeFailure } from '../../src/screens/Funding/describeFailure';

const { t } = createTranslator('fr');

it.each([
  ['Your card has insufficient funds.', 'Fonds insuffisants sur la carte'],
  ['Card expired', 'Carte expirée'],
  ['expired_card', 'Carte expirée'],
  ['CVC Declined', 'Code de sécurité incorrect'],
])('translates the decline reason %j', (failureReason, expectedText) => {
  expect(describeFailure(t, { failureReason })).toBe(expectedText);
});

it('quotes a decline reason that has no translation', () => {
  expect(describeFailure(t, { failureReason: 'Session expired' })).toMatch(
    /a répondu\s: «\sSession expired\s»$/,
  );
});
