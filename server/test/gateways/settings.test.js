import { describe, expect, it } from 'vitest';
import { readSettings, startAdapters } from './setup.js';

describe('gateway settings', () => {
  it.each(['GSMA_URL', 'HYPERSWITCH_URL', 'FRANKFURTER_URL', 'EXCHANGE_ID', 'SMTP_URL'])(
    'has no default for %s',
    (name) => {
      expect(() => readSettings({})).toThrow(name);
    },
  );

  it.each([
    ['GSMA_URL', 'not a URL'],
    ['HYPERSWITCH_API_KEY', ''],
    ['EXCHANGE_ID', 'unknown'],
    ['SMTP_URL', 'mail.example.com'],
    ['GATEWAY_TIMEOUT_MS', '0'],
    ['BANK_BSB', '0629'],
  ])('refuses %s=%s', async (name, value) => {
    await expect(startAdapters({ environment: { [name]: value } })).rejects.toThrow(name);
  });
});
