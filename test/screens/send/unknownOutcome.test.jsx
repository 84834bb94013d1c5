import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { createSendApp, delayResponse } from '../../support/sendApp';
import { buildTransfer } from '../../support/sendFixtures';
import { advanceTime, flushUpdates, mountFirstScreen, pressButton } from '../../support/testApp';
import {
  CANCELLATION_URL,
  confirmWithTimeout,
  getStoredAction,
  listSubmissions,
  LOOKUP_RESPONSES,
  LOOKUP_URL,
  mockLookup,
} from '../../support/unknownOutcome';
const LOOKUP_INTERVAL_MS = 3000;

async function waitForNextLookup() {
  await advanceTime(LOOKUP_INTERVAL_MS);
  await flushUpdates();
}

mountFirstScreen();

describe('A transfer with an unknown outcome', () => {
  it.each([
    ['a timeout', (handler) => handler.timeout()],
    ['a network error', (handler) => handler.networkError()],
    ['a 502 response', (handler) => handler.reply(502, '<h1>Bad Gateway</h1>')],
  ])('shows "Checking your transfer" after %s', async (_cause, mockFailure) => {
    const app = createSendApp();
    await app.openConfirmation();
    mockFailure(app.api.onPost('/transfers'));
    mockLookup(app, 'unavailable');

    await pressButton('Confirm');

    expect(screen.getByText('Checking your transfer')).toBeOnTheScreen();
  });

  it('is never repeated silently', async () => {
    const app = await confirmWithTimeout('unavailable');
    await advanceTime(30_000);
    mockLookup(app, 'notFound');

    await advanceTime(30_000);

    expect(listSubmissions(app)).toHaveLength(1);
  });

  it.each(['unavailable', 'notFound'])(
    'ends on the result when a lookup after %s finds it',
    async (lookupResult) => {
      const app = await confirmWithTimeout(lookupResult);
      mockLookup(app, 'committed');

      await waitForNextLookup();

      expect(screen.getByText('Your money is on its way')).toBeOnTheScreen();
      expect(screen.queryByText('Checking your transfer')).not.toBeOnTheScreen();
    },
  );

  it('sends the same key and body on Retry after a 404', async () => {
    const app = await confirmWithTimeout('notFound');
    const [submission] = listSubmissions(app);

    await pressButton('Retry');

    expect(submission).toEqual({ body: { quoteId: 'quote-1' }, key: expect.any(String) });
    expect(listSubmissions(app)).toEqual([submission, submission]);
  });

  it('shows the original transfer on Retry after the quote has expired', async () => {
    const app = await confirmWithTimeout('notFound');
    await advanceTime(61_000);
    app.mockTransfer();

    await pressButton('Retry');

    expect(screen.getByText('BOAB-7K2M-9QXD')).toBeOnTheScreen();
    expect(app.listRequests('post', '/quotes')).toHaveLength(1);
  });

  it('requotes when Retry finds that the quote expired unused', async () => {
    const app = await confirmWithTimeout('notFound');
    app.api.onPost('/transfers').reply(409, buildApiError('quote_expired'));

    await pressButton('Retry');

    expect(screen.getByText('Quote expired')).toBeOnTheScreen();
  });

  it('returns to Confirm on Cancel', async () => {
    await confirmWithTimeout('notFound');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  });

  it('voids the key on Cancel, then says that no money has moved', async () => {
    const app = await confirmWithTimeout('notFound');
    const [{ key }] = listSubmissions(app);

    await pressButton('Cancel');

    expect(app.listRequests('post', `/idempotency-keys/${key}/cancel`)).toHaveLength(1);
    expect(screen.getByText('Cancelled. No money has moved.')).toBeOnTheScreen();
  });

  it('repeats a cancellation that got no response', async () => {
    const app = await confirmWithTimeout('notFound');
    app.api.onPost(CANCELLATION_URL).timeout();
    await pressButton('Cancel');
    expect(screen.getByText('Cancelling your transfer')).toBeOnTheScreen();
    app.api.onPost(CANCELLATION_URL).reply(204);

    await waitForNextLookup();

    expect(screen.getByText('Cancelled. No money has moved.')).toBeOnTheScreen();
  });

  it('ends on the result when Retry is refused and the first request has committed', async () => {
    const app = await confirmWithTimeout('notFound');
    app.api.onPost('/transfers').reply(429, buildApiError('rate_limited'));
    app.api.onPost(CANCELLATION_URL).reply(...LOOKUP_RESPONSES.committed);

    await pressButton('Retry');

    expect(screen.getByText('Your money is on its way')).toBeOnTheScreen();
  });

  it('discards the key on Cancel', async () => {
    const app = await confirmWithTimeout('notFound');

    await pressButton('Cancel');

    expect(getStoredAction(app)).toBeUndefined();
  });

  it('ends on the result when Cancel finds that it has committed', async () => {
    const app = await confirmWithTimeout('notFound');
    app.api.onPost(CANCELLATION_URL).reply(...LOOKUP_RESPONSES.committed);

    await pressButton('Cancel');

    expect(screen.getByText('Your money is on its way')).toBeOnTheScreen();
  });
});

describe('Money action edge cases', () => {
  it('sends no second request while the first is in flight', async () => {
    const app = createSendApp();
    await app.openConfirmation();
    app.api.onPost('/transfers').reply(delayResponse(10_000, [201, buildTransfer()]));
    await pressButton('Confirm');

    await pressButton('Back');
    await pressButton('Confirm');

    expect(listSubmissions(app)).toHaveLength(1);
  });

  it('opens the existing transfer when its quote has been used', async () => {
    const app = createSendApp();
    await app.openConfirmation();
    const error = buildApiError('quote_used', { transferId: 'transfer-1' });
    app.api.onPost('/transfers').reply(409, error);

    await pressButton('Confirm');

    expect(screen.getByText('BOAB-7K2M-9QXD')).toBeOnTheScreen();
  });

  it('ignores a late 404 from an earlier lookup during a retry', async () => {
    const app = await confirmWithTimeout('unavailable');
    app.api.onGet(LOOKUP_URL).reply(delayResponse(5000, LOOKUP_RESPONSES.notFound));
    app.api.onPost('/transfers').reply(delayResponse(10_000, [201, buildTransfer()]));
    await advanceTime(LOOKUP_INTERVAL_MS + 5000);
    await pressButton('Retry');

    await advanceTime(5000);

    expect(screen.getByText('Checking your transfer')).toBeOnTheScreen();
  });

  it('sends nothing and shows an error when the key cannot be stored', async () => {
    const app = createSendApp();
    await app.openConfirmation();
    jest.spyOn(app.device.secureStorage, 'setItem').mockRejectedValue(new Error('Keystore error'));

    await pressButton('Confirm');

    expect(listSubmissions(app)).toEqual([]);
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });
});
