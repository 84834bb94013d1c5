import { createAlert, deleteAlert, getAlert, listOpenAlerts } from './service.js';

export function addAlertRoutes(router, context, { requireUser }) {
  router.post('/alerts', requireUser, async ({ user, body }, response) => {
    response.status(201).json(await createAlert(context, { ...body, userId: user.id }));
  });

  router.get('/alerts', requireUser, async ({ user }, response) => {
    response.json(await listOpenAlerts(context, user.id));
  });

  router.get('/alerts/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getAlert(context, { userId: user.id, alertId: params.id }));
  });

  router.delete('/alerts/:id', requireUser, async ({ user, params }, response) => {
    await deleteAlert(context, { userId: user.id, alertId: params.id });
    response.status(204).end();
  });
}
