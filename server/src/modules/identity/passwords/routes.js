import { changePassword, confirmPasswordReset, requestPasswordReset } from './service.js';

export const passwordRoutes = [
  {
    method: 'post',
    path: '/auth/password-resets',
    access: 'public',
    handle: (context, { body, ip }) =>
      requestPasswordReset(context, { fields: body, ipAddress: ip }),
  },
  {
    method: 'post',
    path: '/auth/password-resets/confirm',
    access: 'public',
    handle: (context, { body, ip }) =>
      confirmPasswordReset(context, { fields: body, ipAddress: ip }),
  },
  {
    method: 'put',
    path: '/me/password',
    access: 'user',
    handle: (context, { user, sessionId, body }) =>
      changePassword(context, { user, sessionId, fields: body }),
  },
];
