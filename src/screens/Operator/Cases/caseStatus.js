/** Returns the StatusBadge props of a case. */
export function describeCaseStatus({ status, isOverdue, isAnswered }, t) {
  if (status === 'closed') return { label: t('cases.statuses.closed'), tone: 'positive' };
  if (isOverdue) return { label: t('cases.statuses.overdue'), tone: 'negative', icon: 'time' };
  if (isAnswered)
    return { label: t('cases.statuses.answered'), tone: 'positive', icon: 'chatbubble' };
  return { label: t('cases.statuses.open'), tone: 'warning' };
}
