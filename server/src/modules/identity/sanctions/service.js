import { withTransaction } from '../../../db/transaction.js';
import { splitWords } from '../../../utils/names/segments.js';
import { openCase } from '../../core/cases/service.js';
import { listNamedUsers } from '../users/service.js';
import { lockScreeningCursor, updateScreeningCursor } from './listRepository.js';
import { getCurrentList, getList } from './listService.js';
import { insertMatch, selectScreeningInputs, selectUnresolvedMatches } from './repository.js';

const CUSTOMER_BATCH_SIZE = 100;

// A `payment` is `{ userId, toUserId, recipient }`, which both a quote and a transfer have.

/** Lists `{ reference, listedName }` of each entry that `name` matches, and stores nothing. */
export async function screenName(context, name) {
  const { findMatches } = await getCurrentList(context);
  return findMatches(name).map(({ entry, listedName }) => ({
    reference: entry.reference,
    listedName,
  }));
}

/** Opens a case for each new match of a customer's `legalName`. */
export async function screenCustomer(transaction, customer) {
  await openMatches(transaction, await getCurrentList(transaction), [describeCustomer(customer)]);
}

/**
 * Opens a case for each new match of the sender or the recipient of `payment`. Returns why it must
 * wait for staff: `sanctions`, `sanctions_list_outdated` or null. An outdated list does not stop a
 * payment with a `flagReason`, since staff review that one anyway.
 */
export async function screenPayment(transaction, payment) {
  const { customers, listSummary } = await selectScreeningInputs(transaction, payment);
  const list = await getList(transaction, listSummary);
  const recipients = payment.toUserId ? [] : [describeRecipient(payment)];
  const people = [...customers.map(describeCustomer), ...recipients];
  const isListed = await openMatches(transaction, list, people);

  const hasMatch = isListed || customers.some((customer) => customer.hasUnresolvedMatch);
  if (hasMatch && (await isHeldForSanctions(transaction, payment))) return 'sanctions';
  return list.isOutdated && !payment.flagReason ? 'sanctions_list_outdated' : null;
}

/** Whether the sender or the recipient of `payment` has an open or confirmed match. */
export async function isHeldForSanctions(context, payment) {
  const matches = await selectUnresolvedMatches(context, listCustomerIds(payment));
  return matches.some(
    ({ customerId, party, partyKey }) =>
      party === 'customer' ||
      (customerId === payment.userId && partyKey === describeRecipient(payment).partyKey),
  );
}

export async function hasUnresolvedMatch(context, customerId) {
  return (await selectUnresolvedMatches(context, [customerId])).length > 0;
}

/** Screens the customers who have not been screened since the list last changed. */
export async function screenAllCustomers(context) {
  let hasMore = true;
  while (hasMore) hasMore = await withTransaction(context, screenNextCustomers);
}

export function openMatchCase(transaction, type, { id, customerId, screenedName, listedName }) {
  const details = { screenedName, listedName };
  return openCase(transaction, { type, subjectId: id, customerId, details });
}

async function screenNextCustomers(transaction) {
  const afterId = await lockScreeningCursor(transaction);
  if (!afterId) return false;

  const customers = await listNamedUsers(transaction, { afterId, rowLimit: CUSTOMER_BATCH_SIZE });
  await openMatches(
    transaction,
    await getCurrentList(transaction),
    customers.map(describeCustomer),
  );
  await updateScreeningCursor(transaction, customers.at(-1)?.id ?? null);
  return customers.length > 0;
}

/** Returns whether any of `people` matches an entry, whatever staff have decided about it. */
async function openMatches(transaction, { findMatches }, people) {
  const listings = people.flatMap((person) =>
    findMatches(person.name).map((listing) => ({ person, ...listing })),
  );
  for (const listing of listings) {
    const match = await insertMatch(transaction, listing);
    if (match) await openMatchCase(transaction, 'sanctions_match', match);
  }
  return listings.length > 0;
}

function listCustomerIds({ userId, toUserId }) {
  return toUserId ? [userId, toUserId] : [userId];
}

function describeCustomer({ id, legalName }) {
  return { customerId: id, party: 'customer', partyKey: toNameKey(legalName), name: legalName };
}

function describeRecipient({ userId, recipient }) {
  const { name, countryCode, accountNumber } = recipient;
  const partyKey = [toNameKey(name), countryCode, accountNumber].join(':');
  return { customerId: userId, party: 'recipient', partyKey, name, recipient };
}

function toNameKey(name) {
  return splitWords(name).sort().join(' ');
}
