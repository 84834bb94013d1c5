import { exportReconciliation, getReconciliation } from './reconciliation.js';
import { createReport, exportReport, getUnreportedPage, listReports } from './transferReports.js';

export function addReportRoutes(router, context, { requireOperator }) {
  router.get('/operator/unreported-transfers', requireOperator, async ({ query }, response) => {
    response.json(await getUnreportedPage(context, query));
  });

  router.get('/operator/transfer-reports', requireOperator, async ({ query }, response) => {
    response.json(await listReports(context, query));
  });

  router.post('/operator/transfer-reports', requireOperator, async ({ user }, response) => {
    response.status(201).json(await createReport(context, user.id));
  });

  router.get(
    '/operator/transfer-reports/:id/file',
    requireOperator,
    async ({ user, params }, response) => {
      sendFile(response, await exportReport(context, { operatorId: user.id, reportId: params.id }));
    },
  );

  router.get('/operator/reconciliation', requireOperator, async ({ query }, response) => {
    response.json(await getReconciliation(context, query));
  });

  router.get(
    '/operator/reconciliation/file',
    requireOperator,
    async ({ user, query }, response) => {
      sendFile(response, await exportReconciliation(context, { ...query, operatorId: user.id }));
    },
  );
}

function sendFile(response, { fileName, csv }) {
  response.attachment(fileName).send(csv);
}
