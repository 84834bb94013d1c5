import { formatUser } from './responses.js';
import { updateProfile } from './service.js';

export const userRoutes = [
  {
    method: 'get',
    path: '/me',
    access: 'user',
    handle: (_context, { user }) => formatUser(user),
  },
  {
    method: 'patch',
    path: '/me',
    access: 'user',
    handle: (context, { user, body }) => updateProfile(context, { userId: user.id, changes: body }),
  },
];
