import { subHours } from 'date-fns/subHours';
import { expect, it } from 'vitest';
import { PRUNING_BATCH_SIZE } from '../../src/db/pruning.js';
import { executeStatement, queryRow, sql } from '../../src/db/sql.js';
import { pruneHistory } from '../../src/modules/trading/prices/history.js';
import { startIsolatedServer } from '../support/testServer.js';

const PRICES_PER_DAY = 96;

it('keeps one price a day of a backlog of several batches, and all of the last 30 days', async () => {
  const { context, clock } = await startIsolatedServer();
  clock.freezeAt('2026-03-01T00:00:00Z');
  const oldDayCount = Math.ceil(PRUNING_BATCH_SIZE / PRICES_PER_DAY) + 10;
  const since = subHours(clock.now(), (oldDayCount + 30) * 24);
  await executeStatement(
    context,
    sql`INSERT INTO price_history (asset, interval_start, aud)
        SELECT 'OLD', ${since}::timestamptz + step * interval '15 minutes', 1
        FROM generate_series(0, ${(oldDayCount + 30) * PRICES_PER_DAY - 1}) AS step`,
  );

  await pruneHistory(context);

  const { count } = await queryRow(
    context,
    sql`SELECT count(*) FROM price_history WHERE asset = 'OLD'`,
  );
  expect(count).toBe(oldDayCount + 30 * PRICES_PER_DAY);
});
