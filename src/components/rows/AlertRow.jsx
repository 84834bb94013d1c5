import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAlertFormatters } from '../../hooks/useAlertFormatters';
import { AssetIcon } from '../graphics/AssetIcon';
import { Flag } from '../graphics/Flag';
import { Card } from '../layout/Card';
import { SectionHeader } from '../layout/SectionHeader';
import { ListRow } from './ListRow';

export function AlertIcon({ alert: { countryCode, currency }, size }) {
  if (countryCode) return <Flag countryCode={countryCode} size={size} />;
  return <AssetIcon asset={currency} size={size} />;
}

/** @param {{ alert: import('../../services/alertsApi').Alert }} props */
export function AlertRow({ alert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLevel, formatSubject } = useAlertFormatters(alert);

  return (
    <ListRow
      hasChevron
      leading={<AlertIcon alert={alert} />}
      title={t(`alerts.directions.${alert.direction}`, { level: formatLevel(alert.target) })}
      subtitle={formatSubject()}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    />
  );
}

/** A titled card of `alerts`, or nothing if there are none. */
export function AlertList({ alerts }) {
  const { t } = useTranslation();
  if (alerts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('alerts.yours')} />
      <Card padding="listRows">
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </Card>
    </>
  );
}
