import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { AmountFormSkeleton } from '../../components/feedback/Skeleton';
import { isKnownAsset } from '../../constants/currencies';
import { useResultNavigation } from '../../hooks/useResultNavigation';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { getTicketTitle } from './getTicketTitle';
import { createSelection } from '../../utils/tradeOrder';
import { OrderTicket } from './OrderTicket';
import { RepeatTicket } from './RepeatTicket';
import { TradeTicket } from './TradeTicket';

const TICKETS = { now: TradeTicket, price: OrderTicket, repeat: RepeatTicket };

export function TradeTicketScreen({ navigation, route }) {
  const { t } = useTranslation();
  const showResult = useResultNavigation();
  const balancesQuery = useGetAvailableBalancesQuery();

  const [{ mode, selection, paidAmount, isSellAll }, setTicket] = useState({
    mode: Object.hasOwn(TICKETS, route.params.mode) ? route.params.mode : 'now',
    selection: createSelection({ base: route.params.asset, side: route.params.side }),
    isSellAll: route.params.isSellAll === true && isKnownAsset(route.params.asset),
  });
  const modes = {
    names: Object.keys(TICKETS),
    current: mode,
    onChange: (newMode, { base, side }, newPaidAmount) =>
      setTicket({
        mode: newMode,
        selection: createSelection({ base, side }),
        paidAmount: newPaidAmount,
      }),
  };

  function showTradeResult(trade) {
    // "Sell all" is a step of closing the account, so its result returns to that screen.
    if (isSellAll) navigation.replace('TradeResult', { trade });
    else showResult('TradeResult', { trade });
  }

  const Ticket = TICKETS[mode];
  return (
    <QueryScreen
      title={getTicketTitle(t, selection)}
      query={balancesQuery}
      skeleton={<AmountFormSkeleton hasPairPicker />}
    >
      {(balances) => (
        <Ticket
          modes={modes}
          initialSelection={selection}
          initialAmount={isSellAll ? balances[selection.base] : paidAmount}
          balances={balances}
          onTraded={showTradeResult}
        />
      )}
    </QueryScreen>
  );
}
