import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { createSendApp } from '../../support/sendApp';
import { buildReceivedTransfer, KENYAN_SNAPSHOT, LOCAL_TERMS } from '../../support/sendFixtures';
import { advanceTime, pressButton } from '../../support/testApp';

const PAID_OUT = { statuses: ['created', 'processing', 'paid_out'] };
const REFUNDED = { statuses: ['created', 'processing', 'failed', 'refunded'] };
const CASH_PICKUP = {
  recipient: { ...KENYAN_SNAPSHOT, method: 'cash', providerCode: null, providerName: null },
  deliveryEstimate: 'same_day',
  collectionCode: '48217730',
};

const listTimelineSteps = () =>
  screen.getAllByRole('listitem').map((step) => step.props['aria-label']);

async function openTransfer(transferOverrides, options) {
  const app = createSendApp(options);
  app.mockTransfer(transferOverrides);
  await app.open('TransferDetail', { transferId: 'transfer-1' });
  return app;
}

describe('Transfer timeline', () => {
  it.each([
    [
      ['created'],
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
    ['handle', LOCAL_TERMS, { handle: 'kofi' }],
  ])('quotes the same amount to the same %s', async (_type, transfer, expectedDestination) => {
    const app = await openTransfer(transfer);

    await pressButton('Send again');

    const [{ body }] = app.listRequests('post', '/quotes');
    expect(body).toEqual({ ...expectedDestination, sendAud: '100' });
  });

  it('warns when the handle now has another name', async () => {
    const app = await openTransfer(LOCAL_TERMS);
    app.api.onGet('/payees/kofi').reply(200, { handle: 'kofi', name: 'Jordan T.' });

    await pressButton('Send again');

    expect(screen.getByText(/The name on this handle has changed/)).toBeOnTheScreen();
  });

  it.each([
    ['a closing withdrawal', { recipientId: null, quoteId: null }],
    ['a transfer under review', { statuses: ['created', 'flagged'] }],
  ])('is not offered for %s', async (_type, transfer) => {
    await openTransfer(transfer);

    expect(screen.queryByRole('button', { name: 'Send again' })).not.toBeOnTheScreen();
  });
});

describe('Transfer receipt', () => {
  async function shareReceipt(transferOverrides, language = 'en') {
    const app = await openTransfer(transferOverrides, { user: { language } });
    await pressButton({ en: 'Share receipt', fr: 'Reçu PDF' }[language]);
    const [{ fileName, html }] = app.device.sharePdf.mock.lastCall;
    return { fileName, html: html.replaceAll('\u00A0', ' ') };
  }

  it('is named after the reference', async () => {
    expect((await shareReceipt()).fileName).toBe('Boab-receipt-BOAB-7K2M-9QXD.pdf');
  });

  it('lists the parties, the date and the amounts', async () => {
    const { html } = await shareReceipt(PAID_OUT);

    const values = [...html.matchAll(/<td>(.*?)<\/td>/g)].map(([, value]) => value);
    expect(values).toEqual(
      expect.arrayContaining([
        'Amina Okello',
        'Grace Wanjiru',
        '10 Jan 2027, 09:41',
        '$100.00',
        '$4.00',
        '1 AUD = 83.725 KES',
        'KES 8,038',
      ]),
    );
  });

  it("uses the user's language for text, numbers and dates", async () => {
    const { html } = await shareReceipt(PAID_OUT, 'fr');

    expect(html).toContain('Reçu de transfert');
    expect(html).toContain('8 038 KES');
    expect(html).toContain('10 janv. 2027');
  });

  it('escapes markup in a name', async () => {
    const { html } = await shareReceipt({
      ...PAID_OUT,
      recipient: { ...KENYAN_SNAPSHOT, name: '<b>x</b>' },
    });

    expect(html).toContain('&lt;b&gt;x&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  it('states the refund of a refunded transfer', async () => {
    expect((await shareReceipt(REFUNDED)).html).toContain('Amount refunded</th><td>$100.00');
  });

  it('omits the collection code', async () => {
    expect((await shareReceipt(CASH_PICKUP)).html).not.toContain(CASH_PICKUP.collectionCode);
  });

  it('reports a failure to share', async () => {
    const app = await openTransfer();
    app.device.sharePdf.mockRejectedValue(new Error('No space left on device'));

    await pressButton('Share receipt');

    expect(screen.getByText(/couldn't share the receipt/)).toBeOnTheScreen();
  });
});
