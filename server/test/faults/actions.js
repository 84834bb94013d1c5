import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getPaymentReference } from '../../src/modules/funding/bankDeposits/paymentReferences.js';
import { renderStatement } from '../gateways/mocks/bankMock.js';
import { BANK_ACCOUNT } from '../support/withdrawals.js';
import { pickRandom } from './random.js';
import { buildFutureSchedule } from './schedules.js';

const MAXIMUM_CANCELLATION_DELAY_MS = 1500;

/**
 * The money actions of the fault run. `run` resolves with the row of `table` that the API has
 * acknowledged, or with undefined if a rule refused it. It receives `customer`, `otherCustomer`,
 * `operator`, the provider `mocks`, and `post(user, path, body)`, which retries as the app does.
 */
export const MONEY_ACTIONS = [
  { table: 'transfers', weight: 2, run: sendToRecipient },
  { table: 'transfers', weight: 1, run: sendToCustomer },
  { table: 'transfers', weight: 1, run: sendByCard },
  { table: 'transfers', weight: 1, run: sendFromHolding },
  { table: 'transfers', weight: 1, run: withdrawToBank },
  { table: 'bank_deposits', weight: 1, run: depositByBank },
  { table: 'fundings', weight: 1, run: fundWallet },
  { table: 'trades', weight: 1, run: tradeAsset },
  { table: 'orders', weight: 1, run: placeOrder },
  { table: 'schedules', weight: 1, run: createSchedule },
  { table: 'vault_moves', weight: 1, run: moveVaultAsset },
];

function sendToRecipient(environment) {
  return sendTransfer(environment, { recipientId: pickRandom(environment.customer.recipients).id });
}

function sendToCustomer(environment) {
  return sendTransfer(environment, { handle: environment.otherCustomer.user.handle });
}

function sendFromHolding(environment) {
  const { id: recipientId } = pickRandom(environment.customer.recipients);
  return sendTransfer(environment, { recipientId, sourceAsset: 'ETH' });
}

/** The cancellation races the card payment, and also ends a transfer that comes under review. */
async function sendByCard({ post, customer, mocks }) {
  const fields = { recipientId: pickRandom(customer.recipients).id, sendAud: '25' };
  const quote = await post(customer, '/quotes', fields);
  const transfer =
    quote && (await post(customer, '/transfers', { quoteId: quote.id, paymentMethod: 'card' }));
  if (!transfer) return undefined;

  mocks.hyperswitch.approvePayment(transfer.checkoutUrl.split('/').at(-1));
  await sleep(randomInt(MAXIMUM_CANCELLATION_DELAY_MS));
  await post(customer, `/transfers/${transfer.id}/cancel`, {});
  return transfer;
}

async function sendTransfer({ post, customer, operator }, quoteFields) {
  const fields = { ...quoteFields, sendAud: String(randomInt(10, 40)) };
  const quote = await post(customer, '/quotes', fields);
  const transfer = quote && (await post(customer, '/transfers', { quoteId: quote.id }));
  return reviewIfFlagged({ post, operator }, transfer);
}

async function withdrawToBank({ post, customer, operator }) {
  const transfer = await post(customer, '/withdrawals', { ...BANK_ACCOUNT, amountAud: '15' });
  return reviewIfFlagged({ post, operator }, transfer);
}

/** The bank reports the credit twice. No request acknowledges it, so its ID is the bank's. */
async function depositByBank({ customer: { user }, mocks }) {
  const id = randomUUID();
  const payer = { payerName: user.legalName, paymentReference: getPaymentReference(user) };
  const entries = [{ ...payer, amount: '50', bankReference: id }];
  await mocks.bank.deliverFile(`${id}-054.xml`, renderStatement(entries));
  await mocks.bank.deliverFile(`${id}-053.xml`, renderStatement(entries, { isEndOfDay: true }));
  return { id };
}

async function reviewIfFlagged({ post, operator }, transfer) {
  if (transfer?.status === 'flagged') {
    const decision = pickRandom(['release', 'release', 'release', 'refund']);
    await post(operator, `/operator/transfers/${transfer.id}/${decision}`, { reason: 'Reviewed' });
  }
  return transfer;
}

async function fundWallet({ post, customer, mocks }) {
  const funding = await post(customer, '/fundings', { amountAud: '50' });
  if (funding) mocks.hyperswitch.approvePayment(funding.processorRef);
  return funding;
}

async function tradeAsset({ post, customer }) {
  const order = { base: 'ETH', quote: 'AUD', side: pickRandom(['buy', 'sell']), quoteAmount: '25' };
  const quote = await post(customer, '/trades/quotes', order);
  return quote && post(customer, '/trades', { quoteId: quote.id });
}

/** Both orders trigger at once, so a cancellation races the workers' fill. */
async function placeOrder({ post, customer }) {
  const fields = pickRandom([
    { side: 'buy', type: 'limit', quoteAmount: '25' },
    { side: 'sell', type: 'stop', baseAmount: '0.005' },
  ]);
  const order = await post(customer, '/orders', { base: 'ETH', price: '6000', ...fields });
  if (order && pickRandom([true, false])) await post(customer, `/orders/${order.id}/cancel`, {});
  return order;
}

function createSchedule({ post, customer }) {
  const fields = { type: 'transfer', recipientId: customer.recipients[0].id, sendAud: '20' };
  return post(customer, '/schedules', buildFutureSchedule(fields));
}

function moveVaultAsset({ post, customer }) {
  const path = pickRandom(['/vault/deposits', '/vault/withdrawals']);
  return post(customer, path, { asset: 'ETH', amount: '0.01' });
}
