import { foldText } from '../../utils/foldText';

const PHONE_NUMBER_PATTERN = /^[\d\s+()-]+$/;

/** Returns the recipients whose name, country, provider and number hold every word of `searchText`. */
export function filterRecipients(t, recipients, searchText) {
  const searchTerms = getSearchTerms(searchText);
  return recipients.filter(({ name, countryCode, providerName, accountNumber }) => {
    const countryName = t(`common.countries.${countryCode}`);
    const text = foldText([name, countryName, providerName, accountNumber].join(' '));
    return searchTerms.every((term) => text.includes(term));
  });
}

function getSearchTerms(searchText) {
  if (!PHONE_NUMBER_PATTERN.test(searchText)) return foldText(searchText).split(/\s+/);
  // A stored mobile number has a calling code in place of the national leading zero.
  return [searchText.replace(/\D/g, '').replace(/^0+/, '')];
}
