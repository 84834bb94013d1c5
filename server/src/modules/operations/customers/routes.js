import { listDevices } from '../../identity/security/staffService.js';
import { createCustomerError } from './errors.js';
import { addNote, listNotes } from './notes.js';
import { recallTransfer } from './recalls.js';
import { getCustomer, viewIdentity } from './service.js';
import { runStaffAction, STAFF_ACTIONS } from './staffActions.js';
import { getTimelineRecord, listTimelineEvents } from './timeline.js';

const CUSTOMER_PATH = '/operator/customers/:id';

export function addCustomerRoutes(router, context, { requireOperator }) {
  const requireOtherAccount = [...requireOperator, refuseOwnAccount];

  router.get(CUSTOMER_PATH, requireOtherAccount, async ({ params }, response) => {
    response.json(await getCustomer(context, params.id));
  });

  router.get(
    `${CUSTOMER_PATH}/identity`,
    requireOtherAccount,
    async ({ user, params }, response) => {
      response.json(await viewIdentity(context, { operatorId: user.id, customerId: params.id }));
    },
  );

  router.get(
    `${CUSTOMER_PATH}/timeline`,
    requireOtherAccount,
    async ({ params, query }, response) => {
      response.json(await listTimelineEvents(context, { ...query, customerId: params.id }));
    },
  );

  router.get(
    `${CUSTOMER_PATH}/timeline/:eventId`,
    requireOtherAccount,
    async ({ params }, response) => {
      response.json(
        await getTimelineRecord(context, { customerId: params.id, eventId: params.eventId }),
      );
    },
  );

  router.get(`${CUSTOMER_PATH}/devices`, requireOtherAccount, async ({ params }, response) => {
    response.json(await listDevices(context, { userId: params.id }));
  });

  router.get(`${CUSTOMER_PATH}/notes`, requireOtherAccount, async ({ params, query }, response) => {
    response.json(await listNotes(context, { ...query, customerId: params.id }));
  });

  router.post(
    `${CUSTOMER_PATH}/notes`,
    requireOtherAccount,
    async ({ user, params, body }, response) => {
      await addNote(context, { text: body.text, operatorId: user.id, customerId: params.id });
      response.status(204).end();
    },
  );

  for (const [name, action] of Object.entries(STAFF_ACTIONS)) {
    router.post(
      `${CUSTOMER_PATH}/${name}`,
      requireOtherAccount,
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

/** An operator can neither change their own account nor read what other staff know about it. */
function refuseOwnAccount({ user, params }, _response, next) {
  if (params.id.toLowerCase() === user.id) throw createCustomerError('own_account');
  next();
}
