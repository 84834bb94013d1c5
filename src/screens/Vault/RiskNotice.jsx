import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';

export function RiskNotice() {
  const { t } = useTranslation();
  return <Notice title={t('vault.risk.title')} message={t('vault.risk.message')} />;
}
