import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../layout/LinkCard';

export function TaxReportLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      icon="calculator-outline"
      title={t('tax.title')}
      subtitle={t('tax.subtitle')}
      onPress={() => navigation.navigate('TaxReport')}
    />
  );
}
