import { describe, expect, it } from 'vitest';
import { executeStatement, queryRow, sql } from '../../src/db/sql.js';
import { withTransaction } from '../../src/db/transaction.js';
import { Big } from '../../src/utils/amounts.js';
import { freezeAccount } from '../support/accounts.js';
import { startTestServer } from '../support/testServer.js';

const { context, createUser } = await startTestServer();

describe('sql', () => {
  it('passes text as a parameter', async () => {
    const text = "'; DROP TABLE users; --";

    expect(await queryRow(context, sql`SELECT ${text} AS typed_text`)).toEqual({ typedText: text });
  });

  it('numbers the parameters of nested fragments in order', async () => {
    const statement = sql`SELECT ${'a'} || ${sql`${'b'} || ${'c'}`} || ${'d'} AS text`;

    expect(await queryRow(context, statement)).toEqual({ text: 'abcd' });
  });

  it('keeps every digit of an amount', async () => {
    const amount = new Big('12345678901234567890.000000000000000001');

    expect(await queryRow(context, sql`SELECT ${amount}::numeric AS amount`)).toEqual({ amount });
  });

  it('reads a date without a time zone', async () => {
    expect(await queryRow(context, sql`SELECT date '1990-01-01'`)).toEqual({ date: '1990-01-01' });
  });
});

describe('withTransaction', () => {
  it('rolls back when the action throws', async () => {
    const user = await createUser();

    const result = withTransaction(context, async (transaction) => {
      await freezeAccount(transaction, user);
      throw new Error('Rule failed');
    });

    await expect(result).rejects.toThrow('Rule failed');
    expect((await user.get('/me')).body.isFrozen).toBe(false);
  });

  it('leaves the pool usable after its connection is lost', async () => {
    const result = withTransaction(context, (transaction) =>
      executeStatement(transaction, sql`SELECT pg_terminate_backend(pg_backend_pid())`),
    );

    await expect(result).rejects.toThrow();
    expect(await queryRow(context, sql`SELECT 1 AS one`)).toEqual({ one: 1 });
  });
});
