import { formatAmount } from '../../../utils/amounts.js';
import { formatCsvFile } from '../../../utils/csv.js';
import { getSydneyDate } from '../../../utils/dates.js';
import { getCorridor } from '../../sending/corridors/service.js';
import {
  DOC_TYPE_LABELS,
  METHOD_LABELS,
  PURPOSE_LABELS,
  STATUS_LABELS,
  VERIFICATION_METHOD_LABELS,
} from './labels.js';

const HEADERS = {
  reference: 'Reference',
  receivedDate: 'Date received from sender',
  sentDate: 'Date sent',
  paidOutDate: 'Date paid out',
  dueDate: 'Report due',
  status: 'Status',
  sendAud: 'Amount paid by sender (AUD)',
  feeAud: 'Fee included (AUD)',
  receiveAmount: 'Payout amount',
  payoutCurrency: 'Payout currency',
  purpose: 'Purpose',
  legalName: 'Sender name',
  dob: 'Sender date of birth',
  line1: 'Sender street address',
  suburb: 'Sender suburb',
  state: 'Sender state',
  postcode: 'Sender postcode',
  email: 'Sender email',
  docType: 'Sender ID type',
  docNumber: 'Sender ID number',
  docIssuer: 'Sender ID issuer',
  verificationMethod: 'Sender ID verified by',
  recipientName: 'Recipient name',
  town: 'Recipient town',
  country: 'Recipient country',
  method: 'Payout method',
  providerName: 'Recipient institution',
  accountNumber: 'Recipient account or mobile number',
  payoutRef: 'Provider reference',
};

/** `identities` has the sender of each of `transfers`. */
export function formatTransferCsv(transfers, identities) {
  const identitiesByUserId = new Map(identities.map((identity) => [identity.userId, identity]));
  const records = transfers.map((transfer) => ({
    ...formatPayment(transfer),
    ...formatSender(identitiesByUserId.get(transfer.userId)),
    ...formatRecipient(transfer.recipient),
  }));
  return formatCsvFile(HEADERS, records);
}

function formatPayment(transfer) {
  const { reference, dueDate, payoutRef, timeline, recipient, customer } = transfer;
  const payoutEvent = timeline.find(({ status }) => status === 'paid_out');
  return {
    reference,
    dueDate,
    payoutRef,
    email: customer.email,
    receivedDate: getSydneyDate(transfer.createdAt),
    sentDate: getSydneyDate(transfer.sentAt),
    paidOutDate: payoutEvent && getSydneyDate(new Date(payoutEvent.createdAt)),
    status: STATUS_LABELS[transfer.status],
    sendAud: formatAmount(transfer.sendAud, 'AUD'),
    feeAud: formatAmount(transfer.feeAud, 'AUD'),
    receiveAmount: formatAmount(transfer.receiveAmount, recipient.payoutCurrency),
    payoutCurrency: recipient.payoutCurrency,
  };
}

function formatSender({ legalName, dob, address, docNumber, docIssuer, ...identity }) {
  return {
    legalName,
    dob,
    ...address,
    docNumber,
    docIssuer,
    docType: DOC_TYPE_LABELS[identity.docType],
    verificationMethod: VERIFICATION_METHOD_LABELS[identity.verificationMethod],
  };
}

function formatRecipient({ name, town, purpose, countryCode, method, ...account }) {
  return {
    recipientName: name,
    town,
    purpose: PURPOSE_LABELS[purpose],
    country: getCorridor(countryCode).name,
    method: METHOD_LABELS[method],
    providerName: account.providerName,
    accountNumber: account.formattedAccountNumber,
  };
}
