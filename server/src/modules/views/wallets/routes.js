import { Router } from 'express';
import { listWallets } from './service.js';

export function createWalletRouter(context, { requireUser }) {
  const router = Router();

  router.get('/wallets', requireUser, async ({ user }, response) => {
    response.json(await listWallets(context, user.id));
  });

  return router;
}
