import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const legal = {
  privacyPolicyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
  termsVersion: '2027-01',
  austracRegistrationNumber: 'IND100000000-001',
  custodianName: 'Example Custody',
  insuranceStatement: 'Assets are insured against theft.',
};
const app = {
  minimumVersion: '1.4.0',
  appStoreUrl: 'https://apps.example.com/boab',
  playStoreUrl: 'https://play.example.com/boab',
};
const { anonymousClient } = await startTestServer({ config: { app, legal } });

it('publishes the fees, limits and spreads', async () => {
  const { body } = await anonymousClient.get('/config').expect(200);

  expect(body).toMatchObject({
    transfers: { fixedFeeAud: '3', feePct: '1', rateMarginPct: '1.5', rollingLimitAud: '20000' },
    fundings: { minimumAud: '10.00', maximumAud: '10000.00' },
    trades: { minimumAud: '1.00', spreadBps: { BTC: 30, EPT: 50 } },
    otc: { thresholdAud: '50000.00', maximumQuoteTtlSeconds: 300 },
  });
});

it("publishes the deployment's legal statements", async () => {
  const { body } = await anonymousClient.get('/config').expect(200);

  expect(body.legal).toEqual(legal);
});

it('publishes the minimum app version and where to update', async () => {
  const { body } = await anonymousClient.get('/config').expect(200);

  expect(body.app).toEqual(app);
});
