import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient, createUser } = await startTestServer();
const user = await createUser();

function expectInvalidField({ status, body }, field) {
  expect({ status, ...body }).toMatchObject({
    status: 400,
    code: 'invalid_request',
    params: { field },
  });
}

describe('malformed input', () => {
  it.each([
    ['a NUL character', '{"handle":"a\\u0000b"}', 'handle'],
    ['a lone surrogate', '{"handle":"a\\ud800b"}', 'handle'],
    ['a number beyond the range of a double', '{"handle":1e999}', 'handle'],
    ['truncated JSON', '{"handle":', 'body'],
    ['null', 'null', 'body'],
    ['an array', '[]', 'body'],
  ])('names the field for a body with %s', async (_description, json, field) => {
    expectInvalidField(await user.patch('/me').type('json').send(json), field);
  });

  it.each([
    ['/activity?cursor=abc', 'cursor'],
    ['/activity?cursor=99999999999999999999', 'cursor'],
    ['/activity?cursor=1&cursor=2', 'cursor'],
    ['/activity?limit=0', 'limit'],
    ['/activity?limit=1e999', 'limit'],
    ['/statements/Infinity', 'financialYear'],
    ['/activity?type=%00', 'type'],
    ['/activity?type=%E0%A4%A', 'type'],
    ['/activity?userId=1', 'userId'],
    ['/idempotency-keys/%00', 'key'],
    ['/idempotency-keys/%E0%A4%A', 'path'],
  ])('names the field for GET %s', async (path, field) => {
    expectInvalidField(await user.get(path), field);
  });

  it('names a missing field', async () => {
    const response = await anonymousClient.post('/auth/login', { email: 'a@example.com' });

    expectInvalidField(response, 'password');
  });

  it('names a missing body', async () => {
    expectInvalidField(await anonymousClient.post('/auth/login'), 'body');
  });

  it('refuses a deeply nested body', async () => {
    const json = `{"extra":${'['.repeat(7000)}${']'.repeat(7000)}}`;

    const { body } = await user.patch('/me').type('json').send(json).expect(400);

    expect(body.code).toBe('invalid_request');
  });

  it('refuses a body that is not valid gzip', async () => {
    const response = await user.patch('/me', { language: 'fr' }).set('Content-Encoding', 'gzip');

    expectInvalidField(response, 'body');
  });

  it('refuses a body above the size limit', async () => {
    const { body } = await user.patch('/me', { handle: 'a'.repeat(20_000) }).expect(413);

    expect(body.code).toBe('request_too_large');
  });

  it.each(['text/plain', 'application/json; charset=latin1', ';;'])(
    'refuses the content type %s',
    async (contentType) => {
      expectInvalidField(await user.patch('/me', '{}').set('Content-Type', contentType), 'body');
    },
  );

  it('responds to an unknown path with the standard error body', async () => {
    const { body } = await user.get('/unknown').expect(404);

    expect(body).toEqual({ code: 'not_found', message: expect.any(String), params: {} });
  });
});
