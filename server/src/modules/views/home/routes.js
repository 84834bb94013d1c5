import { getHome } from './service.js';

export const homeRoutes = [
  {
    method: 'get',
    path: '/home',
    access: 'user',
    handle: (context, { user }) => getHome(context, user),
  },
];
