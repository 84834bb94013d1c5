import { sendCsv } from '../../../utils/csv.js';
import { getRequestLanguage } from '../../../utils/languages.js';
import { createReportCsv } from './reportCsv.js';
import { getTaxReport } from './service.js';
import { createUniversalCsv } from './universalCsv.js';

const CSV_FACTORIES = { report: createReportCsv, universal: createUniversalCsv };

export function addTaxRoutes(router, context, { requireUser }) {
  router.get('/capital-gains/:financialYear', requireUser, async (request, response) => {
    response.json(await getTaxReport(context, readReportRequest(request)));
  });

  router.get('/capital-gains/:financialYear/csv', requireUser, async (request, response) => {
    const createCsv = CSV_FACTORIES[request.query.layout];
    await sendCsv(response, await createCsv(context, readReportRequest(request)));
  });
}

function readReportRequest(request) {
  return {
    userId: request.user.id,
    financialYear: Number(request.params.financialYear),
    language: getRequestLanguage(request),
  };
}
