/** Returns, as text, every row of every table that contains `text`, or all rows without it. */
export async function dumpRows({ db }, text = '') {
  const tables = await db.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const selects = tables.rows.map(
    ({ tablename }) => `SELECT '${tablename}' || ${tablename}::text AS line FROM ${tablename}`,
  );
  const { rows } = await db.query(
    `SELECT line FROM (${selects.join(' UNION ALL ')}) AS lines WHERE strpos(line, $1) > 0`,
    [text],
  );
  return rows.map((row) => row.line).sort();
}
