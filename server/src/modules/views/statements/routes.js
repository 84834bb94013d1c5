import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { getRequestLanguage } from '../../../utils/languages.js';
import { generateStatementCsv, listStatements } from './service.js';

export function createStatementRouter(context, { requireUser }) {
  const router = Router();

  router.get('/statements', requireUser, async ({ user }, response) => {
    response.json(await listStatements(context, user.id));
  });

  router.get('/statements/:financialYear', requireUser, (request, response) =>
    sendStatement(context, request, response),
  );

  return router;
}

async function sendStatement(context, request, response) {
  const financialYear = Number(request.params.financialYear);
  const statement = {
    userId: request.user.id,
    language: getRequestLanguage(request),
    financialYear,
  };
  response.attachment(`boab-statement-${financialYear - 1}-${financialYear}.csv`);
  try {
    await pipeline(generateStatementCsv(context, statement), response);
  } catch (error) {
    const isClientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientDisconnected) throw error;
  }
}
