import { fireEvent, screen } from '@testing-library/react-native';
import { buildActivity, buildApiError, buildPage } from '../../support/fixtures';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  pressButton,
  pressControl,
  typeText,
} from '../../support/testApp';

const BITCOIN = { status: 'completed', amount: '0.00000009', currency: 'BTC', counterAmount: null };

async function openActivity(activities, pageFields) {
  const app = createTestApp();
  app.api.onGet('/activity').reply(200, buildPage(activities, pageFields));
  await app.open('Activity');
  return app;
}

async function scrollToEnd() {
  fireEvent(screen.getByText('Grace Wanjiru'), 'endReached');
  await flushUpdates();
}

describe('Activity', () => {
  it('searches on the server, and offers the whole list when nothing matches', async () => {
    const app = createTestApp();
    app.api
      .onGet('/activity')
      .reply(({ params }) => [200, buildPage(params.query === 'kofi' ? [] : [buildActivity()])]);
    await app.open('Activity');

    await typeText('Search activity', ' kofi ');
    await advanceTime(300);
    await flushUpdates();
    await pressButton('Show all activity');
    await advanceTime(300);

    expect(screen.getByText('Grace Wanjiru')).toBeOnTheScreen();
  });

  it('groups events by date', async () => {
    await openActivity([
      buildActivity({ id: '1', createdAt: '2027-01-10T09:00:00+11:00' }),
      buildActivity({ id: '2', createdAt: '2027-01-10T00:00:00+11:00' }),
      buildActivity({ id: '3', createdAt: '2027-01-09T23:59:00+11:00' }),
      buildActivity({ id: '4', createdAt: '2026-12-24T10:00:00+11:00' }),
    ]);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

    expect(headings).toEqual(['Activity', 'Today', 'Yesterday', '24 Dec 2026']);
  });

  it("moves today's rows to Yesterday at midnight", async () => {
    jest.setSystemTime(new Date('2027-01-10T23:59:58+11:00'));
    await openActivity([buildActivity({ createdAt: '2027-01-10T09:00:00+11:00' })]);

    await advanceTime(3000);

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it.each([
    ['Transfers', 'transfer', 'No transfers yet'],
    ['Top-ups', 'funding', 'No top-ups yet'],
    ['Trades', 'trade', 'No trades yet'],
    ['Vault', 'vault', 'No vault moves yet'],
    ['Interest', 'interest', 'No interest yet'],
  ])('filters by %s', async (label, type, emptyTitle) => {
    const app = await openActivity([buildActivity()]);
    app.api.onGet('/activity').reply(200, buildPage([]));

    await pressControl('radio', label);

    expect(app.listRequests('get', '/activity').at(-1).params).toEqual({ type });
    expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
  });

  it('shows a payout that happens while it is open', async () => {
    const app = await openActivity([buildActivity({ status: 'processing' })]);
    app.api.onGet('/activity').reply(200, buildPage([buildActivity()]));

    await advanceTime(10_500);

    expect(screen.getByText('Paid out · 09:41')).toBeOnTheScreen();
  });

  it('offers Fund Wallet to a new account', async () => {
    await openActivity([]);

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fund Wallet' })).toBeEnabled();
  });

  it('loads on Retry after an error', async () => {
    const app = createTestApp();
    app.api.onGet('/activity').reply(500, buildApiError('internal_error'));
    await app.open('Activity');
    app.api.onGet('/activity').reply(200, buildPage([buildActivity()]));

    await pressButton('Retry');

    expect(screen.getByText('Grace Wanjiru')).toBeOnTheScreen();
  });

  it('shows the offline banner over the last rows', async () => {
    const app = await openActivity([buildActivity()]);

    await app.setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('Grace Wanjiru')).toBeOnTheScreen();
  });
});

describe('an Activity row', () => {
  it.each([
    [/Grace Wanjiru/, '/transfers/id-1', {}],
    [/Card top-up/, '/fundings/id-1', { type: 'funding', direction: 'in', status: 'succeeded' }],
    [/Sold Bitcoin/, '/trades/id-1', { type: 'trade', ...BITCOIN }],
    [/Vault withdrawal/, '/vault/moves/id-1', { type: 'vault', ...BITCOIN }],
    [
      /Interest/,
      '/vault/interest-payments/id-1',
      { type: 'interest', direction: 'in', ...BITCOIN },
    ],
  ])('named %s opens the detail at %s', async (name, url, fields) => {
    const app = await openActivity([buildActivity({ resourceId: 'id-1', ...fields })]);

    await pressButton(name);

    expect(app.listRequests('get', url)).not.toHaveLength(0);
  });

  it('is neutral for an unknown type and status', async () => {
    await openActivity([buildActivity({ type: 'cashback', direction: 'in', status: 'vesting' })]);

    expect(screen.getByText('Other activity')).toBeOnTheScreen();
    expect(screen.getByText('Update Boab for details · 09:41')).toBeOnTheScreen();
  });

  it('opens the detail of a forfeiture', async () => {
    await openActivity([buildActivity({ type: 'forfeiture', ...BITCOIN })]);

    await pressButton(/Small balance given up/);

    expect(screen.getByText('0.00000009 BTC')).toBeOnTheScreen();
    expect(screen.getByText('Given up with your consent')).toBeOnTheScreen();
  });
});

describe('Activity paging', () => {
  const secondPage = buildPage([buildActivity({ id: '2', counterpartyName: 'Moussa Diop' })]);

  it('appends the page at the cursor', async () => {
    const app = await openActivity([buildActivity()], { nextCursor: '41' });
    app.api.onGet('/activity').reply(200, secondPage);

    await scrollToEnd();

    expect(app.listRequests('get', '/activity').at(-1).params).toEqual({ cursor: '41' });
    expect(screen.getAllByText(/Grace Wanjiru|Moussa Diop/)).toHaveLength(2);
  });

  it('retries a page that failed', async () => {
    const app = await openActivity([buildActivity()], { nextCursor: '41' });
    app.api.onGet('/activity').timeout();
    await scrollToEnd();
    app.api.onGet('/activity').reply(200, secondPage);

    await pressButton(/couldn't load more/);

    expect(screen.getAllByText(/Grace Wanjiru|Moussa Diop/)).toHaveLength(2);
  });
});

describe('Activity with 10,000 rows', () => {
  const ROW_COUNT = 10_000;
  const ROW_HEIGHT = 64;
  // FlatList mounts 21 viewports and its first 10 rows, so a short viewport keeps the test quick.
  const VIEWPORT = { width: 320, height: 2 * ROW_HEIGHT };
  const CONTENT_SIZE = { ...VIEWPORT, height: ROW_COUNT * ROW_HEIGHT };
  const RENDER_BATCH_INTERVAL_MS = 50;

  const listRows = () => screen.getAllByText(/^Recipient \d+$/);
  const getRowIndex = (row) => Number(row.props.children.split(' ')[1]);

  /** Sends the layout and scroll events that a phone would, up to the last mounted row. */
  async function scrollToLastRow() {
    const rows = listRows();
    for (const row of rows) {
      const layout = { x: 0, y: getRowIndex(row) * ROW_HEIGHT, ...VIEWPORT, height: ROW_HEIGHT };
      fireEvent(row, 'layout', { nativeEvent: { layout } });
    }
    fireEvent(rows[0], 'contentSizeChange', CONTENT_SIZE.width, CONTENT_SIZE.height);
    fireEvent.scroll(rows[0], {
      nativeEvent: {
        contentOffset: { x: 0, y: getRowIndex(rows.at(-1)) * ROW_HEIGHT },
        contentSize: CONTENT_SIZE,
        layoutMeasurement: VIEWPORT,
      },
    });
    await advanceTime(RENDER_BATCH_INTERVAL_MS);
  }

  it('mounts a bounded number of rows while scrolling', async () => {
    await openActivity(
      Array.from({ length: ROW_COUNT }, (_, index) =>
        buildActivity({ id: String(index), counterpartyName: `Recipient ${index}` }),
      ),
    );

    for (let step = 0; step < 10; step += 1) await scrollToLastRow();

    expect(getRowIndex(listRows().at(-1))).toBeGreaterThan(90);
    expect(listRows().length).toBeLessThan(60);
  });
});
