import { screen } from '@testing-library/react-native';
import { createSendApp } from '../../support/sendApp';
import { buildTransfer } from '../../support/sendFixtures';
import { flushUpdates, mountFirstScreen, pressButton } from '../../support/testApp';
import {
  confirmWithTimeout,
  getStoredAction,
  listSubmissions,
  mockLookup,
} from '../../support/unknownOutcome';

async function restartApp(app) {
  screen.unmount();
  await app.open();
  await flushUpdates();
}

mountFirstScreen();

describe('A transfer interrupted by a restart', () => {
  it('has its key stored before the request is sent', async () => {
    const app = createSendApp();
    await app.openConfirmation();
    let storedAction;
    app.api.onPost('/transfers').reply(() => {
      storedAction = JSON.parse(getStoredAction(app));
      return [201, buildTransfer()];
    });

    await pressButton('Confirm');

    expect(storedAction.idempotencyKey).toBe(listSubmissions(app)[0].key);
  });

  it('shows "Checking your transfer" again', async () => {
    const app = await confirmWithTimeout('unavailable');

    await restartApp(app);

    expect(screen.getByText('Checking your transfer')).toBeOnTheScreen();
  });

  it('is confirmed when the lookup finds it', async () => {
    const app = await confirmWithTimeout('unavailable');
    mockLookup(app, 'committed');

    await restartApp(app);

    expect(screen.getByText(/We received your transfer/)).toBeOnTheScreen();
  });

  it('is confirmed after Android has recreated the activity', async () => {
    const app = await confirmWithTimeout('unavailable');
    screen.unmount();
    mockLookup(app, 'committed');

    await app.remount();

    expect(screen.getByText(/We received your transfer/)).toBeOnTheScreen();
  });

  it('has its key discarded when the lookup finds it', async () => {
    const app = await confirmWithTimeout('unavailable');
    mockLookup(app, 'committed');

    await restartApp(app);

    expect(getStoredAction(app)).toBeUndefined();
  });

  it('sends the stored key and body on Retry', async () => {
    const app = await confirmWithTimeout('notFound');
    const [submission] = listSubmissions(app);
    await restartApp(app);

    await pressButton('Retry');

    expect(listSubmissions(app)).toEqual([submission, submission]);
  });
});
