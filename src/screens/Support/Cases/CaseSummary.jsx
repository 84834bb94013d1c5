import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { CaseHeader } from '../../../components/help/CaseHeader';
import { Card } from '../../../components/layout/Card';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { CASE_ICONS, STATUS_TONES } from './caseAppearance';

const STATUS_ICONS = { answered: 'chatbubble', closed: 'checkmark-circle' };

/** @param {{ helpCase: import('../../../services/helpApi').CustomerCase }} props */
export function CaseSummary({ helpCase }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { number, type, status, subject, dueAt, messages } = helpCase;
  const tone = STATUS_TONES[status];
  const isAwaitingFirstReply = !messages.some(({ isFromStaff }) => isFromStaff);

  return (
    <>
      <CaseHeader
        icon={CASE_ICONS[type]}
        title={t(`help.titles.${subject?.resourceType ?? type}`, { context: type })}
        badge={{ tone, icon: STATUS_ICONS[status], label: t(`help.statuses.${status}`) }}
      />
      {isAwaitingFirstReply ? (
        <Notice
          tone={type === 'recall' ? 'neutral' : 'positive'}
          title={t(`help.received.${type}`)}
          message={t('help.received.message', { context: type })}
        />
      ) : null}
      <Card padding="detailRows">
        <CopyableDetailRow label={t('help.number')} value={number} />
        {subject ? (
          <DetailRow
            label={t(`help.resourceTypes.${subject.resourceType}`)}
            value={subject.reference}
          />
        ) : null}
        {dueAt && status !== 'closed' ? (
          <DetailRow label={t('help.dueAt')} value={formatDate(dueAt)} />
        ) : null}
      </Card>
    </>
  );
}
