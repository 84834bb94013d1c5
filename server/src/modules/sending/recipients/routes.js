import { checkRecipientName } from './nameCheck.js';
import {
  createRecipient,
  deleteRecipient,
  getRecipient,
  listRecipients,
  replaceRecipient,
  updateRecipient,
} from './service.js';

export const recipientRoutes = [
  {
    method: 'get',
    path: '/recipients',
    access: 'user',
    handle: (context, { user }) => listRecipients(context, user.id),
  },
  {
    method: 'post',
    path: '/recipients',
    access: 'user',
    status: 201,
    handle: (context, { user, body }) =>
      createRecipient(context, { userId: user.id, fields: body }),
  },
  {
    method: 'post',
    path: '/recipients/name-checks',
    access: 'user',
    handle: (context, { user, body }) => checkRecipientName(context, { user, fields: body }),
  },
  {
    method: 'get',
    path: '/recipients/:id',
    access: 'user',
    handle: (context, { user, params }) =>
      getRecipient(context, { userId: user.id, recipientId: params.id }),
  },
  {
    method: 'put',
    path: '/recipients/:id',
    access: 'user',
    handle: (context, { user, params, body }) =>
      replaceRecipient(context, { userId: user.id, recipientId: params.id, fields: body }),
  },
  {
    method: 'patch',
    path: '/recipients/:id',
    access: 'user',
    handle: (context, { user, params, body }) =>
      updateRecipient(context, { userId: user.id, recipientId: params.id, fields: body }),
  },
  {
    method: 'delete',
    path: '/recipients/:id',
    access: 'user',
    handle: (context, { user, params }) =>
      deleteRecipient(context, { userId: user.id, recipientId: params.id }),
  },
];
