import { describe, expect, it } from 'vitest';
import { recordActivities } from '../../src/modules/core/activity/service.js';
import { buildActivity } from '../support/activities.js';
import { startTestServer } from '../support/testServer.js';

const { context, createUser } = await startTestServer();

async function createUserWithActivity(types) {
  const user = await createUser();
  await recordActivities(
    context,
    types.map((type) => buildActivity(user, { type })),
  );
  return user;
}

async function getPage(user, query = {}) {
  const { body } = await user.get('/activity').query(query).expect(200);
  return { types: body.items.map((item) => item.type), nextCursor: body.nextCursor };
}

describe('GET /activity', () => {
  it('lists the newest event first', async () => {
    const user = await createUserWithActivity(['funding', 'trade', 'vault']);

    expect((await getPage(user)).types).toEqual(['vault', 'trade', 'funding']);
  });

  it('filters by type', async () => {
    const user = await createUserWithActivity(['trade', 'funding', 'trade']);

    expect((await getPage(user, { type: 'trade' })).types).toEqual(['trade', 'trade']);
  });

  it('neither repeats nor skips an event when a new one arrives between pages', async () => {
    const user = await createUserWithActivity(['funding', 'trade', 'vault']);
    const { nextCursor: cursor } = await getPage(user, { limit: 2 });
    await recordActivities(context, [buildActivity(user, { type: 'interest' })]);

    expect(await getPage(user, { limit: 2, cursor })).toEqual({
      types: ['funding'],
      nextCursor: null,
    });
  });

  it("omits other users' events", async () => {
    await createUserWithActivity(['funding']);

    expect((await getPage(await createUser())).types).toEqual([]);
  });

  it('names the field of an unknown type', async () => {
    const user = await createUser();

    const { body } = await user.get('/activity?type=loan').expect(400);

    expect(body.params.field).toBe('type');
  });
});
