import { listActivity } from './service.js';

export const activityRoutes = [
  {
    method: 'get',
    path: '/activity',
    access: 'user',
    handle: (context, { user, query }) => listActivity(context, { ...query, userId: user.id }),
  },
];
