import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function ActivityScreen() {
  const { t } = useTranslation();
  return <Screen variant="tab" title={t('common.tabs.Activity')} />;
}
