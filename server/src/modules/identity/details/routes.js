import { requestNameChange } from './nameChanges.js';
import { changeAddress, changePhone, getDetails } from './service.js';

export function addDetailsRoutes(router, context, { requireUser }) {
  router.get('/me/details', requireUser, async ({ user }, response) => {
    response.json(await getDetails(context, user));
  });

  router.put('/me/phone', requireUser, async ({ user, body }, response) => {
    response.json(await changePhone(context, { userId: user.id, phone: body.phone }));
  });

  router.put('/me/address', requireUser, async ({ user, body }, response) => {
    response.json(await changeAddress(context, { userId: user.id, address: body.address }));
  });

  router.post('/me/name-changes', requireUser, async ({ user, body }, response) => {
    response.status(201).json(await requestNameChange(context, { userId: user.id, fields: body }));
  });
}
