import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/rows/DetailRow';
import { ResultHeader } from '../../components/layout/ResultHeader';
import { Screen } from '../../components/layout/Screen';
import { getAssetName } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';

export function TradeResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAmount, formatPrice } = useFormatters();
  const { trade } = route.params;

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('trade.result.view')}
        onPress={() => navigation.replace('TradeDetail', { tradeId: trade.id })}
      />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </ButtonRow>
  );

  return (
    <Screen variant="result" footer={footer}>
      <ResultHeader
        badges={[trade.base, trade.quote]}
        title={t(`trade.result.titles.${trade.side}`, {
          asset: trade.base,
          assetName: getAssetName(trade.base),
        })}
        amount={formatAmount(trade.baseAmount, trade.base)}
        message={t('trade.result.message')}
      />
      <Card padding="detailRows">
        <DetailRow
          label={t(trade.side === 'buy' ? 'trade.youPaid.buy' : 'trade.youGot')}
          value={formatAmount(trade.quoteAmount, trade.quote)}
        />
        <DetailRow label={t('trade.executedPrice')} value={formatPrice(trade.price, trade.quote)} />
      </Card>
    </Screen>
  );
}
