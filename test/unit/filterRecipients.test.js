import { createTranslator } from '../../src/locales/createTranslator';
import { filterRecipients } from '../../src/screens/Recipients/filterRecipients';
import { KENYAN_RECIPIENT, SENEGALESE_RECIPIENT } from '../support/recipientFixtures';

const { t } = createTranslator('en');

it.each([
  ['', ['Grace Wanjiru', 'Aïssatou N’Diaye']],
  [' wanjiru  GRA ', ['Grace Wanjiru']],
  ["aissatou n'diaye", ['Aïssatou N’Diaye']],
  ['senegal', ['Aïssatou N’Diaye']],
  ['m-pesa', ['Grace Wanjiru']],
  ['mpesa', ['Grace Wanjiru']],
  ['cash', ['Aïssatou N’Diaye']],
  ['grace 0712 345', ['Grace Wanjiru']],
  ['0712 345', ['Grace Wanjiru']],
  ['+221 77', ['Aïssatou N’Diaye']],
  ['grace senegal', []],
])('searching for %j finds %j', (searchText, expectedNames) => {
  const matches = filterRecipients(t, [KENYAN_RECIPIENT, SENEGALESE_RECIPIENT], searchText);

  expect(matches.map((recipient) => recipient.name)).toEqual(expectedNames);
});

it.each(['062-000', '062000', 'bsb 062 000'])('finds an Australian account by %j', (searchText) => {
  const recipient = { ...KENYAN_RECIPIENT, countryCode: 'AU', providerName: 'BSB 062-000' };

  expect(filterRecipients(t, [KENYAN_RECIPIENT, recipient], searchText)).toEqual([recipient]);
});
