import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { useCustomerDisabledReason } from '../../hooks/useCustomerDisabledReason';
import { usePricePolling } from '../../hooks/usePrices';
import { PriceBanner } from '../../components/trading/PriceBanner';
import { AmountCard } from './AmountCard';
import { AmountPresets } from './AmountPresets';
import { ConfirmFooter } from './ConfirmFooter';
import { CustodyNotice } from '../../components/trading/CustodyNotice';
import { getTicketTitle } from './getTicketTitle';
import { OtcPrompt } from './OtcPrompt';
import { PairPicker } from './PairPicker';
import { MarketTerms, PriceTerms } from './PriceTerms';
import { SideSelector } from '../../components/trading/SideSelector';
import { useTradeConfirmation } from './useTradeConfirmation';
import { useTradeForm } from './useTradeForm';
import { useTradeQuote } from './useTradeQuote';

export function TradeTicket({ initialSelection, initialAmount, balances, onTraded }) {
  const { t } = useTranslation();
  const form = useTradeForm({ initialSelection, initialAmount });
  const { selection, order, changeSelection } = form;
  const confirmation = useTradeConfirmation(order, onTraded);
  const quoteQuery = useTradeQuote(order, {
    isDisabled: useCustomerDisabledReason() !== null,
    isSubmitting: confirmation.isSubmitting,
  });
  const { tradeQuote, error } = quoteQuery;
  usePricePolling();

  const footer =
    error?.code === 'otc_required' ? (
      <OtcPrompt selection={selection} error={error} />
    ) : (
      <ConfirmFooter
        form={form}
        quoteQuery={quoteQuery}
        balances={balances}
        confirmation={confirmation}
      />
    );

  return (
    <Screen
      title={getTicketTitle(t, selection)}
      banner={<PriceBanner assets={[selection.base, selection.quote]} />}
      footer={footer}
    >
      <SideSelector side={selection.side} onChange={(side) => changeSelection({ side })} />
      {selection.side === 'buy' ? <CustodyNotice /> : null}
      <PairPicker selection={selection} balances={balances} onChange={changeSelection} />
      <AmountCard form={form} tradeQuote={tradeQuote} balances={balances} />
      <AmountPresets form={form} balances={balances} />
      {tradeQuote ? <PriceTerms terms={tradeQuote} /> : <MarketTerms selection={selection} />}
    </Screen>
  );
}
