import { findLedgerDifferences } from '../modules/operations/ledgerChecks/service.js';
import { runCommand } from './runCommand.js';

await runCommand(async (context) => {
  const differences = await findLedgerDifferences(context);
  for (const difference of differences) console.log(JSON.stringify(difference));

  if (differences.length > 0) throw new Error(`Ledger differences found: ${differences.length}`);
  console.log('The ledger has no differences.');
});
