import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useGetConfigQuery } from '../../services/configApi';

/** Renders only when one of `blockers` is worth too much for a single trade. */
export function LargeSaleNotice({ blockers }) {
  const { t } = useTranslation();
  const thresholdAud = useGetConfigQuery().currentData?.otc.thresholdAud;
  const isLarge = ({ valueAud }) => valueAud !== null && new Big(valueAud).gte(thresholdAud);
  if (!thresholdAud || !blockers.some(isLarge)) return null;

  return (
    <Notice
      tone="neutral"
      icon="briefcase-outline"
      message={t('account.close.largeSale', { thresholdAud })}
    />
  );
}
