import { foldText } from '../../utils/foldText';

const removePunctuation = (text) => foldText(text).replace(/[-+().#]/g, '');

/** Returns the recipients whose name, country, method or account holds each word of `searchText`. */
export function filterRecipients(t, recipients, searchText) {
  const searchTerms = getSearchTerms(searchText);
  return recipients.filter((recipient) => {
    const text = getSearchableText(t, recipient);
    return searchTerms.every((term) => text.includes(term));
  });
}

function getSearchableText(t, { name, countryCode, method, providerName, accountNumber }) {
  const countryName = t(`common.countries.${countryCode}`);
  const methodName = t(`common.payoutMethods.${method}`);
  return removePunctuation([name, countryName, methodName, providerName, accountNumber].join(' '));
}

function getSearchTerms(searchText) {
  return (
    removePunctuation(searchText)
      .replace(/(\d)\s+(?=\d)/g, '$1')
      .split(/\s+/)
      // A stored mobile number has a calling code in place of the national leading zero.
      .map((term) => term.replace(/^0+(?=[1-9])/, ''))
  );
}
