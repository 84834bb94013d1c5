import { screen } from '@testing-library/react-native';
import { openTransfer } from '../../support/sendApp';
import { CASH_PICKUP, KENYAN_SNAPSHOT, PAID_OUT, REFUNDED } from '../../support/sendFixtures';
import { pressButton } from '../../support/testApp';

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
        '10 Jan 2027, 09:41 (GMT+11)',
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

  it('names a withdrawal as one', async () => {
    const { html } = await shareReceipt({ ...PAID_OUT, isWithdrawal: true });

    expect(html).toContain('Withdrawal receipt');
  });

  it("has the provider's reference", async () => {
    const { html } = await shareReceipt({ ...PAID_OUT, payoutRef: 'QK71XW90' });

    expect(html).toContain('<td>QK71XW90</td>');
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
