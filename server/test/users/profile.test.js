import { describe, expect, it } from 'vitest';
import { generateHandle, parseHandle } from '../../src/modules/identity/users/identifiers.js';
import { startTestServer } from '../support/testServer.js';

const { createUser } = await startTestServer();

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const user = await createUser();
    const { body: before } = await user.get('/me');

    const { body } = await user.patch('/me', { language: 'fr', isPushEnabled: false });

    expect(body).toEqual({ ...before, language: 'fr', isPushEnabled: false });
  });

  it('ignores fields that a user may not change', async () => {
    const user = await createUser();
    const { body: before } = await user.get('/me');

    const { body } = await user.patch('/me', { role: 'operator', walletId: '1', userId: user.id });

    expect(body).toEqual(before);
  });

  it('normalises a typed handle', async () => {
    const user = await createUser();

    expect((await user.patch('/me', { handle: ' @Amina.O ' })).body.handle).toBe('amina.o');
  });

  it.each(['ab', '123456789012', 'two words', '<b>x</b>', '@'])(
    'refuses the handle %j',
    async (handle) => {
      const user = await createUser();

      const { body } = await user.patch('/me', { handle }).expect(400);

      expect(body).toMatchObject({ code: 'invalid_handle', params: { field: 'handle' } });
    },
  );

  it("refuses another user's handle", async () => {
    const [user, otherUser] = [await createUser(), await createUser()];

    const { body } = await user.patch('/me', { handle: otherUser.handle.toUpperCase() });

    expect(body.code).toBe('handle_taken');
  });

  it.each(['boab_help', 'admin', 'admin1', 'support.au', 'supportteam'])(
    "refuses %j, which passes as Boab's own",
    async (handle) => {
      const user = await createUser();

      expect((await user.patch('/me', { handle })).body.code).toBe('handle_taken');
    },
  );

  it.each(['adminata', 'supportive.sam'])(
    'accepts %j, which only starts like a reserved word',
    async (handle) => {
      const user = await createUser();

      expect((await user.patch('/me', { handle })).body.handle).toBe(handle);
    },
  );
});

describe('generateHandle', () => {
  it.each(['amina.o@example.com', '42@example.com', 'support@example.com', 'éa@example.com'])(
    'returns a valid handle for %s',
    (email) => {
      const handle = generateHandle(email);

      expect(parseHandle(handle)).toBe(handle);
    },
  );
});
