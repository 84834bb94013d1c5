import { listPriceHistory, listPrices, setPlatformPrice } from './service.js';

export const priceRoutes = [
  { method: 'get', path: '/prices', access: 'user', handle: listPrices },
  {
    method: 'get',
    path: '/prices/:asset/history',
    access: 'user',
    handle: (context, { params, query }) =>
      listPriceHistory(context, { asset: params.asset, range: query.range }),
  },
  {
    method: 'put',
    path: '/operator/prices/EPT',
    access: 'operator',
    handle: (context, { user, body }) =>
      setPlatformPrice(context, { operatorId: user.id, aud: body.aud }),
  },
];
