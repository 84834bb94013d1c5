import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { replaceList } from '../modules/identity/sanctions/listService.js';
import { readWorkbook } from '../modules/identity/sanctions/workbook.js';
import { runCommand } from './runCommand.js';

await runCommand(async (context) => {
  const options = { force: { type: 'boolean' } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (positionals.length !== 1)
    throw new Error('Usage: npm run sanctions:import -- <file> [--force]');

  // npm runs a script in its package's directory, and sets INIT_CWD to the caller's.
  const path = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const entries = await readWorkbook(await readFile(path));
  await replaceList(context, entries, { isForced: values.force });
  console.log(`Loaded ${entries.length} entries. The worker now screens every customer.`);
});
