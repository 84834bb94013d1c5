import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { startMockServer } from './mockServer.js';

const ACCESS_TOKEN = 'expo-test-token';
const OWN_PROJECT = '@boab/boab';
const MAX_MESSAGES_PER_REQUEST = 100;

export async function startExpoPushMock() {
  const messagesByTicketId = new Map();
  const errorCodesByToken = new Map();
  const projectsByToken = new Map();

  function findError({ to }) {
    const error = errorCodesByToken.get(to);
    return error && { status: 'error', message: error, details: { error } };
  }

  function createTicket(message) {
    const id = randomUUID();
    messagesByTicketId.set(id, message);
    return { status: 'ok', id };
  }

  function groupTokensByProject(messages) {
    const tokensByProject = {};
    for (const { to } of messages) {
      (tokensByProject[projectsByToken.get(to) ?? OWN_PROJECT] ??= []).push(to);
    }
    return tokensByProject;
  }

  function sendMessages({ body }, response) {
    if (body.length > MAX_MESSAGES_PER_REQUEST) {
      return sendError(response, 400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    }
    const tokensByProject = groupTokensByProject(body);
    if (Object.keys(tokensByProject).length > 1) {
      return sendError(response, 400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject);
    }
    if (!tokensByProject[OWN_PROJECT]) return sendError(response, 403, 'UNAUTHORIZED');

    return response.json({
      data: body.map((message) => findError(message) ?? createTicket(message)),
    });
  }

  function getReceipts({ body }, response) {
    const receipts = body.ids
      .filter((id) => messagesByTicketId.has(id))
      .map((id) => [id, findError(messagesByTicketId.get(id)) ?? { status: 'ok' }]);
    response.json({ data: Object.fromEntries(receipts) });
  }

  const router = Router();
  router.use((request, response, next) =>
    request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`
      ? next()
      : sendError(response, 401, 'UNAUTHORIZED'),
  );
  router.post('/--/api/v2/push/send', sendMessages);
  router.post('/--/api/v2/push/getReceipts', getReceipts);
  const server = await startMockServer(router);

  return {
    ...server,
    environment: { EXPO_PUSH_URL: server.url, EXPO_ACCESS_TOKEN: ACCESS_TOKEN },
    listMessages: () => [...messagesByTicketId.values()],
    unregisterToken: (token) => errorCodesByToken.set(token, 'DeviceNotRegistered'),
    setTokenProject: (token, project) => projectsByToken.set(token, project),
    setTokenError: (token, errorCode) => errorCodesByToken.set(token, errorCode),
  };
}

function sendError(response, status, code, details) {
  return response.status(status).json({ errors: [{ code, message: code, details }] });
}
