import { fireEvent, screen } from '@testing-library/react-native';
import { buildActivity, buildApiError, buildPage } from '../../support/fixtures';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  pressButton,
  pressControl,
} from '../../support/testApp';

const PAGE_SIZE = 2;
const POLL_MS = 10_200;
const STALE_NOTICE = /may be out of date/;

const listNames = () => screen.getAllByText(/^Payee \d$/).map((row) => row.props.children);

/** Returns the page at `cursor` of a feed whose rows are numbered from `rowCount` down to 1. */
function buildFeedPage(rowCount, cursor = rowCount + 1) {
  const numbers = Array.from({ length: cursor - 1 }, (_, index) => cursor - 1 - index);
  const items = numbers
    .slice(0, PAGE_SIZE)
    .map((number) => buildActivity({ id: String(number), counterpartyName: `Payee ${number}` }));
  return buildPage(items, { nextCursor: numbers.length > PAGE_SIZE ? items.at(-1).id : null });
}

async function openFilteredFeedAtSecondPage() {
  const app = createTestApp();
  const setRowCount = (rowCount) =>
    app.api.onGet('/activity').reply(({ params }) => [200, buildFeedPage(rowCount, params.cursor)]);
  setRowCount(3);
  await app.open('Activity');
  await pressControl('radio', 'Transfers');
  fireEvent(screen.getByText('Payee 3'), 'endReached');
  await flushUpdates();
  app.api.resetHistory();
  return { ...app, setRowCount };
}

describe('a list with two pages loaded', () => {
  it('keeps both pages for one request per poll', async () => {
    const app = await openFilteredFeedAtSecondPage();

    await advanceTime(3 * POLL_MS);

    expect(app.listRequests('get', '/activity')).toHaveLength(3);
    expect(listNames()).toEqual(['Payee 3', 'Payee 2', 'Payee 1']);
  });

  it('shows a new row without losing or repeating another', async () => {
    const app = await openFilteredFeedAtSecondPage();
    app.setRowCount(4);

    await advanceTime(POLL_MS);

    expect(listNames()).toEqual(['Payee 4', 'Payee 3', 'Payee 2', 'Payee 1']);
  });

  it('keeps its rows under a notice when a poll times out', async () => {
    const app = await openFilteredFeedAtSecondPage();
    app.api.onGet('/activity').timeout();

    await advanceTime(POLL_MS);

    expect(screen.getByText(STALE_NOTICE)).toBeOnTheScreen();
    expect(listNames()).toHaveLength(3);
  });

  it('removes the notice once a retry succeeds', async () => {
    const app = await openFilteredFeedAtSecondPage();
    app.api.onGet('/activity').reply(503, buildApiError('internal_error'));
    await advanceTime(POLL_MS);
    app.setRowCount(4);

    await pressButton(STALE_NOTICE);

    expect(screen.queryByText(STALE_NOTICE)).not.toBeOnTheScreen();
    expect(listNames()).toHaveLength(4);
  });
});
