import { sendCsv } from '../../../utils/csv.js';
import { getRequestLanguage } from '../../../utils/languages.js';
import { createStatementCsv, listStatements } from './service.js';

export function addStatementRoutes(router, context, { requireUser }) {
  router.get('/statements', requireUser, async ({ user }, response) => {
    response.json(await listStatements(context, user.id));
  });

  router.get('/statements/:financialYear', requireUser, (request, response) => {
    const statement = {
      userId: request.user.id,
      language: getRequestLanguage(request),
      financialYear: Number(request.params.financialYear),
    };
    return sendCsv(response, createStatementCsv(context, statement));
  });
}
