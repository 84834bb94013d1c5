import { importStatements } from './statements.js';

export const bankDepositJobs = [
  { name: 'import_bank_statements', intervalMs: 5000, run: importStatements },
];
