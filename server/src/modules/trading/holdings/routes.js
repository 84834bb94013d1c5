import { listHoldings } from './service.js';

export const holdingRoutes = [
  {
    method: 'get',
    path: '/holdings',
    access: 'user',
    handle: (context, { user }) => listHoldings(context, user.id),
  },
];
