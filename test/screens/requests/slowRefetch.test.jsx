import { screen } from '@testing-library/react-native';
import { KENYAN_RECIPIENT } from '../../support/recipientFixtures';
import { buildSchedule } from '../../support/scheduleFixtures';
import { createSendApp, openTransfer } from '../../support/sendApp';
import { buildTransfer } from '../../support/sendFixtures';
import { mountFirstScreen, pressButton, typeText } from '../../support/testApp';

const RECIPIENT_URL = '/recipients/recipient-1';

const suspendRequests = (app, url) => app.api.onGet(url).reply(() => new Promise(() => {}));

async function openRecipientForm() {
  const app = createSendApp();
  app.api.onGet(`${RECIPIENT_URL}/total`).reply(200, { sentAud: '0.00', transferCount: 0 });
  await app.open('Recipients');
  await pressButton('Details of Grace Wanjiru');
  await pressButton('Edit Grace Wanjiru');
  suspendRequests(app, '/recipients');
  suspendRequests(app, RECIPIENT_URL);
  return app;
}

mountFirstScreen();

describe('before the refetch that follows a change', () => {
  it('the list has a saved recipient', async () => {
    const app = await openRecipientForm();
    app.api.onPost('/recipients/name-checks').reply(200, { result: 'unavailable' });
    app.api.onPut(RECIPIENT_URL).reply(200, { ...KENYAN_RECIPIENT, name: 'Grace Njeri' });
    await typeText('Full name', 'Grace Njeri');
    await pressButton('Save recipient');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Details of Grace Njeri' })).toBeOnTheScreen();
  });

  it('the list omits a deleted recipient', async () => {
    const app = await openRecipientForm();
    app.api.onDelete(RECIPIENT_URL).reply(204);
    await pressButton('Delete recipient');

    await pressButton('Delete');

    expect(screen.getAllByRole('button', { name: /^Details of/ })).toHaveLength(1);
  });

  it("Home's balance has a spinner after a transfer", async () => {
    const app = createSendApp();
    await app.openConfirmation();
    suspendRequests(app, '/home');
    await pressButton('Confirm');

    await pressButton('Done');

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('a paused schedule offers Resume', async () => {
    const app = createSendApp();
    const url = '/schedules/schedule-1';
    app.api.onGet(url).reply(200, buildSchedule());
    app.api.onPost(`${url}/pause`).reply(200, buildSchedule({ status: 'paused', nextDate: null }));
    await app.open('ScheduleDetail', { scheduleId: 'schedule-1' });
    suspendRequests(app, url);

    await pressButton('Pause');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('a cancelled transfer shows as cancelled', async () => {
    const app = await openTransfer({ statuses: ['created', 'flagged'], isCancellable: true });
    const transfer = buildTransfer({
      statuses: ['created', 'flagged', 'refunded'],
      isCancelled: true,
    });
    app.api.onPost('/transfers/transfer-1/cancel').reply(200, transfer);
    suspendRequests(app, '/transfers/transfer-1');
    await pressButton('Cancel transfer');

    await pressButton('Yes, cancel it');

    expect(screen.getByText('Cancelled by you')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel transfer' })).not.toBeOnTheScreen();
  });
});
