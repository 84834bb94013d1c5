import { collectDebts } from './service.js';

export const repaymentJobs = [{ name: 'collect_debts', intervalMs: 5000, run: collectDebts }];
