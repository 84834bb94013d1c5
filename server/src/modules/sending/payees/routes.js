import { formatPayee } from './responses.js';
import { getPayee } from './service.js';

export function addPayeeRoutes(router, context, { requireUser }) {
  router.get('/payees/:identifier', requireUser, async ({ user, params }, response) => {
    const payee = await getPayee(context, { senderId: user.id, identifier: params.identifier });
    response.json(formatPayee(payee));
  });
}
