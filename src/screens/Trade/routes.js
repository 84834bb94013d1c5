import { TradeDetailScreen } from './TradeDetailScreen';
import { TradeResultScreen } from './TradeResultScreen';
import { TradeTicketScreen } from './TradeTicketScreen';

export const tradeRoutes = [
  {
    name: 'TradeTicket',
    component: TradeTicketScreen,
    path: 'markets/:asset/:side',
    isVerificationRequired: true,
  },
  { name: 'TradeResult', component: TradeResultScreen },
  { name: 'TradeDetail', component: TradeDetailScreen, path: 'trades/:tradeId' },
];
