import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../layout/LinkCard';

/** Ends the detail screen of `resource`. `resourceType` is one of CustomerCaseRequest's. */
export function ReportProblemLink({ resourceType, resource: { id, reference } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      icon="chatbubble-ellipses-outline"
      title={t('help.form.problem_report.title')}
      subtitle={t('help.reportCaption')}
      onPress={() =>
        navigation.navigate('ReportProblem', { resourceType, resourceId: id, reference })
      }
    />
  );
}
