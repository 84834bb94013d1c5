import { getStoredResult } from '../../core/idempotency/service.js';

export const idempotencyRoutes = [
  {
    method: 'get',
    path: '/idempotency-keys/:key',
    access: 'user',
    handle: (context, { user, params }) =>
      getStoredResult(context, { userId: user.id, key: params.key }),
  },
];
