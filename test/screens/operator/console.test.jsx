import { screen } from '@testing-library/react-native';
import { operatorRoutes } from '../../../src/screens/Operator/routes';
import { buildApiError, buildPage } from '../../support/fixtures';
import {
  buildFlaggedTransfer,
  createOperatorApp,
  CUSTOMER_SUMMARY,
} from '../../support/operatorFixtures';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  pressButton,
  typeText,
} from '../../support/testApp';

const SEARCH_LABEL = 'Search customers and transfers';
const MATCH = { ...CUSTOMER_SUMMARY, kycStatus: 'approved', isFrozen: false, closedAt: null };
const ROUTE_PARAMS = { submissionId: 'id-1', transferId: 'id-1', customerId: 'id-1' };

async function openSearch(result) {
  const app = createOperatorApp();
  app.api.onGet('/operator/customers').reply(200, result);
  await app.open('OperatorConsole');
  await typeText(SEARCH_LABEL, 'a');
  return app;
}

describe('Operator console', () => {
  it('shows the count and waiting time of each queue', async () => {
    await createOperatorApp().open('OperatorConsole');

    expect(screen.getByLabelText('Identity checks, 3, Oldest 2 hours')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stuck transfers' })).toBeOnTheScreen();
  });

  it('starts with the queue that has the oldest case to decide', async () => {
    const app = createOperatorApp();
    const queues = [
      { name: 'kyc', count: 1, oldestAgeSeconds: 30 },
      { name: 'frozen_assets', count: 1, oldestAgeSeconds: 86_400 },
      { name: 'complaints', count: 2, oldestAgeSeconds: 600 },
    ];
    app.api.onGet('/operator/queues').reply(200, buildPage(queues));

    await app.open('OperatorConsole');

    const [first, second, third] = screen.getAllByRole('button', { name: /Oldest/ });
    expect(first).toHaveAccessibleName('Complaints, 2, Oldest 10 minutes');
    expect(second).toHaveAccessibleName('Identity checks, 1, Oldest < 1 minute');
    expect(third).toHaveAccessibleName('Frozen assets, 1, Oldest 1 day');
  });

  it('says when every queue is empty', async () => {
    const app = createOperatorApp();
    const queue = { name: 'kyc', count: 0, oldestAgeSeconds: null };
    app.api.onGet('/operator/queues').reply(200, buildPage([queue]));

    await app.open('OperatorConsole');

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('opens a customer from the search results', async () => {
    await openSearch(buildPage([MATCH]));

    await pressButton(/Amina Okello/);

    expect(screen.getByText('$2,480.50')).toBeOnTheScreen();
  });

  it('opens a transfer found by its reference', async () => {
    await openSearch(buildPage([MATCH], { transfers: [buildFlaggedTransfer()] }));

    await pressButton(/Grace Wanjiru/);

    expect(screen.getByText('Flagged for review')).toBeOnTheScreen();
  });

  it('marks a frozen account in the search results', async () => {
    await openSearch(buildPage([{ ...MATCH, isFrozen: true }]));

    expect(screen.getByText('Frozen')).toBeOnTheScreen();
  });

  it('adds the next page of results, each with what it matched', async () => {
    const app = await openSearch(buildPage([MATCH], { nextCursor: '7' }));
    const sender = { ...MATCH, id: 'user-9', legalName: 'Kofi Mensah', matchedText: 'Ama Boateng' };
    app.api.onGet('/operator/customers').reply(200, buildPage([sender]));

    await pressButton('Show more');

    expect(screen.getByText('Amina Okello')).toBeOnTheScreen();
    expect(screen.getByText(/Matches Ama Boateng/)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openSearch(buildPage([]));

    expect(screen.getByText('No match')).toBeOnTheScreen();
  });

  it('debounces the search while the operator types', async () => {
    const app = await openSearch(buildPage([MATCH]));

    for (const text of ['am', 'ami', 'amina ']) await typeText(SEARCH_LABEL, text);
    await advanceTime(300);
    await flushUpdates();

    const requests = app.listRequests('get', '/operator/customers');
    expect(requests.map((request) => request.params.query)).toEqual(['a', 'amina']);
  });

  it('shows the queues again when the search is cleared', async () => {
    await openSearch(buildPage([MATCH]));

    await pressButton('Clear search');

    expect(screen.getByText('Queues')).toBeOnTheScreen();
  });

  it.each([
    ['OperatorKycQueue', '/operator/kyc'],
    ['OperatorFlaggedTransfers', '/operator/transfers'],
    ['OperatorOtcQueue', '/operator/otc'],
  ])('polls %s for new cases', async (routeName, url) => {
    const app = createOperatorApp();
    app.api.onGet(url).reply(200, buildPage([]));
    await app.open(routeName);

    await advanceTime(10_500);

    expect(app.listRequests('get', url)).toHaveLength(2);
  });

  it.each(operatorRoutes.filter((route) => route.path))(
    'offers Retry when $name fails to load',
    async ({ name }) => {
      const app = createTestApp({ user: { role: 'operator' } });
      app.api.onGet(/^\/operator/).reply(500, buildApiError('internal_error'));

      await app.open(name, ROUTE_PARAMS);

      expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    },
  );
});

describe('Operator screens opened by a customer', () => {
  it.each(operatorRoutes)('refuses $name without requesting its data', async ({ name }) => {
    const app = createTestApp();

    await app.open(name, ROUTE_PARAMS);

    expect(screen.getByText('Staff only')).toBeOnTheScreen();
    expect(app.api.history.filter((request) => request.url.startsWith('/operator'))).toEqual([]);
  });

  it('leads from the refusal to Home', async () => {
    await createTestApp().open('OperatorConsole');

    await pressButton('Go to Home');

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  });
});
