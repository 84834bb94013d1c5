import { createQuote } from './service.js';

export const quoteRoutes = [
  {
    method: 'post',
    path: '/quotes',
    access: 'user',
    status: 201,
    handle: (context, { user, body }) => createQuote(context, { ...body, user }),
  },
];
