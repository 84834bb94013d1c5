import { FAILING_ACCOUNT_NUMBER } from '../gateways/fakePayoutGateway.js';
import { runQueuedJobs } from '../runJobs.js';
import { CUSTOMERS } from './customers.js';
import { runReplayJobs } from './jobs.js';

const { amina, kofi } = CUSTOMERS;

const GRACE = defineMobileRecipient('Grace Otieno', 'KE', 'safaricom', '0712 345 678');
const BRIAN = defineMobileRecipient('Brian Odhiambo', 'KE', 'safaricom', FAILING_ACCOUNT_NUMBER);
const SARAH = defineMobileRecipient('Sarah Nakato', 'UG', 'mtn', '0772 418 903');
const MOUSSA = defineMobileRecipient('Moussa Ndiaye', 'SN', 'wave', '77 512 34 89');
const PETER = defineBankRecipient('Peter Otieno', 'KE', 'EQBLKENA', '0170199384756');
const ABENA = defineBankRecipient('Abena Mensah', 'GH', 'GHCBGHAC', '1011130045872');
const TOWNS = { GH: 'Kumasi', KE: 'Kisumu', SN: 'Thiès', UG: 'Jinja' };

export const transferSteps = [
  { daysAgo: 94, hour: 18, run: createFundingStep(amina, '1500') },
  { daysAgo: 94, hour: 19, run: createTransferStep(amina, GRACE, '400') },
  {
    daysAgo: 80,
    hour: 9,
    run: createTransferStep(amina, PETER, '850', { paymentReference: 'Term 3 fees, ADM 4417' }),
  },
  { daysAgo: 64, hour: 17, run: createFundingStep(amina, '1200') },
  { daysAgo: 63, hour: 20, run: createTransferStep(amina, GRACE, '400') },
  { daysAgo: 47, hour: 13, run: createTransferStep(amina, BRIAN, '75') },
  { daysAgo: 33, hour: 19, run: createTransferStep(amina, GRACE, '450') },
  { daysAgo: 24, hour: 18, run: createTransferStep(kofi, ABENA, '200', { paymentMethod: 'card' }) },
  { daysAgo: 20, hour: 8, run: createFundingStep(kofi, '600') },
  { daysAgo: 18, hour: 21, run: createTransferStep(amina, MOUSSA, '120') },
  { daysAgo: 9, hour: 12, run: createFundingStep(amina, '2500') },
  { daysAgo: 6, hour: 18, run: createTransferStep(amina, SARAH, '180', { sourceAsset: 'BTC' }) },
  { daysAgo: 3, hour: 20, run: createTransferStep(kofi, amina, '65') },
  { minutesAgo: 130, run: createTransferStep(amina, GRACE, '250') },
  { minutesAgo: 55, run: createFundingStep(kofi, '10000') },
  // Flagged for its amount, so it waits in the operator's queue.
  { minutesAgo: 50, run: createTransferStep(kofi, ABENA, '10000') },
];

function createFundingStep(customer, amountAud) {
  return async ({ signIn, fundWallet }) => fundWallet(await signIn(customer), amountAud);
}

/** `payee` is another customer, or the fields of a recipient. */
function createTransferStep(customer, payee, sendAud, { sourceAsset, ...transferFields } = {}) {
  return async ({ context, signIn }) => {
    const sender = await signIn(customer);
    const destination = payee.handle
      ? { handle: payee.handle }
      : { recipientId: (await findOrCreateRecipient(sender, payee)).id };

    const quote = await sender.post('/quotes', { ...destination, sendAud, sourceAsset });
    const transfer = await sender.post('/transfers', { quoteId: quote.id, ...transferFields });
    if (transfer.fundingId) {
      const { processorRef } = await sender.get(`/fundings/${transfer.fundingId}`);
      context.gateways.funding.approvePayment(processorRef);
    }

    await runQueuedJobs(context);
    context.clock.advanceBy({ seconds: 40 });
    await runReplayJobs(context);
  };
}

async function findOrCreateRecipient(sender, fields) {
  const { items } = await sender.get('/recipients');
  return (
    items.find(({ name }) => name === fields.name) ??
    sender.post('/recipients', {
      ...fields,
      town: TOWNS[fields.countryCode],
      purpose: 'family_support',
    })
  );
}

function defineMobileRecipient(name, countryCode, providerCode, accountNumber) {
  return { name, countryCode, method: 'mobile_money', providerCode, accountNumber };
}

function defineBankRecipient(name, countryCode, providerCode, accountNumber) {
  return { name, countryCode, method: 'bank', providerCode, accountNumber };
}
