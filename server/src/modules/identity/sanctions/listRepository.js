import { executeStatement, queryRow, sql } from '../../../db/sql.js';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** Returns `{ contentHash, entryCount, loadedAt }`, or undefined before the first load. */
export function selectListSummary(context) {
  return queryRow(context, sql`SELECT content_hash, entry_count, loaded_at FROM sanctions_list`);
}

export function selectListEntries(context) {
  return queryRow(context, sql`SELECT content_hash, entries FROM sanctions_list`);
}

/** Changed entries restart the screening of all customers. */
export function upsertList(context, { entriesJson, entryCount, contentHash }) {
  return executeStatement(
    context,
    sql`INSERT INTO sanctions_list AS previous
          (entries, entry_count, content_hash, loaded_at, screening_cursor)
        VALUES (${entriesJson}, ${entryCount}, ${contentHash}, ${context.clock.now()}, ${LOWEST_ID})
        ON CONFLICT (is_current) DO UPDATE
        SET entries = excluded.entries, entry_count = excluded.entry_count,
            content_hash = excluded.content_hash, loaded_at = excluded.loaded_at,
            screening_cursor = CASE WHEN previous.content_hash = excluded.content_hash
              THEN previous.screening_cursor ELSE excluded.screening_cursor END`,
  );
}

/** Returns undefined if every customer has been screened, or another worker has the lock. */
export async function lockScreeningCursor(context) {
  const row = await queryRow(
    context,
    sql`SELECT screening_cursor FROM sanctions_list WHERE screening_cursor IS NOT NULL
        FOR UPDATE SKIP LOCKED`,
  );
  return row?.screeningCursor;
}

export function updateScreeningCursor(context, userId) {
  return executeStatement(context, sql`UPDATE sanctions_list SET screening_cursor = ${userId}`);
}
