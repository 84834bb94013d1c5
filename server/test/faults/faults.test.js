import { expect, it } from 'vitest';
import { runFaultScenario } from './scenario.js';

it(
  'keeps every acknowledged action through kills and lost connections',
  { timeout: 600_000 },
  async () => {
    const report = await runFaultScenario({
      faultCount: 6,
      actionCount: 200,
      // Shortens the lease that a killed worker holds on a payout.
      settings: { GATEWAY_TIMEOUT_MS: '3000' },
    });

    expect(report).toMatchObject({ violations: [], crashCount: 0 });
  },
);
