import { asMoneyAction } from '../../identity/moneyActions/service.js';
import { lockQuoteParties } from '../quotes/repository.js';
import {
  getOperatorTransfer,
  listOperatorTransfers,
  recheckTransfer,
  refundAfterReview,
  releaseAfterReview,
} from './reviewService.js';
import { createTransfer, getTransfer, listTransfers } from './service.js';

export const transferRoutes = [
  {
    method: 'post',
    path: '/transfers',
    access: 'user',
    status: 201,
    handle: asMoneyAction(
      (context, { user, body }) => createTransfer(context, { ...body, userId: user.id }),
      {
        lockParties: (context, { user, body }) =>
          lockQuoteParties(context, { ...body, userId: user.id }),
      },
    ),
  },
  {
    method: 'get',
    path: '/transfers',
    access: 'user',
    handle: (context, { user, query }) => listTransfers(context, { ...query, userId: user.id }),
  },
  {
    method: 'get',
    path: '/transfers/:id',
    access: 'user',
    handle: (context, { user, params }) =>
      getTransfer(context, { userId: user.id, transferId: params.id }),
  },
  {
    method: 'get',
    path: '/operator/transfers',
    access: 'operator',
    handle: (context, { query }) => listOperatorTransfers(context, query),
  },
  {
    method: 'get',
    path: '/operator/transfers/:id',
    access: 'operator',
    handle: (context, { params }) => getOperatorTransfer(context, params.id),
  },
  {
    method: 'post',
    path: '/operator/transfers/:id/release',
    access: 'operator',
    handle: (context, { user, params }) =>
      releaseAfterReview(context, { operatorId: user.id, transferId: params.id }),
  },
  {
    method: 'post',
    path: '/operator/transfers/:id/refund',
    access: 'operator',
    handle: (context, { user, params, body }) =>
      refundAfterReview(context, { ...body, operatorId: user.id, transferId: params.id }),
  },
  {
    method: 'post',
    path: '/operator/transfers/:id/recheck',
    access: 'operator',
    handle: (context, { user, params }) =>
      recheckTransfer(context, { operatorId: user.id, transferId: params.id }),
  },
];
