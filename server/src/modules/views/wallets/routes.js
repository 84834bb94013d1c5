import { listWallets } from './service.js';

export function addWalletRoutes(router, context, { requireUser }) {
  router.get('/wallets', requireUser, async ({ user }, response) => {
    response.json(await listWallets(context, user.id));
  });
}
