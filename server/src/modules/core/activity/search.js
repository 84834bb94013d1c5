import { ASSETS } from '../../../utils/currencies.js';
import { normalizeIdentifier, normalizeText } from '../../../utils/text.js';
import { selectMatchingActivities, selectMatchingNames } from './searchRepository.js';

// A number, with any sign, symbol or currency code around it.
const AMOUNT_PATTERN = /^\D{0,6}?(\d[\d ,.]{0,24})[^\d,.]{0,6}$/;
const GROUPED_INTEGER = /^\d{1,3}([,.]\d{3})+$/;
const REFERENCE_PATTERN = /^(?:B[O0]AB)?([A-Z\d]{4})([A-Z\d]{0,4})$/;
const MINIMUM_ASSET_PREFIX_LENGTH = 3;
const ASSET_NAMES = { BTC: 'Bitcoin', ETH: 'Ethereum', BCH: 'Bitcoin Cash', USDT: 'Tether' };

/** Returns a range of the activities that have `query` as their name, asset, reference or amount. */
export async function searchActivities(context, { userId, query, ...filters }) {
  const text = normalizeText(query);
  const terms = {
    names: await selectMatchingNames(context, { userId, words: text.split(' ') }),
    assets: findAssets(text),
    amounts: parseAmounts(text),
    ...parseReference(text),
    text,
  };
  return selectMatchingActivities(context, { userId, terms, ...filters });
}

/** Returns the assets whose code or name starts with `text`. */
function findAssets(text) {
  if (text.length < MINIMUM_ASSET_PREFIX_LENGTH) return [];
  const isMatch = (name) => name?.toLowerCase().startsWith(text.toLowerCase());
  return ASSETS.filter((asset) => isMatch(asset) || isMatch(ASSET_NAMES[asset]));
}

/** Returns each reading of a typed amount: "1.200" is 1.2 or 1200. */
function parseAmounts(text) {
  const number = text.match(AMOUNT_PATTERN)?.[1].replace(/ |[,.]+$/g, '');
  if (!number) return [];

  const decimal = number.replace(/[,.](?=.*[,.])/g, '').replace(',', '.');
  return GROUPED_INTEGER.test(number) ? [decimal, number.replace(/[,.]/g, '')] : [decimal];
}

/** A reference is found by its start or its last group, however it is cased or separated. */
function parseReference(text) {
  const [, group, rest] = normalizeIdentifier(text).match(REFERENCE_PATTERN) ?? [];
  if (!group) return { firstGroups: [], referencePrefix: null, lastGroups: [] };

  return {
    firstGroups: [group],
    referencePrefix: `BOAB-${group}-${rest}`,
    lastGroups: rest ? [] : [group],
  };
}
