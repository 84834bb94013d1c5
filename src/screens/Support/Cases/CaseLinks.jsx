import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { OptionRow } from '../../../components/rows/OptionRow';
import { CASE_ICONS } from './caseAppearance';

export function CaseLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card padding="listRows">
      <OptionRow
        icon="chatbubbles-outline"
        title={t('help.cases.title')}
        subtitle={t('help.cases.caption')}
        onPress={() => navigation.navigate('Cases')}
      />
      <OptionRow
        icon={CASE_ICONS.complaint}
        title={t('help.form.complaint.title')}
        subtitle={t('help.form.complaint.caption')}
        onPress={() => navigation.navigate('Complaint')}
      />
    </Card>
  );
}
