export function formatAuditEntry(entry) {
  return {
    id: entry.id,
    operatorId: entry.operatorId,
    operatorEmail: entry.operatorEmail,
    action: entry.action,
    customerId: entry.customerId,
    customerEmail: entry.customerEmail,
    resourceId: entry.resourceId,
    details: entry.details,
    createdAt: entry.createdAt,
  };
}
