import { screen } from '@testing-library/react-native';
import { buildPage } from '../../support/fixtures';
import { mockMarket } from '../../support/marketFixtures';
import { buildAlert, buildSchedule } from '../../support/scheduleFixtures';
import { createSendApp, typeAmount } from '../../support/sendApp';
import { buildQuote, buildTransfer } from '../../support/sendFixtures';
import { pressButton, pressControl, typeText } from '../../support/testApp';

const PATH = '/schedules/schedule-1';
const BUY = buildSchedule({
  type: 'buy',
  asset: 'BTC',
  recipient: undefined,
  sendAud: null,
  amountAud: '50.00',
});

function createScheduleApp(schedule = buildSchedule(), options = {}) {
  const app = createSendApp(options);
  mockMarket(app.api);
  app.api.onGet('/estimates').reply(200, buildQuote());
  app.api.onGet(PATH).reply(200, schedule);
  app.api.onPatch(PATH).reply(200, schedule);
  app.api.onPost(`${PATH}/resume`).reply(200, schedule);
  app.api.onPost('/schedules').reply(201, schedule);
  return app;
}

async function openSchedule(overrides, options) {
  const app = createScheduleApp(buildSchedule(overrides), options);
  await app.open('ScheduleDetail', { scheduleId: 'schedule-1' });
  return app;
}

const listBodies = (app, method, url) => app.listRequests(method, url).map(({ body }) => body);

describe('creating a schedule', () => {
  it('works from a quote with an empty wallet, after the biometric', async () => {
    const app = createScheduleApp(undefined, { availableAud: '0.00' });
    await app.openQuote({ sendAud: '100' });

    await pressButton(/Send once, now/);
    await pressControl('radio', /Send every month/);
    await pressButton('Schedule transfer');

    expect(app.device.authenticate).toHaveBeenCalledTimes(1);
    expect(listBodies(app, 'post', '/schedules')).toEqual([
      {
        type: 'transfer',
        frequency: 'monthly',
        startDate: '2027-01-11',
        recipientId: 'recipient-1',
        sendAud: '100',
      },
    ]);
    expect(screen.getByText('Transfer scheduled')).toBeOnTheScreen();
  });

  it('keeps the name of its button while offline', async () => {
    const app = createScheduleApp();
    await app.openQuote({ sendAud: '100', scheduleLeadDays: 1 });

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Schedule transfer' })).toBeDisabled();
  });

  it('opens the quote as a schedule from the list of schedules', async () => {
    const app = createScheduleApp();
    await app.open('Schedules');

    await pressButton('Schedule a transfer');
    await pressButton(/^Grace Wanjiru/);
    await typeAmount('You send', '100');
    await pressButton('Schedule transfer');

    expect(listBodies(app, 'post', '/schedules')).toMatchObject([
      { frequency: 'fortnightly', startDate: '2027-01-11' },
    ]);
  });

  it('starts a fortnight after the transfer that offered it', async () => {
    const app = createScheduleApp();
    await app.open('TransferResult', { transfer: buildTransfer() });

    await pressButton(/Send this every fortnight/);
    await pressButton('Schedule transfer');

    expect(listBodies(app, 'post', '/schedules')).toMatchObject([
      { frequency: 'fortnightly', startDate: '2027-01-24', sendAud: '100' },
    ]);
  });

  it("works from the ticket's Repeat", async () => {
    const app = createScheduleApp(BUY);
    await app.open('TradeTicket', { asset: 'BTC', side: 'buy' });

    await pressControl('radio', 'Repeat');
    await typeText('You spend each time', '50');
    await pressButton('Start recurring buy');

    expect(listBodies(app, 'post', '/schedules')).toEqual([
      { type: 'buy', asset: 'BTC', amountAud: '50', frequency: 'weekly', startDate: '2027-01-11' },
    ]);
  });
});

describe('a schedule', () => {
  it('keeps its day of the month when only the amount is edited', async () => {
    const app = await openSchedule();

    await pressButton('Edit');
    await typeAmount('Grace gets', '45000');
    await pressButton('Save');

    expect(listBodies(app, 'patch', PATH)).toEqual([{ receiveAmount: '45000' }]);
  });

  it('resumes only after the biometric', async () => {
    const app = await openSchedule({ status: 'paused', nextDate: null });
    app.device.authenticate.mockResolvedValueOnce('cancelled');

    await pressButton('Resume');
    await pressButton('Resume');

    expect(app.device.authenticate).toHaveBeenCalledTimes(2);
    expect(app.listRequests('post', `${PATH}/resume`)).toHaveLength(1);
  });

  it('says beside Pause why it is disabled offline', async () => {
    const app = await openSchedule();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeDisabled();
    expect(screen.getAllByText("You're offline")).toHaveLength(2);
  });

  it('says why it was skipped, and that the wallet is still short', async () => {
    const occurrences = [{ date: '2026-12-31', resourceId: null, skipReason: 'balance' }];
    await openSchedule({ occurrences }, { availableAud: '99.99' });

    expect(screen.getByText('Skipped: not enough in your wallet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Your wallet is short/ })).toBeOnTheScreen();
  });
});

it('lists recurring buys and alerts with the orders', async () => {
  const app = createScheduleApp();
  app.api.onGet('/orders').reply(200, buildPage([]));
  app.api.onGet('/schedules').reply(200, buildPage([BUY]));
  app.api.onGet('/alerts').reply(200, buildPage([buildAlert()]));

  await app.open('Orders');

  expect(screen.getByText('Next on 28 February · Monthly')).toBeOnTheScreen();
  expect(screen.getByText('Rises to 86 KES')).toBeOnTheScreen();
});
