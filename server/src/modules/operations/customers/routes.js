import { freezeCustomer, getCustomer, searchCustomers, unfreezeCustomer } from './service.js';

export const customerRoutes = [
  {
    method: 'get',
    path: '/operator/customers',
    access: 'operator',
    handle: (context, { query }) => searchCustomers(context, query.query),
  },
  {
    method: 'get',
    path: '/operator/customers/:id',
    access: 'operator',
    handle: (context, { params }) => getCustomer(context, params.id),
  },
  {
    method: 'post',
    path: '/operator/customers/:id/freeze',
    access: 'operator',
    handle: (context, { user, params, body }) =>
      freezeCustomer(context, { reason: body?.reason, operatorId: user.id, customerId: params.id }),
  },
  {
    method: 'post',
    path: '/operator/customers/:id/unfreeze',
    access: 'operator',
    handle: (context, { user, params, body }) =>
      unfreezeCustomer(context, {
        reason: body?.reason,
        operatorId: user.id,
        customerId: params.id,
      }),
  },
];
