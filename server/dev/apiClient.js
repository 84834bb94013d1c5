import { randomUUID } from 'node:crypto';
import { globalAgent } from 'node:http';
import supertest from 'supertest';

/**
 * Creates a client whose methods return supertest requests. `target` is a URL or an Express
 * application. Each POST carries a new Idempotency-Key, which `.set()` can replace.
 */
export function createApiClient(target, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  // Without an agent, supertest opens a connection for each request.
  const sendRequest = (method, path, body) =>
    supertest(target)[method](path).agent(globalAgent).set(headers).send(body);

  return {
    get: (path) => sendRequest('get', path),
    post: (path, body) => sendRequest('post', path, body).set('Idempotency-Key', randomUUID()),
    put: (path, body) => sendRequest('put', path, body),
    patch: (path, body) => sendRequest('patch', path, body),
    delete: (path, body) => sendRequest('delete', path, body),
  };
}
