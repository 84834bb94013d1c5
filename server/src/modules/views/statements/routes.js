import { pipeline } from 'node:stream/promises';
import { generateStatementCsv, listStatements } from './service.js';

export const statementRoutes = [
  {
    method: 'get',
    path: '/statements',
    access: 'user',
    handle: (context, { user }) => listStatements(context, user.id),
  },
  { method: 'get', path: '/statements/:financialYear', access: 'user', handle: sendStatement },
];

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
