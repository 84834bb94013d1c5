import { MONEY_ACTION_STORAGE_KEY } from '../../src/constants/storageKeys';
import { buildApiError } from './fixtures';
import { createSendApp } from './sendApp';
import { buildTransfer } from './sendFixtures';
import { pressButton } from './testApp';

export const LOOKUP_URL = /^\/idempotency-keys\//;
export const CANCELLATION_URL = /^\/idempotency-keys\/.+\/cancel$/;
export const LOOKUP_RESPONSES = {
  unavailable: [503, buildApiError('service_unavailable')],
  notFound: [404, buildApiError('not_found')],
  committed: [200, { statusCode: 201, body: buildTransfer() }],
};

export const mockLookup = (app, result) =>
  app.api.onGet(LOOKUP_URL).reply(...LOOKUP_RESPONSES[result]);
export const getStoredAction = (app) =>
  app.device.secureStorage.values.get(MONEY_ACTION_STORAGE_KEY);
export const listSubmissions = (app) =>
  app
    .listRequests('post', '/transfers')
    .map(({ body, headers }) => ({ body, key: headers['Idempotency-Key'] }));

export async function confirmWithTimeout(lookupResult) {
  const app = createSendApp();
  await app.openConfirmation();
  app.api.onPost('/transfers').timeout();
  app.api.onPost(CANCELLATION_URL).reply(204);
  mockLookup(app, lookupResult);
  await pressButton('Confirm');
  return app;
}
