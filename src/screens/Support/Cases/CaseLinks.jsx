import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/rows/ListRow';
import { CASE_ICONS } from './caseAppearance';

export function CaseLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card padding="listRows">
      <ListRow
        hasChevron
        leading={<IconCircle icon="chatbubbles-outline" />}
        title={t('help.cases.title')}
        subtitle={t('help.cases.caption')}
        onPress={() => navigation.navigate('Cases')}
      />
      <ListRow
        hasChevron
        leading={<IconCircle icon={CASE_ICONS.complaint} />}
        title={t('help.form.complaint.title')}
        subtitle={t('help.form.complaint.caption')}
        onPress={() => navigation.navigate('Complaint')}
      />
    </Card>
  );
}
