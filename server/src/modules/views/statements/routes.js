import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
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

async function sendStatement(context, { user, params }, response) {
  const financialYear = Number(params.financialYear);
  response.attachment(`boab-statement-${financialYear - 1}-${financialYear}.csv`);
  try {
    await pipeline(generateStatementCsv(context, { user, financialYear }), response);
  } catch (error) {
    const isClientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientDisconnected) throw error;
  }
}
