import { screen } from '@testing-library/react-native';
import { buildActivity, buildApiError, buildHome } from '../support/fixtures';
import { advanceTime, createTestApp, pressButton, pressControl } from '../support/testApp';

async function openHome(homeOverrides, userOverrides) {
  const app = createTestApp({ user: userOverrides });
  app.api.onGet('/home').reply(200, buildHome({ user: app.user, ...homeOverrides }));
  await app.open('Home');
  return app;
}

describe('Home', () => {
  it('shows the AUD balance and the total asset value', async () => {
    await openHome({ audAvailable: '2480.50', totalValueAud: '9312.18' });

    expect(screen.getByText('$2,480.50')).toBeOnTheScreen();
    expect(screen.getByText('$9,312.18')).toBeOnTheScreen();
  });

  it('loads in one round trip', async () => {
    const app = createTestApp();
    app.api.resetHandlers();
    app.api.onGet('/home').reply(200, buildHome({ audAvailable: '12.00' }));
    app.api.onAny().reply(() => new Promise(() => {}));

    await app.open('Home');

    expect(screen.getByText('$12.00')).toBeOnTheScreen();
  });

  it('hides the balances on request', async () => {
    await openHome({ audAvailable: '2480.50', totalValueAud: '9312.18' });

    await pressButton('Hide balance');

    expect(screen.getByRole('button', { name: 'Show balance' })).toBeOnTheScreen();
    expect(screen.queryByText(/2,480|9,312/)).not.toBeOnTheScreen();
  });

  it('shows "No activity yet" for a new account', async () => {
    await openHome();

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  });

  it('labels a flagged transfer "Under review"', async () => {
    await openHome({ recentActivity: [buildActivity({ status: 'flagged' })] });

    expect(screen.getByText('Under review · 09:41')).toBeOnTheScreen();
  });

  it('offers the operator console to an operator', async () => {
    await openHome({}, { role: 'operator' });

    expect(screen.getByText('Operator console')).toBeOnTheScreen();
  });

  it('hides the operator console from a customer', async () => {
    await openHome();

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
    expect(screen.queryByText('Operator console')).not.toBeOnTheScreen();
  });

  it('offers Retry after a timeout', async () => {
    const app = createTestApp();
    app.api.onGet('/home').timeout();

    await app.open('Home');

    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('still leads to Support when loading fails', async () => {
    const app = createTestApp();
    app.api.onGet('/home').timeout();
    await app.open('Home');

    await pressButton('Support');

    expect(screen.getByRole('button', { name: 'Call' })).toBeEnabled();
  });

  it('loads the data on Retry', async () => {
    const app = createTestApp();
    app.api.onGet('/home').reply(500, buildApiError('internal_error'));
    await app.open('Home');
    app.api.onGet('/home').reply(200, buildHome({ audAvailable: '12.00' }));

    await pressButton('Retry');

    expect(screen.getByText('$12.00')).toBeOnTheScreen();
  });

  it('says that the balance may be out of date while the server responds with 503', async () => {
    const app = await openHome({ audAvailable: '12.00' });
    app.api.onGet('/home').reply(503, buildApiError('internal_error'));

    await advanceTime(11_000);

    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
    expect(screen.getByText('$12.00')).toBeOnTheScreen();
  });

  it('shows the offline banner over the last data', async () => {
    const app = await openHome({ audAvailable: '12.00' });

    await app.setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('$12.00')).toBeOnTheScreen();
  });
});

describe('Home polling', () => {
  it('polls while focused', async () => {
    const app = await openHome();

    await advanceTime(11_000);

    expect(app.listRequests('get', '/home')).toHaveLength(2);
  });

  it('stops on another tab', async () => {
    const app = await openHome();
    await pressControl('tab', 'Activity');

    await advanceTime(30_000);

    expect(app.listRequests('get', '/home')).toHaveLength(1);
  });

  it('stops in the background', async () => {
    const app = await openHome();
    await app.setAppState('background');

    await advanceTime(30_000);

    expect(app.listRequests('get', '/home')).toHaveLength(1);
  });
});
