import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { KENYAN_RECIPIENT } from '../../support/recipientFixtures';
import { createSendApp, openTransfer } from '../../support/sendApp';
import {
  buildReceivedTransfer,
  CASH_PICKUP,
  LOCAL_TERMS,
  PAID_OUT,
  REFUNDED,
} from '../../support/sendFixtures';
import { advanceTime, pressButton } from '../../support/testApp';

const listTimelineSteps = () =>
  screen.getAllByRole('listitem').map((step) => step.props['aria-label']);

describe('Transfer timeline', () => {
  it('ends neutrally at a status from a newer server', async () => {
    await openTransfer({ statuses: ['created', 'recalled'] });

    expect(listTimelineSteps().at(-1)).toMatch(/^Update Boab for details/);
  });

  it.each([
    [
      ['created'],
      'Card payment, Your rate is held while you pay, in progress',
      'Sending to M-Pesa, Usually takes a few minutes, not started',
      'Paid out to Grace, We will let you know, not started',
    ],
    [
      ['created', 'processing'],
      'Sending to M-Pesa, Usually takes a few minutes, in progress',
      'Paid out to Grace, We will let you know, not started',
    ],
    [
      PAID_OUT.statuses,
      'Sent to M-Pesa, Today, 09:41, done',
      'Paid out to Grace, Today, 09:41, done',
    ],
    [
      ['created', 'flagged'],
      expect.stringMatching(/^Routine check, .*, in progress$/),
      'Sending to M-Pesa, Usually takes a few minutes, not started',
      'Paid out to Grace, We will let you know, not started',
    ],
    [
      ['created', 'flagged', 'refunded'],
      'Routine check, Today, 09:41, done',
      'Refunded in full, Today, 09:41, done',
    ],
    [
      REFUNDED.statuses,
      'Sent to M-Pesa, Today, 09:41, done',
      'Payout failed, Today, 09:41, failed',
      'Refunded in full, Today, 09:41, done',
    ],
  ])('shows the steps of %j', async (statuses, ...expectedSteps) => {
    await openTransfer({ statuses });

    expect(listTimelineSteps()).toEqual(['Transfer created, Today, 09:41, done', ...expectedSteps]);
  });

  it('shows a cash pickup with a code as sent', async () => {
    await openTransfer(CASH_PICKUP);

    expect(listTimelineSteps()[1]).toMatch(/^Sent for cash pickup, Ready to collect/);
  });

  it('acceptance check 5: shows the full refund when the payout fails', async () => {
    const app = await openTransfer();
    app.mockTransfer(REFUNDED);

    await advanceTime(2500);

    expect(screen.getByText('Refunded')).toBeOnTheScreen();
    expect(screen.getByText(/The full \$100\.00, fee included, is back/)).toBeOnTheScreen();
  });

  it('acceptance check 6: moves from "Under review" to "On its way" on release', async () => {
    const app = await openTransfer({ sendAud: '10000.00', statuses: ['created', 'flagged'] });
    expect(screen.getByText('Under review')).toBeOnTheScreen();
    app.mockTransfer({ sendAud: '10000.00', statuses: ['created', 'flagged', 'processing'] });

    await advanceTime(10_500);

    expect(screen.getByText('On its way')).toBeOnTheScreen();
  });

  it('does not poll a settled transfer', async () => {
    const app = await openTransfer(PAID_OUT);

    await advanceTime(30_000);

    expect(app.listRequests('get', '/transfers/transfer-1')).toHaveLength(1);
  });
});

describe('Transfer detail', () => {
  it('copies the reference', async () => {
    const app = await openTransfer();

    await pressButton(/^Copy Reference/);

    expect(app.device.copyText).toHaveBeenCalledWith('BOAB-7K2M-9QXD');
  });

  it('opens Support with the reference', async () => {
    await openTransfer();

    await pressButton('Get help with this transfer');

    expect(screen.getByRole('heading', { name: 'Support' })).toBeOnTheScreen();
    expect(screen.getByText(/BOAB-7K2M-9QXD/)).toBeOnTheScreen();
  });

  it('shares the collection code of a cash pickup', async () => {
    const app = await openTransfer(CASH_PICKUP);

    await pressButton('Share code');

    expect(app.device.shareText).toHaveBeenCalledWith(expect.stringContaining('48217730'));
  });

  it('says where to collect the cash', async () => {
    await openTransfer(CASH_PICKUP);

    expect(screen.getByText('Collect at any Baraka Cash agent')).toBeOnTheScreen();
  });

  it('hides the collection code once the cash is collected', async () => {
    await openTransfer({ ...CASH_PICKUP, ...PAID_OUT });

    expect(screen.getByText('Paid out')).toBeOnTheScreen();
    expect(screen.queryByText('Collection code')).not.toBeOnTheScreen();
  });

  it('explains a failed payout, and offers to edit the recipient in place of Send again', async () => {
    await openTransfer({ ...REFUNDED, failureCause: 'account_unavailable' });

    expect(screen.getByText("The account can't receive money")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit recipient' })).toBeOnTheScreen();
    expect(screen.queryByText('Send again')).not.toBeOnTheScreen();
  });

  it('hides the collection code after a refund', async () => {
    await openTransfer({ ...CASH_PICKUP, ...REFUNDED });

    expect(screen.getByText('Refunded')).toBeOnTheScreen();
    expect(screen.queryByText('Collection code')).not.toBeOnTheScreen();
  });

  it("shows a received transfer without the sender's fee", async () => {
    await openTransfer(buildReceivedTransfer());

    expect(screen.getByText('+$96.00')).toBeOnTheScreen();
    expect(screen.getByText('from Kofi B.')).toBeOnTheScreen();
    expect(screen.queryByText('Fee')).not.toBeOnTheScreen();
  });

  it('offers Retry when loading fails', async () => {
    const app = createSendApp();
    app.api.onGet('/transfers/transfer-1').reply(500, buildApiError('internal_error'));

    await app.open('TransferDetail', { transferId: 'transfer-1' });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});

describe('Send again', () => {
  it.each([
    ['recipient', {}, { recipientId: 'recipient-1' }],
    ['user', LOCAL_TERMS, { handle: LOCAL_TERMS.toUserId }],
  ])('quotes the same amount to the same %s', async (_type, transfer, expectedDestination) => {
    const app = await openTransfer(transfer);

    await pressButton('Send again');

    const [{ body }] = app.listRequests('post', '/quotes');
    expect(body).toEqual({ ...expectedDestination, sendAud: '100' });
    expect(screen.queryByText(/has changed since/)).not.toBeOnTheScreen();
  });

  it.each([{ name: 'Peter Otieno' }, { accountNumber: '+254722000111' }])(
    'warns when the recipient was edited to %j',
    async (changes) => {
      const app = await openTransfer();
      app.api.onGet('/recipients/recipient-1').reply(200, { ...KENYAN_RECIPIENT, ...changes });

      await pressButton('Send again');

      expect(
        screen.getByText(/has changed since your transfer to Grace Wanjiru/),
      ).toBeOnTheScreen();
    },
  );

  it.each([
    ['a closing withdrawal', { recipientId: null, quoteId: null }],
    ['a transfer under review', { statuses: ['created', 'flagged'] }],
  ])('is not offered for %s', async (_type, transfer) => {
    await openTransfer(transfer);

    expect(screen.getByText('BOAB-7K2M-9QXD')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send again' })).not.toBeOnTheScreen();
  });
});
