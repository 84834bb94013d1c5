import { formatPayee } from './responses.js';
import { getPayee } from './service.js';

export const payeeRoutes = [
  {
    method: 'get',
    path: '/payees/:identifier',
    access: 'user',
    handle: async (context, { user, params }) =>
      formatPayee(await getPayee(context, { senderId: user.id, identifier: params.identifier })),
  },
];
