import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient, createClient } = await startTestServer();

const PASSWORD = 'correct horse battery';

function signUp(fields) {
  return anonymousClient.post('/auth/signup', { password: PASSWORD, ...fields });
}

describe('POST /auth/signup', () => {
  it('creates an unverified customer and signs them in', async () => {
    const { body } = await signUp({ email: 'first@example.com' }).expect(201);

    const { body: user } = await createClient(body.token).get('/me').expect(200);
    expect(user).toEqual(body.user);
    expect(user).toMatchObject({ role: 'customer', kycStatus: 'none' });
  });

  it('trims the email address and lowers its case', async () => {
    const { body } = await signUp({ email: '  Mixed.Case@Example.COM ' }).expect(201);

    expect(body.user.email).toBe('mixed.case@example.com');
  });

  it.each([
    ['\u202apasted@example.com\u202c', 'pasted@example.com'],
    ['zoe\u0301@example.com', 'zo\u00e9@example.com'],
    ["n'guessan+boab@my-mail.com.au", "n'guessan+boab@my-mail.com.au"],
  ])('stores the email address %j as %j', async (email, expectedEmail) => {
    expect((await signUp({ email }).expect(201)).body.user.email).toBe(expectedEmail);
  });

  it.each([
    'amina@example.com.',
    'amina@example.com,',
    'amina@example..com',
    'name@example,com.au',
    'amina@example',
    '<amina@example.com>',
    'mailto:amina@example.com',
  ])('refuses the undeliverable email address %j', async (email) => {
    expect((await signUp({ email }).expect(400)).body.params.field).toBe('email');
  });

  it('ignores a role or verification status in the request', async () => {
    const fields = { email: 'privileged@example.com', role: 'operator', kycStatus: 'approved' };

    const { body } = await signUp(fields).expect(201);

    expect(body.user).toMatchObject({ role: 'customer', kycStatus: 'none' });
  });

  it('refuses an email address that is in use', async () => {
    await signUp({ email: 'taken@example.com' }).expect(201);

    const { body } = await signUp({ email: 'TAKEN@example.com' }).expect(409);

    expect(body).toMatchObject({ code: 'email_taken', params: { field: 'email' } });
  });

  it('creates one account from concurrent sign-ups with one email address', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => signUp({ email: 'race@example.com' })));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it.each(['1234567890', 'password123', 'qwertyuiop', 'guessable@example.com'])(
    'refuses the password %j as too easy to guess',
    async (password) => {
      const { body } = await signUp({ email: 'guessable@example.com', password }).expect(400);

      expect(body).toMatchObject({ code: 'weak_password', params: { field: 'password' } });
    },
  );

  it.each([9, 129])('refuses a password of %i characters', async (length) => {
    const fields = { email: 'length@example.com', password: 'x'.repeat(length) };

    const { body } = await signUp(fields).expect(400);

    expect(body).toMatchObject({ code: 'invalid_request', params: { field: 'password' } });
  });
});
