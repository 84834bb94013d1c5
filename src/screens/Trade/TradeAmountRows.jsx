import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import { getLegAmount, getOtherLeg, getPaidLeg } from './order';

export function TradeAmountRows({ trade }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const paidLeg = getPaidLeg(trade.side);
  const formatLeg = (leg) => formatAmount(getLegAmount(trade, leg), trade[leg]);

  return (
    <>
      <DetailRow label={t(`trade.youPaid.${trade.side}`)} value={formatLeg(paidLeg)} />
      <DetailRow label={t('trade.youGot')} value={formatLeg(getOtherLeg(paidLeg))} />
    </>
  );
}
