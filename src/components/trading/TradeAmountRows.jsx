import { useTranslation } from 'react-i18next';
import { DetailRow } from '../rows/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import { getLegAmount, getOtherLeg, getPaidLeg } from '../../utils/tradeOrder';

/** Both amounts of a completed trade or, with `isQuote`, of one that awaits acceptance. */
export function TradeAmountRows({ trade, isQuote }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const paidLeg = getPaidLeg(trade.side);
  const [paidKey, receivedKey] = isQuote ? ['youPay', 'youGet'] : ['youPaid', 'youGot'];
  const formatLeg = (leg) => formatAmount(getLegAmount(trade, leg), trade[leg]);

  return (
    <>
      <DetailRow label={t(`trade.${paidKey}.${trade.side}`)} value={formatLeg(paidLeg)} />
      <DetailRow label={t(`trade.${receivedKey}`)} value={formatLeg(getOtherLeg(paidLeg))} />
    </>
  );
}
