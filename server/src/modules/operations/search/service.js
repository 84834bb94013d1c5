import { readPage } from '../../../db/paging.js';
import { normalizeText } from '../../../utils/text.js';
import { loadUsersById } from '../../identity/users/service.js';
import { formatOperatorTransfer } from '../../sending/transfers/responses.js';
import { listTransfersById } from '../../sending/transfers/service.js';
import { selectMatchingTerms } from './repository.js';

// The English and French words that a caller says for the symbols of an email address or handle.
// They come before another word: on its own, "dash" is a handle.
const SPOKEN_SYMBOL = /(?<!\S)(at|arobase|dot|point|dash|hyphen|tiret|underscore|plus) /gi;

/** Returns a page of the customers and transfers that `query` finds. */
export async function searchCustomers(context, { query, ...pageQuery }) {
  const text = normalizeText(query).replace(SPOKEN_SYMBOL, '');
  const { items: terms, nextCursor } = await readPage(
    pageQuery,
    (range) => selectMatchingTerms(context, { text, ...range }),
    (term) => term,
  );
  const transfers = await loadTransfers(context, terms);
  const items = await loadCustomers(context, { terms, transfers });
  if (transfers.length === 0) return { items, nextCursor };

  const transfer = transfers.length === 1 ? transfers[0] : undefined;
  return { items, nextCursor, transfers, transfer };
}

async function loadTransfers(context, terms) {
  const transferIds = terms
    .filter(({ resultId, userId }) => resultId !== userId)
    .map(({ resultId }) => resultId);
  const transfers = await listTransfersById(context, transferIds);
  return transfers.map((transfer) => formatOperatorTransfer(transfer, context.clock.now()));
}

/** Returns the user of each term in order, and then the payees of `transfers`. */
async function loadCustomers(context, { terms, transfers }) {
  const payeeIds = transfers.flatMap(({ toUserId }) => toUserId ?? []);
  const userIds = [...new Set([...terms.map(({ userId }) => userId), ...payeeIds])];
  const usersById = await loadUsersById(context, userIds);

  return userIds.map((id) => {
    const { email, handle, legalName, kycStatus, isFrozen, closedAt } = usersById.get(id);
    const matchedText = terms.find(({ userId }) => userId === id)?.sourceText ?? null;
    return { id, email, handle, legalName, kycStatus, isFrozen, closedAt, matchedText };
  });
}
