import { beforeEach, describe, expect, it } from 'vitest';
import { fireReachedAlerts } from '../../src/modules/automation/alerts/jobs.js';
import { createAlert, RATE_ALERT } from '../support/alerts.js';
import { listNotificationTypes } from '../support/notifications.js';
import { resetPrices, setPrices } from '../support/prices.js';
import { repeatRequest } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, gateways, createUser, runJobs } = await startTestServer();

beforeEach(async () => {
  gateways.rate.setCurrencyRate('KES', '85');
  gateways.rate.setAssetPrice('BTC', '100000');
  await resetPrices(context);
  await runJobs();
});

async function createUserWithAlert(fields) {
  const user = await createUser();
  await createAlert(user, fields);
  return user;
}

async function reportKesRate(midRate) {
  gateways.rate.setCurrencyRate('KES', midRate);
  await runJobs();
}

const listAlerts = async (user) => (await user.get('/alerts').expect(200)).body.items;

describe('a rate alert', () => {
  it('waits for the rate that the customer gets, then fires once', async () => {
    const user = await createUserWithAlert(RATE_ALERT);

    await reportKesRate('87');
    expect(await listAlerts(user)).toMatchObject([{ direction: 'above', target: '86' }]);

    await reportKesRate('88');
    await reportKesRate('85');
    await reportKesRate('89');
    expect(await listNotificationTypes(user)).toEqual(['rate_alert_fired']);
    expect(await listAlerts(user)).toEqual([]);
  });

  it('stays open on an unconfirmed rate', async () => {
    const user = await createUserWithAlert(RATE_ALERT);

    await reportKesRate('850');

    expect(await listAlerts(user)).toHaveLength(1);
  });
});

describe('a price alert', () => {
  it.each([
    ['105000', '104999.99'],
    ['95000', '95000.01'],
  ])('at %s fires at that price and not at %s', async (target, nearPrice) => {
    const user = await createUserWithAlert({ asset: 'BTC', target });

    await setPrices(context, { BTC: nearPrice });
    await fireReachedAlerts(context);
    expect(await listAlerts(user)).toHaveLength(1);

    await setPrices(context, { BTC: target });
    await fireReachedAlerts(context);
    expect(await listNotificationTypes(user)).toEqual(['price_alert_fired']);
  });

  it('fires once on several workers', async () => {
    const user = await createUserWithAlert({ asset: 'BTC', target: '101000' });
    await setPrices(context, { BTC: '102000' });

    await Promise.all([1, 2, 3].map(() => fireReachedAlerts(context)));

    expect(await listNotificationTypes(user)).toEqual(['price_alert_fired']);
  });

  it('stays open on a stale price', async () => {
    const user = await createUserWithAlert({ asset: 'BTC', target: '101000' });
    await setPrices(context, { BTC: '102000' });
    clock.advanceBy({ minutes: 10 });

    await fireReachedAlerts(context);

    expect(await listAlerts(user)).toHaveLength(1);
  });

  it('stays open while a sharp move is unconfirmed', async () => {
    const user = await createUserWithAlert({ asset: 'BTC', target: '101000' });
    gateways.rate.setAssetPrice('BTC', '150000');

    await runJobs();

    expect(await listAlerts(user)).toHaveLength(1);
  });
});

describe('creating an alert', () => {
  it('returns the existing one for a repeated request', async () => {
    const user = await createUser();

    expect(await createAlert(user)).toEqual(await createAlert(user));
  });

  it('refuses the current level', async () => {
    const user = await createUser();

    const { body } = await user.post('/alerts', { countryCode: 'KE', target: '83.725' });

    expect(body.code).toBe('alert_target_reached');
  });

  it('refuses a 51st', async () => {
    const user = await createUser();
    await repeatRequest(50, (index) => createAlert(user, { asset: 'BTC', target: `${index + 1}` }));

    expect((await user.post('/alerts', RATE_ALERT)).body.code).toBe('too_many_alerts');
  });
});
