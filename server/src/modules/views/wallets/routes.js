import { listWallets } from './service.js';

export const walletRoutes = [
  {
    method: 'get',
    path: '/wallets',
    access: 'user',
    handle: (context, { user }) => listWallets(context, user.id),
  },
];
