import { formatAmount } from '../../../utils/amounts.js';
import { STATUS_LABELS, TYPE_LABELS } from './labels.js';

/** An event with one of these has moved no money. */
export const UNPAID_STATUSES = ['created', 'failed', 'cancelled'];

const REFUND_FIELDS = { type: 'refund', subtype: null, direction: 'in', status: 'completed' };

/** Returns the CSV record of a statement event, with the keys of COLUMN_LABELS. */
export function toStatementRecord(row, language) {
  const event = row.isRefund ? { ...row, ...REFUND_FIELDS } : row;
  const { incoming, outgoing, paidOut } = getLegs(event);
  return {
    date: event.date,
    time: event.time,
    type: TYPE_LABELS[event.subtype ?? event.type][event.direction][language],
    status: STATUS_LABELS[event.status][language],
    amountIn: formatLeg(incoming),
    currencyIn: incoming?.currency,
    amountOut: formatLeg(outgoing),
    currencyOut: outgoing?.currency,
    valueAud: (incoming || outgoing) && formatAmount(event.valueAud, 'AUD'),
    feeAud: event.feeAud && formatAmount(event.feeAud, 'AUD'),
    reference: event.reference,
    counterpartyName: event.counterpartyName,
    paidOutAmount: formatLeg(paidOut),
    paidOutCurrency: paidOut?.currency,
  };
}

/** Over all of a user's events, `incoming` minus `outgoing` is their wallet plus their vault. */
function getLegs({ type, direction, status, amount, currency, counterAmount, counterCurrency }) {
  const leg = { amount, currency };
  const counterLeg = { amount: counterAmount, currency: counterCurrency };

  if (UNPAID_STATUSES.includes(status)) return {};
  if (type === 'vault') return { incoming: leg, outgoing: leg };
  if (type === 'trade') {
    return direction === 'in'
      ? { incoming: leg, outgoing: counterLeg }
      : { incoming: counterLeg, outgoing: leg };
  }
  if (direction === 'in') return status === 'pending' ? {} : { incoming: leg };
  return status === 'paid_out' ? { outgoing: leg, paidOut: counterLeg } : { outgoing: leg };
}

function formatLeg(leg) {
  return leg && formatAmount(leg.amount, leg.currency);
}
