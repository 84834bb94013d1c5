import { useCustomerDisabledReason } from '../../hooks/useCustomerDisabledReason';
import { AmountCard } from './AmountCard';
import { AmountPresets } from './AmountPresets';
import { ConfirmFooter } from './ConfirmFooter';
import { OtcPrompt } from './OtcPrompt';
import { PairPicker } from '../../components/trading/PairPicker';
import { MarketTerms, PriceTerms } from './PriceTerms';
import { TicketFrame } from './TicketFrame';
import { useTradeConfirmation } from './useTradeConfirmation';
import { useTradeForm } from '../../hooks/useTradeForm';
import { useTradeQuote } from './useTradeQuote';

export function TradeTicket({ initialSelection, initialAmount, balances, modes, onTraded }) {
  const form = useTradeForm({ initialSelection, initialAmount });
  const { selection, order, changeSelection } = form;
  const confirmation = useTradeConfirmation(order, onTraded);
  const quoteQuery = useTradeQuote(order, {
    isDisabled: useCustomerDisabledReason() !== null,
    isSubmitting: confirmation.isSubmitting,
  });
  const { tradeQuote, error } = quoteQuery;

  const footer =
    error?.code === 'otc_required' ? (
      <OtcPrompt order={order} error={error} />
    ) : (
      <ConfirmFooter
        form={form}
        quoteQuery={quoteQuery}
        balances={balances}
        confirmation={confirmation}
      />
    );

  return (
    <TicketFrame
      selection={selection}
      amount={form.amount}
      modes={modes}
      onSideChange={(side) => changeSelection({ side })}
      footer={footer}
    >
      <PairPicker selection={selection} balances={balances} onChange={changeSelection} />
      <AmountCard form={form} tradeQuote={tradeQuote} balances={balances} />
      <AmountPresets form={form} balances={balances} />
      {tradeQuote ? <PriceTerms terms={tradeQuote} /> : <MarketTerms selection={selection} />}
    </TicketFrame>
  );
}
