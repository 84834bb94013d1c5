import { asMoneyAction } from '../../identity/moneyActions/service.js';
import { declineUnpricedRequest, listOtcQueue, quoteOtcRequest } from './deskService.js';
import {
  acceptOtcQuote,
  createOtcRequest,
  declineOtcRequest,
  getOtcRequest,
  listOtcRequests,
} from './service.js';

export const otcRoutes = [
  {
    method: 'post',
    path: '/otc',
    access: 'user',
    status: 201,
    handle: (context, { user, body }) => createOtcRequest(context, { ...body, userId: user.id }),
  },
  {
    method: 'get',
    path: '/otc',
    access: 'user',
    handle: (context, { user, query }) => listOtcRequests(context, { ...query, userId: user.id }),
  },
  {
    method: 'get',
    path: '/otc/:id',
    access: 'user',
    handle: (context, { user, params }) =>
      getOtcRequest(context, { userId: user.id, otcRequestId: params.id }),
  },
  {
    method: 'post',
    path: '/otc/:id/accept',
    access: 'user',
    handle: asMoneyAction(
      (context, { user, params }) =>
        acceptOtcQuote(context, { userId: user.id, otcRequestId: params.id }),
      { isCustomerOnly: true },
    ),
  },
  {
    method: 'post',
    path: '/otc/:id/decline',
    access: 'user',
    handle: (context, { user, params }) =>
      declineOtcRequest(context, { userId: user.id, otcRequestId: params.id }),
  },
  {
    method: 'get',
    path: '/operator/otc',
    access: 'operator',
    handle: (context, { query }) => listOtcQueue(context, query),
  },
  {
    method: 'post',
    path: '/operator/otc/:id/quote',
    access: 'operator',
    handle: (context, { user, params, body }) =>
      quoteOtcRequest(context, { ...body, operatorId: user.id, otcRequestId: params.id }),
  },
  {
    method: 'post',
    path: '/operator/otc/:id/decline',
    access: 'operator',
    handle: (context, { user, params, body }) =>
      declineUnpricedRequest(context, { ...body, operatorId: user.id, otcRequestId: params.id }),
  },
];
