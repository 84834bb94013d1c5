import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Card } from '../../components/layout/Card';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { DateTimeRow } from '../../components/rows/DateTimeRow';
import { DetailRow } from '../../components/rows/DetailRow';
import { Footnote } from '../../components/text/Footnote';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { getAssetName } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetInterestPaymentQuery } from '../../services/vaultApi';
import { VaultRecordScreen } from './VaultRecordScreen';

export function InterestPaymentDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatAmount, formatAud, formatMonth } = useFormatters();
  const paymentQuery = useGetInterestPaymentQuery(route.params.paymentId);

  return (
    <VaultRecordScreen title={t('vault.payments.detailTitle')} query={paymentQuery}>
      {({ asset, amount, valueAud, periodMonth, paidAt }) => (
        <>
          <DetailHeader
            icon={<AssetIcon asset={asset} size={64} />}
            amount={formatAmount(amount, asset, { isSigned: true })}
            amountColor="positive"
            caption={t('vault.payments.caption', { assetName: getAssetName(asset) })}
            badge={<StatusBadge tone="positive" label={t('vault.details.paid')} />}
          />
          <Card padding="detailRows">
            <DetailRow label={t('vault.payments.period')} value={formatMonth(periodMonth)} />
            <DetailRow label={t('vault.details.to')} value={t('vault.accounts.vault')} />
            <DateTimeRow label={t('vault.details.date')} timestamp={paidAt} />
            <DetailRow label={t('vault.details.value')} value={formatAud(valueAud)} />
          </Card>
          <Footnote>{t('vault.payments.explanation')}</Footnote>
        </>
      )}
    </VaultRecordScreen>
  );
}
