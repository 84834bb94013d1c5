import { screen } from '@testing-library/react-native';
import { buildApiError, NOW } from '../../support/fixtures';
import {
  buildFlaggedTransfer,
  createOperatorApp,
  OPERATOR_ID,
} from '../../support/operatorFixtures';
import { pressButton, typeText } from '../../support/testApp';

const TRANSFER_URL = '/operator/transfers/transfer-1';
const PROCESSING = { laterStatuses: ['processing'] };

async function openTransfer(overrides) {
  const app = createOperatorApp();
  app.api.onGet(TRANSFER_URL).reply(200, buildFlaggedTransfer(overrides));
  await app.open('OperatorTransfer', { transferId: 'transfer-1' });
  return app;
}

describe('Transfer queues', () => {
  it('acceptance check 6: a flagged AUD 10,000 transfer is in the queue, and releasing it moves it to processing', async () => {
    const app = createOperatorApp();
    app.mockAction(TRANSFER_URL, 'release', buildFlaggedTransfer(PROCESSING));
    await app.open('OperatorConsole');

    await pressButton(/Flagged transfers/);
    await pressButton(/\$10,000\.00/);
    await pressButton('Release');
    await pressButton('Release transfer');

    expect(screen.getByText('Processing')).toBeOnTheScreen();
  });

  it('requests the flagged transfers', async () => {
    const app = createOperatorApp();

    await app.open('OperatorFlaggedTransfers');

    expect(app.listRequests('get', '/operator/transfers')).toMatchObject([
      { params: { status: 'flagged' } },
    ]);
  });
});

describe('Operator transfer detail', () => {
  it('explains the rule that flagged the transfer', async () => {
    await openTransfer({ flagReason: 'closing_withdrawal' });

    expect(screen.getByText(/bank account belongs to the sender/)).toBeOnTheScreen();
  });

  it('shows every event with its flag rule or failure reason', async () => {
    await openTransfer({
      laterStatuses: ['processing', 'failed', 'refunded'],
      failureReason: 'Wallet is full',
    });

    expect(screen.getAllByRole('listitem').map((step) => step.props['aria-label'])).toEqual([
      'Transfer created, Today, 09:41, done',
      'Flagged for review, Today, 09:41\nLarge amount, done',
      'Sent for payout, Today, 09:41, done',
      'Payout failed, Today, 09:41, failed',
      'Refunded to the wallet, Today, 09:41\nWallet is full, done',
    ]);
  });

  it('shows the handle of a payee who is another user', async () => {
    await openTransfer({
      recipient: { name: 'Joe B.', countryCode: 'AU', method: 'wallet', handle: 'joe' },
    });

    expect(screen.getByText('@joe')).toBeOnTheScreen();
  });

  it('refunds with a reason', async () => {
    const app = await openTransfer();
    app.mockAction(TRANSFER_URL, 'refund', buildFlaggedTransfer({ laterStatuses: ['refunded'] }));

    await pressButton('Refund');
    await typeText('Reason', 'Sender reported a scam');
    await pressButton('Refund transfer');

    expect(app.listRequests('post', `${TRANSFER_URL}/refund`)).toMatchObject([
      { body: { reason: 'Sender reported a scam' } },
    ]);
    expect(screen.getByText('Refunded')).toBeOnTheScreen();
  });

  it('shows why the server refused a release', async () => {
    const app = await openTransfer();
    app.api.onPost(`${TRANSFER_URL}/release`).reply(409, buildApiError('sender_frozen'));

    await pressButton('Release');
    await pressButton('Release transfer');

    expect(screen.getByText(/sender's account is frozen/)).toBeOnTheScreen();
  });

  it('says so when a release ends in a refund', async () => {
    const app = await openTransfer();
    app.mockAction(TRANSFER_URL, 'release', buildFlaggedTransfer({ laterStatuses: ['refunded'] }));

    await pressButton('Release');
    await pressButton('Release transfer');

    expect(screen.getByText(/payee closed their account/)).toBeOnTheScreen();
  });

  it('resolves a processing transfer as paid', async () => {
    const app = await openTransfer(PROCESSING);
    app.mockAction(TRANSFER_URL, 'resolve', buildFlaggedTransfer({ laterStatuses: ['paid_out'] }));

    await pressButton('Mark as paid');
    await typeText('Reason', 'Confirmed by phone');
    await pressButton('Confirm payout');

    expect(app.listRequests('post', `${TRANSFER_URL}/resolve`)).toMatchObject([
      { body: { outcome: 'paid_out', reason: 'Confirmed by phone' } },
    ]);
  });

  it('reports a recall whose response was lost', async () => {
    const app = await openTransfer(PROCESSING);
    const url = `${TRANSFER_URL}/recall`;
    app.api.onPost(url).timeoutOnce().onPost(url).reply(200, { caseId: 'case-1' });

    await pressButton(/Sent to the wrong person/);
    await typeText('Reason', 'Wrong number');
    await pressButton('Recall transfer');

    expect(screen.getByText('Recall case opened')).toBeOnTheScreen();
  });

  it('disables decisions on a transfer to the operator', async () => {
    await openTransfer({ toUserId: OPERATOR_ID });

    expect(screen.getByRole('button', { name: 'Release' })).toBeDisabled();
  });

  it.each([
    [['processing'], 'The payout is still in progress'],
    [['processing', 'paid_out'], 'The provider confirmed the payout'],
  ])('reports a re-check that ends in %j', async (laterStatuses, expectedMessage) => {
    const app = await openTransfer(PROCESSING);
    app.mockAction(
      TRANSFER_URL,
      'recheck',
      buildFlaggedTransfer({
        laterStatuses,
        providerResponse: { status: 'pending', receivedAt: NOW },
      }),
    );

    await pressButton('Re-check with provider');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reports a provider that does not respond to a re-check', async () => {
    const app = await openTransfer(PROCESSING);
    app.api
      .onPost(`${TRANSFER_URL}/recheck`)
      .reply(503, buildApiError('payout_provider_unavailable'));

    await pressButton('Re-check with provider');

    expect(screen.getByText(/didn't confirm an outcome/)).toBeOnTheScreen();
  });
});
