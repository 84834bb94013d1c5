import { formatAmount } from '../../../utils/amounts.js';

export function formatUnreportedTransfer(transfer, today) {
  const { id, reference, status, customer, recipient, sendAud, sentAt, dueDate } = transfer;
  return {
    id,
    reference,
    status,
    customer,
    recipient,
    sendAud: formatAmount(sendAud, 'AUD'),
    sentAt,
    dueDate,
    isOverdue: dueDate < today,
  };
}

export function formatReport({ id, number, transferCount, totalAud, operatorEmail, createdAt }) {
  return {
    id,
    number,
    transferCount,
    totalAud: formatAmount(totalAud, 'AUD'),
    operatorEmail,
    createdAt,
  };
}
