import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Card } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/rows/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { getTradeRoute, getTransferRoute } from '../../utils/resourceRoutes';

const RESOURCE_ROUTES = { transfer: getTransferRoute, buy: getTradeRoute };

function OccurrenceRow({ type, occurrence: { date, resourceId, skipReason } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  if (skipReason) {
    return (
      <ListRow
        leading={<IconCircle tone="warning" icon="play-skip-forward-outline" />}
        title={formatDate(date)}
        subtitle={t(`schedules.skipReasons.${skipReason}`)}
      />
    );
  }
  return (
    <ListRow
      hasChevron
      leading={<IconCircle tone="positive" icon="checkmark" />}
      title={formatDate(date)}
      subtitle={t(`schedules.detail.occurred.${type}`)}
      onPress={() => navigation.navigate(...RESOURCE_ROUTES[type](resourceId))}
    />
  );
}

export function OccurrenceList({ schedule: { type, occurrences } }) {
  const { t } = useTranslation();
  if (occurrences.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('schedules.detail.history')} />
      <Card padding="listRows">
        {occurrences.map((occurrence) => (
          <OccurrenceRow key={occurrence.date} type={type} occurrence={occurrence} />
        ))}
      </Card>
    </>
  );
}
