import { expect, it } from 'vitest';
import { runFaultScenario } from './scenario.js';

it('keeps every acknowledged action through each kind of fault', { timeout: 600_000 }, async () => {
  const report = await runFaultScenario({
    faultCount: 4,
    actionCount: 200,
    // Shortens the lease that a killed worker holds on a payout.
    settings: { JOB_LEASE_MS: '3000' },
  });

  expect(report.violations).toEqual([]);
  expect(report.actionCount).toBeGreaterThanOrEqual(200);
});
