import { cleanEnv } from 'envalid';
import { onTestFinished } from 'vitest';
import { createGateways, GATEWAY_SETTINGS } from '../../src/gateways/index.js';
import { startProviderMocks } from './mocks/index.js';

export const clock = { now: () => new Date('2026-03-02T04:30:00Z') };

/** For tests in which the mock never responds. */
export const SHORT_TIMEOUT = { environment: { GATEWAY_TIMEOUT_MS: '50' } };

export function readSettings(environment) {
  return cleanEnv(environment, GATEWAY_SETTINGS, {
    reporter({ errors }) {
      const messages = Object.entries(errors).map(([name, error]) => `${name}: ${error.message}`);
      if (messages.length > 0) throw new Error(messages.join('\n'));
    },
  });
}

/** Builds the production gateways against mocks that stop when the current test ends. */
export async function startAdapters({ environment, ...mockOptions } = {}) {
  const mocks = await startProviderMocks({ clock, ...mockOptions });
  onTestFinished(mocks.close);

  const settings = readSettings({
    ...mocks.environment,
    GATEWAY_TIMEOUT_MS: '50000',
    ...environment,
  });
  return { gateways: createGateways(settings), mocks };
}
