// A customer never gets a case's notes, its reason or the identity of staff.

export function formatCustomerCaseSummary(helpCase) {
  const { id, number, type, details, createdAt, dueAt, closedAt } = helpCase;
  const subject = type === 'complaint' ? null : details;
  return { id, number, type, status: getStatus(helpCase), subject, createdAt, dueAt, closedAt };
}

export function formatCustomerCase(helpCase, messages) {
  return {
    ...formatCustomerCaseSummary(helpCase),
    messages: messages.map((message) => formatMessage(message, helpCase)),
  };
}

export function formatMessage({ id, authorId, text, createdAt }, { customerId }) {
  return { id, isFromStaff: authorId !== customerId, text, createdAt };
}

function getStatus({ closedAt, isLatestMessageFromStaff }) {
  if (closedAt) return 'closed';
  return isLatestMessageFromStaff ? 'answered' : 'open';
}
