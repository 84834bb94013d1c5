import { useTranslation } from 'react-i18next';
import { ActivityRow } from '../../components/rows/ActivityRow';
import { Card } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useListTradesQuery } from '../../services/tradesApi';

const TRADE_COUNT = 3;

const toActivity = (trade) => ({
  type: 'trade',
  status: 'completed',
  direction: trade.side === 'buy' ? 'in' : 'out',
  resourceId: trade.id,
  amount: trade.baseAmount,
  currency: trade.base,
  counterAmount: trade.quoteAmount,
  counterCurrency: trade.quote,
  createdAt: trade.createdAt,
});

export function RecentTrades({ asset }) {
  const { t } = useTranslation();
  const { currentData } = useListTradesQuery({ asset, limit: TRADE_COUNT });
  if (!currentData?.items.length) return null;

  return (
    <>
      <SectionHeader title={t('markets.recentTrades')} />
      <Card padding="listRows">
        {currentData.items.map((trade) => (
          <ActivityRow key={trade.id} activity={toActivity(trade)} />
        ))}
      </Card>
    </>
  );
}
