import { openSuspiciousMatter } from '../monitoring/suspiciousMatters.js';
import {
  annotateCase,
  listCases,
  listQueues,
  replyToCase,
  resolveCase,
  viewCase,
} from './service.js';

export function addCaseRoutes(router, context, { requireOperator }) {
  router.get('/operator/queues', requireOperator, async ({ user }, response) => {
    response.json(await listQueues(context, { operatorId: user.id }));
  });

  router.get('/operator/cases', requireOperator, async ({ user, query }, response) => {
    response.json(await listCases(context, { ...query, operatorId: user.id }));
  });

  router.get('/operator/cases/:id', requireOperator, async ({ user, params }, response) => {
    response.json(await viewCase(context, { operatorId: user.id, caseId: params.id }));
  });

  router.post(
    '/operator/cases/:id/notes',
    requireOperator,
    async ({ user, params, body }, response) => {
      const input = { text: body.text, operatorId: user.id, caseId: params.id };
      response.json(await annotateCase(context, input));
    },
  );

  router.post(
    '/operator/cases/:id/replies',
    requireOperator,
    async ({ user, params, body }, response) => {
      const input = { text: body.text, operatorId: user.id, caseId: params.id };
      response.json(await replyToCase(context, input));
    },
  );

  router.post(
    '/operator/cases/:id/resolve',
    requireOperator,
    async ({ user, params, body }, response) => {
      response.json(
        await resolveCase(context, { ...body, operatorId: user.id, caseId: params.id }),
      );
    },
  );

  router.post('/operator/suspicious-matters', requireOperator, async ({ user, body }, response) => {
    const caseId = await openSuspiciousMatter(context, { ...body, operatorId: user.id });
    response.status(201).json(await viewCase(context, { operatorId: user.id, caseId }));
  });
}
