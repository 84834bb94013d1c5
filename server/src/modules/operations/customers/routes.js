import { listDevices } from '../../identity/security/staffService.js';
import { addNote, listNotes } from './notes.js';
import { recallTransfer } from './recalls.js';
import { getCustomer, viewIdentity } from './service.js';
import { runStaffAction, STAFF_ACTIONS } from './staffActions.js';
import { getTimelineRecord, listTimelineEvents } from './timeline.js';

const CUSTOMER_PATH = '/operator/customers/:id';

export function addCustomerRoutes(router, context, { requireOperator }) {
  router.get(CUSTOMER_PATH, requireOperator, async ({ params }, response) => {
    response.json(await getCustomer(context, params.id));
  });

  router.get(`${CUSTOMER_PATH}/identity`, requireOperator, async ({ user, params }, response) => {
    response.json(await viewIdentity(context, { operatorId: user.id, customerId: params.id }));
  });

  router.get(`${CUSTOMER_PATH}/timeline`, requireOperator, async ({ params, query }, response) => {
    response.json(await listTimelineEvents(context, { ...query, customerId: params.id }));
  });

  router.get(
    `${CUSTOMER_PATH}/timeline/:eventId`,
    requireOperator,
    async ({ params }, response) => {
      response.json(
        await getTimelineRecord(context, { customerId: params.id, eventId: params.eventId }),
      );
    },
  );

  router.get(`${CUSTOMER_PATH}/devices`, requireOperator, async ({ params }, response) => {
    response.json(await listDevices(context, { userId: params.id }));
  });

  router.get(`${CUSTOMER_PATH}/notes`, requireOperator, async ({ params, query }, response) => {
    response.json(await listNotes(context, { ...query, customerId: params.id }));
  });

  router.post(
    `${CUSTOMER_PATH}/notes`,
    requireOperator,
    async ({ user, params, body }, response) => {
      await addNote(context, { text: body.text, operatorId: user.id, customerId: params.id });
      response.status(204).end();
    },
  );

  for (const [name, action] of Object.entries(STAFF_ACTIONS)) {
    router.post(
      `${CUSTOMER_PATH}/${name}`,
      requireOperator,
      async ({ user, params, body }, response) => {
        const request = { ...body, operatorId: user.id, customerId: params.id };
        response.json(await runStaffAction(context, action, request));
      },
    );
  }

  router.post(
    '/operator/transfers/:id/recall',
    requireOperator,
    async ({ user, params, body }, response) => {
      const request = { reason: body.reason.trim(), operatorId: user.id, transferId: params.id };
      response.json(await recallTransfer(context, request));
    },
  );
}
