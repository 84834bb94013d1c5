import { asMoneyAction } from '../../identity/moneyActions/service.js';
import { createTrade, createTradeQuote, getTrade, listTrades } from './service.js';

export const tradeRoutes = [
  {
    method: 'post',
    path: '/trades/quotes',
    access: 'user',
    status: 201,
    handle: (context, { user, body }) => createTradeQuote(context, { ...body, userId: user.id }),
  },
  {
    method: 'post',
    path: '/trades',
    access: 'user',
    status: 201,
    handle: asMoneyAction(
      (context, { user, body }) => createTrade(context, { userId: user.id, quoteId: body.quoteId }),
      { isCustomerOnly: true },
    ),
  },
  {
    method: 'get',
    path: '/trades',
    access: 'user',
    handle: (context, { user, query }) => listTrades(context, { ...query, userId: user.id }),
  },
  {
    method: 'get',
    path: '/trades/:id',
    access: 'user',
    handle: (context, { user, params }) =>
      getTrade(context, { userId: user.id, tradeId: params.id }),
  },
];
