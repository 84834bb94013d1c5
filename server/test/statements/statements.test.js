import { describe, expect, it, vi } from 'vitest';
import {
  createStatementCsv,
  STATEMENT_BATCH_SIZE,
} from '../../src/modules/views/statements/service.js';
import { startTestServer } from '../support/testServer.js';
import {
  createUserWithEvents,
  FIRST_INSTANT_OF_2027,
  getCsv,
  getRecords,
  LAST_INSTANT_OF_2026,
} from './statementSteps.js';

const server = await startTestServer();
const { clock, context, createUser } = server;

describe('GET /statements', () => {
  it('is empty for an account without events', async () => {
    const user = await createUser();

    expect((await user.get('/statements').expect(200)).body.items).toEqual([]);
  });

  it('adds a year at midnight on 1 July in Sydney', async () => {
    clock.freezeAt(LAST_INSTANT_OF_2026);
    const user = await createUserWithEvents(server, [{}]);
    clock.freezeAt(FIRST_INSTANT_OF_2027);

    const { body } = await user.get('/statements').expect(200);

    expect(body.items).toEqual([
      { financialYear: 2027, startDate: '2026-07-01', endDate: '2027-06-30', isCurrent: true },
      { financialYear: 2026, startDate: '2025-07-01', endDate: '2026-06-30', isCurrent: false },
    ]);
  });
});

describe('a statement file', () => {
  it('is a CSV attachment', async () => {
    const user = await createUser();

    const { headers } = await user.get('/statements/2026').expect(200);

    expect(headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': 'attachment; filename=boab-statement-2025-2026.csv',
    });
  });

  it('has a byte order mark and a header, even without events', async () => {
    expect(await getCsv(await createUser())).toMatch(/^\uFEFFDate,.+\r\n$/);
  });

  it("is in the user's language", async () => {
    const user = await createUserWithEvents(server, [{}], { language: 'fr' });

    expect(await getRecords(user)).toMatchObject([
      { Type: 'Recharge par carte', Statut: 'Effectué' },
    ]);
  });

  it.each([
    ['N’Guessan Kouamé-Traoré', 'N’Guessan Kouamé-Traoré'],
    ['<b>x</b>', '<b>x</b>'],
    ['=1+1', "'=1+1"],
    ['-1+1', "'-1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Okello, "Amina"', '"Okello, ""Amina"""'],
    ['Amina\n=1+1', '"Amina\n=1+1"'],
    ['Amina;=1+1', '"Amina;=1+1"'],
  ])('keeps the name %j as text', async (counterpartyName, expectedField) => {
    const user = await createUserWithEvents(server, [{ type: 'transfer', counterpartyName }]);

    expect(await getCsv(user)).toContain(`,${expectedField},`);
  });

  it('reads a batch only when the previous one has been consumed', async () => {
    const user = await createUserWithEvents(server, Array(3 * STATEMENT_BATCH_SIZE).fill({}));
    const query = vi.fn((statement) => context.db.query(statement));
    const { batches } = createStatementCsv(
      { db: { query } },
      { userId: user.id, language: 'en', financialYear: 2026 },
    );

    const { value: firstBatch } = await batches.next();

    expect(firstBatch).toHaveLength(STATEMENT_BATCH_SIZE);
    expect(query.mock.calls.filter(([{ text }]) => text.includes('FROM activities'))).toHaveLength(
      1,
    );
  });

  it.each(['1999', '2026.5', '2025-26'])('is refused for the year %s', async (financialYear) => {
    const user = await createUser();

    const { body } = await user.get(`/statements/${financialYear}`).expect(400);

    expect(body.params.field).toBe('financialYear');
  });
});
