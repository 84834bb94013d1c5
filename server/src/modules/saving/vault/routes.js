import { asMoneyAction } from '../../identity/moneyActions/service.js';
import { listInterestRates, setInterestRate } from './rateService.js';
import {
  createVaultMove,
  getInterestPayment,
  getVault,
  getVaultMove,
  listInterestPayments,
} from './service.js';

export const vaultRoutes = [
  {
    method: 'get',
    path: '/vault',
    access: 'user',
    handle: (context, { user }) => getVault(context, user.id),
  },
  {
    method: 'post',
    path: '/vault/deposits',
    access: 'user',
    status: 201,
    handle: asMoneyAction(
      (context, { user, body }) =>
        createVaultMove(context, { ...body, userId: user.id, type: 'deposit' }),
      { isCustomerOnly: true },
    ),
  },
  {
    method: 'post',
    path: '/vault/withdrawals',
    access: 'user',
    status: 201,
    // Open to operators, so that a customer who joins the staff can empty their vault.
    handle: asMoneyAction((context, { user, body }) =>
      createVaultMove(context, { ...body, userId: user.id, type: 'withdrawal' }),
    ),
  },
  {
    method: 'get',
    path: '/vault/moves/:id',
    access: 'user',
    handle: (context, { user, params }) =>
      getVaultMove(context, { userId: user.id, moveId: params.id }),
  },
  {
    method: 'get',
    path: '/vault/interest-payments',
    access: 'user',
    handle: (context, { user, query }) =>
      listInterestPayments(context, { ...query, userId: user.id }),
  },
  {
    method: 'get',
    path: '/vault/interest-payments/:id',
    access: 'user',
    handle: (context, { user, params }) =>
      getInterestPayment(context, { userId: user.id, paymentId: params.id }),
  },
  {
    method: 'get',
    path: '/operator/interest-rates',
    access: 'operator',
    handle: listInterestRates,
  },
  {
    method: 'post',
    path: '/operator/interest-rates',
    access: 'operator',
    status: 201,
    handle: (context, { user, body }) => setInterestRate(context, { ...body, operatorId: user.id }),
  },
];
