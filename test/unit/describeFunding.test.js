import { createTranslator } from '../../src/locales/createTranslator';
import { describeFunding } from '../../src/utils/describeFunding';

const { t } = createTranslator('fr');
const describeDecline = (failureReason) =>
  describeFunding(t, { status: 'failed', failureCause: 'declined', failureReason }).declineReason;

it.each([
  ['Your card has insufficient funds.', 'Fonds insuffisants sur la carte'],
  ['Card expired', 'Carte expirée'],
  ['expired_card', 'Carte expirée'],
  [null, 'Votre banque a refusé le paiement sans donner de motif.'],
  ['CVC Declined', 'Code de sécurité incorrect'],
])('translates the decline reason %j', (failureReason, expectedText) => {
  expect(describeDecline(failureReason)).toBe(expectedText);
});

it('quotes a decline reason that has no translation', () => {
  expect(describeDecline('Session expired')).toMatch(/a répondu\s: «\sSession expired\s»$/);
});
