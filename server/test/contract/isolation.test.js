import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { accountCases, resourceCases } from './cases/index.js';
import { dumpRows } from './databaseRows.js';
import { listFields } from './fields.js';
import { operations } from './operations.js';
import { createFundedUser, prepareRequest, sendRequest } from './requests.js';

const server = await startTestServer();

/** Creates a customer who has a push token and every resource of `resourceCases`. */
async function createUserWithHistory() {
  const user = await createFundedUser(server);
  await user.put('/me/push-token', { token: `ExponentPushToken[${user.id}]` }).expect(204);
  for (const { buildInput } of resourceCases) await buildInput(user, server);
  await server.runJobs();
  return user;
}

async function recordRead(testCase) {
  const request = await prepareRequest(server, testCase);
  const { text } = await sendRequest(request).expect(200);
  return { name: testCase.name, request, expectedText: text };
}

const isRead = ({ name }) => name.startsWith('GET ');
const earlierReads = await Promise.all(accountCases.filter(isRead).map(recordRead));
const otherUser = await createUserWithHistory();

describe("a request that names another user's resource", () => {
  it('has a case for every customer operation that takes an ID', () => {
    const expectedNames = operations
      .filter((operation) => !operation.isForOperators)
      .filter((operation) => listFields(operation).some(({ schema }) => schema.format === 'uuid'))
      .map((operation) => operation.name);

    expect(resourceCases.map(({ name }) => name)).toEqual(expect.arrayContaining(expectedNames));
  });

  it.each(resourceCases)('$name responds with 404 and changes nothing', async (testCase) => {
    const request = await prepareRequest(server, testCase);
    const ownerId = request.client.id;
    const expectedRows = await dumpRows(server.context, ownerId);

    const response = await sendRequest({ ...request, client: await createFundedUser(server) });

    expect(response.status).toBe(404);
    expect(await dumpRows(server.context, ownerId)).toEqual(expectedRows);
  });
});

describe("a request about the caller's own account", () => {
  const writeCases = accountCases.filter((testCase) => !isRead(testCase));

  it.each(earlierReads)('$name responds as before another user had a history', async (read) => {
    expect((await sendRequest(read.request)).text).toBe(read.expectedText);
  });

  it.each(writeCases)(
    '$name changes no row of a user whose ID is in the body',
    async (testCase) => {
      const request = await prepareRequest(server, testCase);
      const body = request.operation.bodySchema && { ...request.input.body, userId: otherUser.id };
      const expectedRows = await dumpRows(server.context, otherUser.id);

      const response = await sendRequest({ ...request, input: { ...request.input, body } });

      expect(response.ok, response.text).toBe(true);
      expect(await dumpRows(server.context, otherUser.id)).toEqual(expectedRows);
    },
  );
});
