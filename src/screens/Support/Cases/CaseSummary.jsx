import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { StatusBadge } from '../../../components/feedback/StatusBadge';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { Card } from '../../../components/layout/Card';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { Text } from '../../../components/text/Text';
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
      <View className="items-center gap-2 pb-1.5">
        <IconCircle icon={CASE_ICONS[type]} tone={tone} size={64} />
        <Text role="heading" variant="heading" className="text-center">
          {t(`help.titles.${subject?.resourceType ?? type}`, { context: type })}
        </Text>
        <StatusBadge tone={tone} icon={STATUS_ICONS[status]} label={t(`help.statuses.${status}`)} />
      </View>
      {isAwaitingFirstReply ? (
        <Notice
          tone="positive"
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
