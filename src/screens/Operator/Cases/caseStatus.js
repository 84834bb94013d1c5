/** Returns the StatusBadge props of a case. */
export function describeCaseStatus({ status, isOverdue }, t) {
  if (status === 'closed') {
    return { label: t('cases.statuses.closed'), tone: 'neutral', icon: 'checkmark-circle' };
  }
  if (isOverdue) return { label: t('cases.statuses.overdue'), tone: 'negative', icon: 'time' };
  return { label: t('cases.statuses.open'), tone: 'warning' };
}
