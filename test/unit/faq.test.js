import { createTranslator } from '../../src/locales/createTranslator';
import { createFaqEntries } from '../../src/components/help/faqEntries';
import { searchFaq } from '../../src/components/help/searchFaq';
import { SERVER_CONFIG } from '../support/fixtures';

function findEntries(language, searchText) {
  const { t } = createTranslator(language);
  const stopWords = t('support.search.stopWords');
  return searchFaq(createFaqEntries(t, SERVER_CONFIG), { searchText, stopWords });
}

describe.each(['en', 'fr'])('the FAQ in %s', (language) => {
  const entries = createFaqEntries(createTranslator(language).t, SERVER_CONFIG);

  it.each([
    ['with', SERVER_CONFIG],
    ['without', undefined],
  ])('resolves every text and value %s the server', (_condition, config) => {
    const { t } = createTranslator(language);
    const texts = createFaqEntries(t, config).flatMap((entry) => [
      entry.question,
      entry.answer,
      entry.keywords,
    ]);

    expect(
      texts.filter(
        (text) => /\{\{|\$t\(|NaN/.test(text) || text.includes(t('common.unknownValue')),
      ),
    ).toEqual([]);
  });

  it('shows every entry of the locale', () => {
    const { faq } = createTranslator(language).getResource(language, 'translation', 'support');

    expect(entries.map(({ id }) => id).sort()).toEqual(Object.keys(faq).sort());
  });

  it('gives no amount or frequency that causes a review', () => {
    const { answer } = entries.find(({ id }) => id === 'review');

    expect(answer).not.toMatch(/\d|amount|hour|montant|heure/);
  });
});

describe('searchFaq', () => {
  it.each([
    ['en', '  FEES ', 'cost'],
    ['en', 'passw', 'lostPhone'],
    ['en', 'Why hasn’t my money arrived?', 'speed'],
    ['en', 'I sent it to the wrong number!', 'mistake'],
    ['en', 'card declined', 'fundingProblem'],
    ['en', 'delete account', 'closing'],
    ['en', 'tax (', 'statement'],
    ['en', 'M-Pesa', 'mobileMoney'],
    ['en', 'taxes', 'statement'],
    ['en', 'insured', 'protection'],
    ['en', 'complaint', 'complaint'],
    ['en', 'withdraw to my bank', 'withdrawal'],
    ['en', 'PayID', 'bankDeposit'],
    ['en', 'change my address', 'details'],
    ['en', '2FA', 'twoStep'],
    ['fr', 'programmer un envoi', 'schedules'],
    ['fr', 'mpesa', 'mobileMoney'],
    ['fr', 'retirer vers ma banque', 'withdrawal'],
    ['fr', 'plainte', 'complaint'],
    ['fr', 'interets', 'interest'],
    ['fr', 'Quels sont les frais ?', 'cost'],
    ['fr', "l'argent n'est pas arrivé", 'speed'],
    ['fr', 'cote d’ivoire', 'countries'],
  ])('in %s, searches for %j and finds %s first', (language, searchText, expectedId) => {
    expect(findEntries(language, searchText)[0].id).toBe(expectedId);
  });

  it('finds nothing when only stop words match', () => {
    expect(findEntries('en', 'where is the zebra')).toEqual([]);
  });

  it('keeps every entry until a significant word is typed', () => {
    expect(findEntries('en', 'how do I')).toEqual(
      createFaqEntries(createTranslator('en').t, SERVER_CONFIG),
    );
  });
});
