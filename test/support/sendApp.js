import { buildPage } from './fixtures';
import { CORRIDORS, KENYAN_RECIPIENT, SENEGALESE_RECIPIENT } from './recipientFixtures';
import { buildQuote, buildTransfer, LOCAL_TERMS, PAYEE } from './sendFixtures';
import { advanceTime, createTestApp, flushUpdates, pressButton, typeText } from './testApp';

const DEBOUNCE_DELAY_MS = 350;

export async function typeAmount(label, text) {
  await typeText(label, text);
  await advanceTime(DEBOUNCE_DELAY_MS);
  await flushUpdates();
}

/** Creates a mock API handler that returns `response`, a status and a body, after `delayMs`. */
export function delayResponse(delayMs, response) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, response));
}

/** Extends createTestApp with AUD 200, two recipients, a payee, and a transfer of AUD 100. */
export function createSendApp({ availableAud = '200.00', holdings, user } = {}) {
  const app = createTestApp({ user, balances: { AUD: availableAud, ...holdings } });
  const { api } = app;
  const recipients = [KENYAN_RECIPIENT, SENEGALESE_RECIPIENT];

  api.onGet('/corridors').reply(200, buildPage(CORRIDORS));
  api.onGet('/recipients').reply(200, buildPage(recipients));
  recipients.forEach((recipient) => api.onGet(`/recipients/${recipient.id}`).reply(200, recipient));
  api.onGet(`/payees/${PAYEE.handle}`).reply(200, PAYEE);
  api.onGet(`/payees/${LOCAL_TERMS.toUserId}`).reply(200, PAYEE);

  function mockQuote(overrides) {
    api.onPost('/quotes').reply(201, buildQuote(overrides));
  }

  function mockTransfer(overrides) {
    const transfer = buildTransfer(overrides);
    api.onPost('/transfers').reply(201, transfer);
    api.onGet(`/transfers/${transfer.id}`).reply(200, transfer);
  }

  function openQuote(params) {
    return app.open('SendQuote', { recipientId: KENYAN_RECIPIENT.id, ...params });
  }

  async function openConfirmation() {
    await openQuote({ sendAud: '100.00' });
    await pressButton('Continue');
  }

  mockQuote();
  mockTransfer();
  return { ...app, mockQuote, mockTransfer, openQuote, openConfirmation };
}

export async function openTransfer(transferOverrides, options) {
  const app = createSendApp(options);
  app.mockTransfer(transferOverrides);
  await app.open('TransferDetail', { transferId: 'transfer-1' });
  return app;
}
