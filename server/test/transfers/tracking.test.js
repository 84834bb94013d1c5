import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { createRecipient, getTransfer, sendTransfer } from '../support/transfers.js';

const { anonymousClient: api, gateways, createApprovedUser, runJobs } = await startTestServer();

async function createTransfer({ sendAud = '137', legalName = 'Amina Otieno', ...recipient } = {}) {
  const sender = await createApprovedUser({ legalName, balances: { AUD: '10000' } });
  const { id: recipientId } = await createRecipient(sender, recipient);
  return { sender, transfer: await sendTransfer(sender, { recipientId, sendAud }) };
}

const getPath = ({ trackingUrl }) => new URL(trackingUrl).pathname;
const getContent = ({ text }) => text.slice(text.indexOf('<main>'));
const readPage = async (transfer) => getContent(await api.get(getPath(transfer)).expect(200));

describe('the tracking page', () => {
  it('shows the status, the payout and first names to anyone with the link', async () => {
    const { transfer } = await createTransfer({ name: 'Mrs. Grace Wanjiru' });
    await runJobs();

    const page = await readPage(transfer);

    expect(getPath(transfer)).toMatch(/^\/track\/[\w-]{22}$/);
    expect(page).toMatch(/It has arrived.*KES\s11,104.*From Amina to Grace/s);
  });

  it('has no collection code, number, surname or AUD amount', async () => {
    const { sender, transfer } = await createTransfer({ method: 'cash', providerCode: undefined });
    gateways.payout.setOutcome('pending');
    await runJobs();
    const { collectionCode } = await getTransfer(sender, transfer);

    const page = await readPage(transfer);

    expect(page).toContain('Ready to collect');
    expect(page).not.toMatch(new RegExp(`${collectionCode}|345|Otieno|Wanjiru|AUD|137`));
  });

  it('does not reveal a review', async () => {
    const { transfer } = await createTransfer({ sendAud: '10000' });

    expect(await readPage(transfer)).toContain('Being prepared');
  });

  it('keeps a name as text', async () => {
    const { transfer } = await createTransfer({ legalName: '<i>Amina</i> Otieno' });

    expect(await readPage(transfer)).toContain('From &lt;i&gt;Amina&lt;/i&gt; to Grace');
  });

  it.each([
    ['fr-SN', '', 'En route'],
    ['fr-SN', '?language=en&fbclid=1', 'On its way'],
    ['sw', '', 'On its way'],
  ])('responds to a browser in %s with the query %j', async (language, query, expectedHeading) => {
    const { transfer } = await createTransfer();

    const response = await api.get(getPath(transfer) + query).set('Accept-Language', language);

    expect(response.text).toContain(`<h1>${expectedHeading}</h1>`);
  });

  it('explains an unknown link', async () => {
    const response = await api.get('/track/AAAAAAAAAAAAAAAAAAAAAA').expect(404);

    expect(response.text).toContain('Check that you have the whole link');
  });
});
