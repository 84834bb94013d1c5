import { buildTimelineSteps } from './buildTimelineSteps';
import { isLocalPayout } from '../../../utils/isLocalPayout';
import { listPaymentRows } from '../payments';
import { describeStatus, getTextContext, isPaidFor, isRefunded } from '../transferStatus';

function buildDetailRows(transfer, { t, formatters, user }) {
  const { reference, paymentReference, payoutRef, createdAt, sender, recipient } = transfer;
  return [
    { label: t('send.labels.reference'), value: reference },
    ...(paymentReference
      ? [{ label: t('send.paymentReference.label'), value: paymentReference }]
      : []),
    ...(payoutRef ? [{ label: t('send.labels.providerReference'), value: payoutRef }] : []),
    { label: t('send.labels.date'), value: formatters.formatZonedDateTime(createdAt) },
    { label: t('send.labels.from'), value: sender ? sender.name : user.legalName },
    { label: t('send.labels.to'), value: sender ? user.legalName : recipient.name },
    formatters.getAccountRow(recipient),
    { label: t('send.labels.country'), value: t(`common.countries.${recipient.countryCode}`) },
  ];
}

function buildAmountRows(transfer, { t, formatters }) {
  const { formatAud, formatPayout, formatRate } = formatters;
  const { sender, sendAud, feeAud } = transfer;
  if (sender) return [{ label: t('send.labels.amountReceived'), value: formatPayout(transfer) }];

  const wasTaken = isPaidFor(transfer) || isRefunded(transfer);
  const rateRow = { label: t('send.labels.rate'), value: formatRate(transfer) };
  return [
    {
      label: t(wasTaken ? 'send.labels.amountSent' : 'send.labels.amount'),
      value: formatAud(sendAud),
    },
    { label: t('send.labels.fee'), value: formatAud(feeAud) },
    ...listPaymentRows(transfer, { t, formatters }),
    ...(isLocalPayout(transfer) ? [] : [rateRow]),
    isRefunded(transfer)
      ? { label: t('send.receipt.amountRefunded'), value: formatAud(sendAud) }
      : { label: t('send.receipt.payoutAmount'), value: formatPayout(transfer) },
  ];
}

function buildHistoryRows(transfer, { t, formatters }) {
  return buildTimelineSteps(transfer, { t, formatTimestamp: formatters.formatZonedDateTime })
    .filter((step) => step.state !== 'upcoming')
    .map(({ title, caption }) => ({ label: title, value: caption }));
}

/**
 * Returns the plain text of a receipt, for renderDocumentHtml. It omits the collection code, because
 * a receipt is also shared with people other than the recipient.
 *
 * @param {import('../../../services/transfersApi').Transfer} transfer
 * @param {{ t: Function, formatters: object, user: object, appConfig: object }} context
 */
export function buildReceipt(transfer, context) {
  const { t, formatters, appConfig } = context;
  const { reference } = transfer;
  const { supportPhone, supportEmail } = appConfig;

  return {
    title: t('send.receipt.title', { context: getTextContext(transfer) }),
    reference,
    amount: formatters.formatPayout(transfer),
    caption: formatters.formatCounterparty(transfer),
    status: describeStatus(transfer, t),
    sections: [
      { title: t('send.receipt.details'), rows: buildDetailRows(transfer, context) },
      { title: t('send.receipt.amounts'), rows: buildAmountRows(transfer, context) },
      { title: t('send.receipt.history'), rows: buildHistoryRows(transfer, context) },
    ],
    footer: t('send.receipt.footer', { supportPhone, supportEmail, reference }),
  };
}
