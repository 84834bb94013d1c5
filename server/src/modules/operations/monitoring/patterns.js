import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { Big, formatAmount, sumField } from '../../../utils/amounts.js';
import { listDeclineWindow, listFundings } from '../../funding/fundings/service.js';
import { findUser } from '../../identity/users/service.js';
import { listPayeeWindow, listSenderWindow } from '../../sending/transfers/service.js';

// Each `load` function returns `{ type, subjectId, customerId, details, evidence, isMatch }`, or null
// if its pattern does not apply. `isMatch(evidence)` is the rule.

const DAY_HOURS = 24;
const WEEK_HOURS = 7 * DAY_HOURS;
const SPLIT_TOTAL_AUD = new Big('10000');
const SHARED_ACCOUNT_SENDER_COUNT = 5;
const FIRST_WEEK_CARD_AUD = new Big('5000');
const DECLINE_COUNT = 3;
const MAXIMUM_WINDOW_ROW_COUNT = 500;

const sumEvidence = (evidence) => sumField(evidence, 'amountAud');

/** One transfer of the whole amount is flagged for review instead. */
export async function loadSplitTransfers(context, transfer) {
  return {
    ...describeCustomerPattern('split_transfers', transfer),
    evidence: await listSenderWindow(context, transfer, getTransferWindow(transfer, DAY_HOURS)),
    isMatch: (transfers) => transfers.length > 1 && sumEvidence(transfers).gte(SPLIT_TOTAL_AUD),
  };
}

export async function loadSharedAccount(context, transfer) {
  const { toUserId, recipient } = transfer;
  const { name, method, providerCode, accountNumber } = recipient;
  return {
    type: 'shared_account',
    subjectId: toUserId ?? (method === 'bank' ? `${providerCode} ${accountNumber}` : accountNumber),
    customerId: toUserId,
    details: { recipientName: name },
    evidence: await listPayeeWindow(context, transfer, getTransferWindow(transfer, WEEK_HOURS)),
    isMatch: (transfers) =>
      new Set(transfers.map(({ userId }) => userId)).size >= SHARED_ACCOUNT_SENDER_COUNT,
  };
}

/** A wallet mixes its sources, so card money counts as the first to leave it. */
export async function loadFirstWeekCardMoney(context, transfer) {
  const { userId, createdAt } = transfer;
  const sender = await findUser(context, userId);
  if (createdAt >= addHours(sender.createdAt, WEEK_HOURS)) return null;

  const cardAud = sumEvidence(await listFundings(context, { userId, status: 'succeeded' }));
  if (cardAud.lte(FIRST_WEEK_CARD_AUD)) return null;

  return {
    ...describeCustomerPattern('first_week_card_money', transfer),
    details: { cardAud: formatAmount(cardAud, 'AUD') },
    evidence: await listSenderWindow(context, transfer, getTransferWindow(transfer, WEEK_HOURS)),
    isMatch: (transfers) => sumEvidence(transfers).gt(FIRST_WEEK_CARD_AUD),
  };
}

export async function loadDeclinedCards(context, funding) {
  return {
    ...describeCustomerPattern('declined_cards', funding),
    evidence: await listDeclineWindow(
      context,
      funding,
      getWindow(subHours(funding.updatedAt, DAY_HOURS), funding.updatedAt),
    ),
    isMatch: (declines) => declines.length >= DECLINE_COUNT,
  };
}

function describeCustomerPattern(type, { userId }) {
  return { type, subjectId: userId, customerId: userId };
}

/** A transfer by card is checked once it is paid for, so its window includes the checkout. */
function getTransferWindow({ createdAt, timeline }, hourCount) {
  const paidAt = timeline.find(({ status }) => status !== 'created').createdAt;
  return getWindow(subHours(createdAt, hourCount), new Date(paidAt));
}

// The window depends on the event's time, so a late job finds what a prompt one would. The extra
// minute covers a later event that committed, and was checked, before this one.
function getWindow(after, eventTime) {
  return {
    after,
    until: addMinutes(eventTime, 1),
    rowLimit: MAXIMUM_WINDOW_ROW_COUNT,
  };
}
