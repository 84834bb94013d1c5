import { logIn, logOut, signUp } from './service.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    status: 201,
    handle: (context, { body, ip }) => signUp(context, { credentials: body, ipAddress: ip }),
  },
  {
    method: 'post',
    path: '/auth/login',
    access: 'public',
    handle: (context, { body, ip }) => logIn(context, { credentials: body, ipAddress: ip }),
  },
  {
    method: 'post',
    path: '/auth/logout',
    access: 'user',
    handle: (context, { sessionId }) => logOut(context, sessionId),
  },
];
