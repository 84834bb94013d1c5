import { describe, expect, it } from 'vitest';
import { awaitPipeline } from '../../src/db/pipeline.js';
import { queryRow, sql } from '../../src/db/sql.js';
import { withTransaction } from '../../src/db/transaction.js';
import { selectUser, updatePreferences } from '../../src/modules/identity/users/repository.js';
import { startTestServer } from '../support/testServer.js';

const { context, createUser } = await startTestServer();

function runPipeline(startOperations) {
  return withTransaction(context, (transaction) => awaitPipeline(startOperations(transaction)));
}

describe('awaitPipeline', () => {
  it('runs the statements in order', async () => {
    const { id: userId } = await createUser();

    const users = await runPipeline((transaction) => [
      selectUser(transaction, userId),
      updatePreferences(transaction, { userId, language: 'fr' }),
      selectUser(transaction, userId),
    ]);

    expect(users.map((user) => user.language)).toEqual(['en', 'fr', 'fr']);
  });

  it('throws the error that aborted the transaction', async () => {
    const pipeline = runPipeline((transaction) => [
      queryRow(transaction, sql`SELECT 1 / 0`),
      queryRow(transaction, sql`SELECT 1`),
    ]);

    await expect(pipeline).rejects.toThrow('division by zero');
  });

  it('leaves a statement usable that was first sent behind a failing one', async () => {
    const statement = sql`SELECT 2 AS value`;
    const failedPipeline = runPipeline((transaction) => [
      queryRow(transaction, sql`SELECT 1 / 0`),
      queryRow(transaction, statement),
    ]);
    await expect(failedPipeline).rejects.toThrow();

    expect(await queryRow(context, statement)).toEqual({ value: 2 });
  });

  it('rolls back a write that follows the failure of another operation', async () => {
    const { id: userId } = await createUser();

    const pipeline = runPipeline((transaction) => [
      Promise.reject(new Error('Refused')),
      selectUser(transaction, userId).then(() =>
        updatePreferences(transaction, { userId, language: 'fr' }),
      ),
    ]);

    await expect(pipeline).rejects.toThrow('Refused');
    expect((await selectUser(context, userId)).language).toBe('en');
  });
});
