import { readMergedPage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { formatActivity } from '../../core/activity/responses.js';
import { listActivityRows } from '../../core/activity/service.js';
import { getDeposit } from '../../funding/bankDeposits/service.js';
import { getOperatorChargeback } from '../../funding/chargebacks/service.js';
import { getCorrection } from '../../funding/corrections/service.js';
import { getOperatorFunding } from '../../funding/fundings/review.js';
import { getOperatorRefund } from '../../funding/refunds/review.js';
import { listSignIns } from '../../identity/security/staffService.js';
import { formatOrder } from '../../trading/orders/responses.js';
import { listOrderRows } from '../../trading/orders/service.js';
import { getTrade } from '../../trading/trades/service.js';
import { formatAuditEntry } from '../auditLog/responses.js';
import { readAuditEntries } from '../auditLog/service.js';
import { selectNotes } from './repository.js';
import { omitSequence } from './responses.js';

/** The source of each event type. A cursor holds one position for each, in this order. */
const SOURCES = {
  note: {
    listRows: (context, { userId, ...range }) =>
      selectNotes(context, { customerId: userId, ...range }),
    formatRow: omitSequence,
  },
  auditEntry: {
    listRows: (context, { userId, ...range }) =>
      readAuditEntries(context, { customerId: userId, areViewsOmitted: true, ...range }),
    formatRow: formatAuditEntry,
  },
  activity: { listRows: listActivityRows, formatRow: formatActivity },
  order: { listRows: listOrderRows, formatRow: formatOrder },
  signIn: { listRows: listSignIns, formatRow: omitSequence },
};

/** A transfer has a route of its own, and any other activity is already its whole record. */
const SUBJECT_LOADERS = {
  funding: getOperatorFunding,
  card_refund: getOperatorRefund,
  bank_deposit: (context, depositId, userId) => getDeposit(context, { userId, depositId }),
  chargeback: getOperatorChargeback,
  repayment: getOperatorChargeback,
  correction: (context, correctionId, userId) => getCorrection(context, { userId, correctionId }),
  trade: (context, tradeId, userId) => getTrade(context, { userId, tradeId }),
};

export function listTimelineEvents(context, { customerId, ...pageQuery }) {
  const sources = Object.entries(SOURCES).map(([type, { listRows }]) => ({
    selectRows: (range) => listRows(context, { userId: customerId, ...range }),
    formatItem: (row) => formatEvent(type, row),
  }));
  return readMergedPage(pageQuery, sources);
}

/** Returns an event, with the resource behind an activity as `subject`. */
export async function getTimelineRecord(context, { customerId, eventId }) {
  const [type, sequenceText] = eventId.split('-');
  const sequence = Number(sequenceText);
  const range = { beforeSequence: sequence + 1, rowLimit: 1 };
  const [row] = await SOURCES[type].listRows(context, { userId: customerId, ...range });
  if (row?.sequence !== sequence) throw createCommonError('not_found');

  const subjectType = type === 'activity' ? getSubjectType(row) : null;
  const subject = await SUBJECT_LOADERS[subjectType]?.(context, row.resourceId, customerId);
  return { event: formatEvent(type, row), subjectType, subject: subject ?? null };
}

function getSubjectType({ type, subtype, direction }) {
  if (subtype && subtype !== 'transfer_payment') return subtype;
  return type === 'funding' && direction === 'out' ? 'card_refund' : type;
}

function formatEvent(type, row) {
  return { id: `${type}-${row.sequence}`, type, [type]: SOURCES[type].formatRow(row) };
}
