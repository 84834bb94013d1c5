import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { DetailRow } from '../../../components/rows/DetailRow';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { calculateChange } from '../../../utils/priceChange';

export function RateJumpDetails({ staffCase: { details } }) {
  const { t } = useTranslation();
  const { formatPercent, formatRate } = useTransferFormatters();
  const { currency: payoutCurrency, midRate, previousMidRate } = details;
  const { changePct } = calculateChange(previousMidRate, midRate);

  return (
    <Card padding="detailRows">
      <DetailRow
        label={t('cases.rateJump.previous')}
        value={formatRate({ rate: previousMidRate, payoutCurrency })}
      />
      <DetailRow
        label={t('cases.rateJump.reported')}
        value={formatRate({ rate: midRate, payoutCurrency })}
      />
      <DetailRow
        label={t('cases.rateJump.change')}
        value={formatPercent(changePct, { isSigned: true })}
        valueColor="warning"
      />
    </Card>
  );
}
