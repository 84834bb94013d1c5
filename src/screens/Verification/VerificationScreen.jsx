import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function VerificationScreen() {
  const { t } = useTranslation();
  return <Screen title={t('home.verification.none.title')} />;
}
