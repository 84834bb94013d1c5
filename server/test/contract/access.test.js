import { describe, expect, it } from 'vitest';
import { createGuards } from '../../src/middleware/access.js';
import { createRouter } from '../../src/modules/routes.js';
import { startTestServer } from '../support/testServer.js';
import { allCases, operatorCases, publicCases } from './cases/index.js';
import { operations } from './operations.js';
import { prepareRequest, sendRequest } from './requests.js';

const server = await startTestServer({ hasPriceHistory: true });
const signedOutUser = await server.createOperator();
await signedOutUser.post('/auth/logout').expect(204);

const collectNames = (items) => new Set(items.map((item) => item.name));

describe('openapi.yaml', () => {
  it('lists the same routes as the router, each once', () => {
    const router = createRouter(server.context, createGuards(server.context));
    const routeNames = router.stack
      .map(({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path}`)
      .map((name) => name.replace(/:(\w+)/g, '{$1}'));

    expect(routeNames.sort()).toEqual([...collectNames(operations)].sort());
  });

  it('has a case in test/contract/cases for every operation', () => {
    expect(collectNames(allCases)).toEqual(collectNames(operations));
  });

  it('marks only the listed operations as public', () => {
    const publicOperations = operations.filter((operation) => operation.isPublic);

    expect(collectNames(publicOperations)).toEqual(collectNames(publicCases));
  });

  it('has an operator case for every path under /operator', () => {
    const operatorOperations = operations.filter((operation) => operation.isForOperators);

    expect(collectNames(operatorCases)).toEqual(collectNames(operatorOperations));
  });
});

describe('access', () => {
  const privateCases = allCases.filter((testCase) => !publicCases.includes(testCase));

  it.each(allCases)('$name accepts a valid request from a permitted client', async (testCase) => {
    const response = await sendRequest(await prepareRequest(server, testCase));

    expect(response.ok, response.text).toBe(true);
  });

  it.each(privateCases)('$name needs a current session', async (testCase) => {
    const request = await prepareRequest(server, testCase);

    for (const client of [server.anonymousClient, signedOutUser]) {
      expect((await sendRequest({ ...request, client })).status).toBe(401);
    }
  });

  it.each(operatorCases)('$name refuses a customer', async (testCase) => {
    const request = await prepareRequest(server, testCase);

    const response = await sendRequest({ ...request, client: await server.createApprovedUser() });

    expect(response.status).toBe(403);
  });
});
