import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { OptionRow } from '../../../components/rows/OptionRow';
import { SectionHeader } from '../../../components/layout/SectionHeader';

const LINKS = [
  { name: 'transferReports', icon: 'globe-outline', routeName: 'OperatorTransferReports' },
  { name: 'reconciliation', icon: 'calculator-outline', routeName: 'OperatorReconciliation' },
  { name: 'positions', icon: 'pie-chart-outline', routeName: 'OperatorPositions' },
  { name: 'eptPrice', icon: 'pricetag-outline', routeName: 'OperatorEptPrice' },
  { name: 'interestRates', icon: 'trending-up-outline', routeName: 'OperatorInterestRates' },
  { name: 'auditLog', icon: 'reader-outline', routeName: 'OperatorAuditLog' },
];

export function ConsoleLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('operator.links.title')} />
      <Card padding="listRows">
        {LINKS.map(({ name, icon, routeName }) => (
          <OptionRow
            key={name}
            icon={icon}
            title={t(`operator.links.${name}.title`)}
            subtitle={t(`operator.links.${name}.caption`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Card>
    </>
  );
}
