import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';

/** Returns the StatusBadge props of a case. */
export function useCaseBadge({ status, dueAt, isOverdue, isAnswered }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();

  if (status === 'closed') return { label: t('cases.statuses.closed'), tone: 'positive' };
  if (isOverdue) return { label: t('cases.statuses.overdue'), tone: 'negative', icon: 'time' };
  if (isAnswered)
    return { label: t('cases.statuses.answered'), tone: 'positive', icon: 'chatbubble' };
  if (dueAt)
    return { label: t('cases.statuses.due', { date: formatShortDate(dueAt) }), tone: 'warning' };
  return { label: t('cases.statuses.open'), tone: 'warning' };
}
