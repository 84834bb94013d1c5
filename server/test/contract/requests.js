import { getOperation } from './operations.js';

export function createFundedUser(server) {
  return server.createApprovedUser({ balances: { AUD: '100000', ETH: '10', BTC: '1' } });
}

/** Creates the records that `testCase` needs. Returns a valid `{ operation, client, input }`. */
export async function prepareRequest(server, { name, createUser = createFundedUser, buildInput }) {
  const operation = getOperation(name);
  const user = await createUser(server);
  const input = (await buildInput?.(user, server)) ?? {};
  return { operation, input, client: await getPermittedClient(server, operation, user) };
}

function getPermittedClient(server, { isPublic, isForOperators }, user) {
  if (isPublic) return server.anonymousClient;
  return isForOperators ? server.createOperator() : user;
}

export function sendRequest({ operation, client, input: { path, query = {}, header = {}, body } }) {
  const url = operation.path.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(path[name]));
  return client[operation.method](url, body).query(query).set(header);
}
