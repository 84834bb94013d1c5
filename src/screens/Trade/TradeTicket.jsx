import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ASSETS } from '../../constants/currencies';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { usePricePolling, useTradingDisabledReason } from '../../hooks/usePrices';
import { buildTradeRequest } from '../../services/tradesApi';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { AmountCard } from './AmountCard';
import { AmountPresets } from './AmountPresets';
import { ConfirmFooter } from './ConfirmFooter';
import { CustodyNotice } from './CustodyNotice';
import { calculateShortfall } from './order';
import { OtcPrompt } from './OtcPrompt';
import { PairPicker } from './PairPicker';
import { MarketTerms, PriceTerms } from './PriceTerms';
import { useTradeForm } from './useTradeForm';
import { useTradeQuote } from './useTradeQuote';

const SIDES = ['buy', 'sell'];

export const getTicketTitle = (t, { side, base }) =>
  t(`trade.titles.${side}`, { name: ASSETS[base].name });

export function TradeTicket({ initialSelection, initialAmount, balances, onTraded }) {
  const { t } = useTranslation();
  const form = useTradeForm({ initialSelection, initialAmount });
  const { selection, order, changeSelection } = form;
  const { submit, isSubmitting } = useMoneyAction();
  const [failure, setFailure] = useState(null);

  usePricePolling();
  const tradingDisabledReason = useTradingDisabledReason([selection.base, selection.quote]);
  const quoteQuery = useTradeQuote(order, {
    isPaused: isSubmitting || Boolean(tradingDisabledReason),
  });
  const { tradeQuote, error } = quoteQuery;
  const shortfall = calculateShortfall({ order, tradeQuote, balances });
  const title = getTicketTitle(t, selection);

  async function confirmTrade() {
    setFailure(null);
    const outcome = await submit(buildTradeRequest(tradeQuote.id), { promptMessage: title });
    if (outcome.data) onTraded(outcome.data);
    if (outcome.error) setFailure({ order, message: getErrorMessage(t, outcome.error) });
  }

  const footer = (
    <>
      {failure && failure.order === order ? (
        <Notice tone="negative" title={failure.message} message={t('trade.notTraded')} />
      ) : null}
      <ConfirmFooter
        order={order}
        quoteQuery={quoteQuery}
        shortfall={shortfall}
        tradingDisabledReason={tradingDisabledReason}
        isSubmitting={isSubmitting}
        onConfirm={confirmTrade}
      />
    </>
  );

  return (
    <Screen
      title={title}
      footer={
        error?.code === 'otc_required' ? <OtcPrompt selection={selection} error={error} /> : footer
      }
    >
      <SegmentedControl
        label={t('trade.side')}
        options={SIDES.map((side) => ({ value: side, label: t(`trade.sides.${side}`) }))}
        value={selection.side}
        onChange={(side) => changeSelection({ side })}
      />
      {selection.side === 'buy' ? <CustodyNotice /> : null}
      <PairPicker selection={selection} balances={balances} onChange={changeSelection} />
      <AmountCard form={form} tradeQuote={tradeQuote} balances={balances} />
      <AmountPresets form={form} balances={balances} />
      {tradeQuote ? <PriceTerms terms={tradeQuote} /> : <MarketTerms asset={selection.base} />}
    </Screen>
  );
}
