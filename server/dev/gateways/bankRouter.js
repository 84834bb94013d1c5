import { randomUUID } from 'node:crypto';
import escapeHtml from 'escape-html';
import express from 'express';
import { renderPage } from './page.js';

export const BANK_PATH = '/dev/bank';
const AMOUNT_PATTERN = '\\d{1,12}(\\.\\d{1,2})?';
const FIELD_NAMES = ['bankReference', 'amountAud', 'payerName', 'paymentReference'];

/** Serves the page of a customer's bank, which pays into the platform's account. */
export function createBankRouter({ accountDetails, addEntry }) {
  function submitPayment({ body = {} }, response) {
    const isAmountValid = new RegExp(`^${AMOUNT_PATTERN}$`).test(body.amountAud);
    if (!isAmountValid || !FIELD_NAMES.every((name) => typeof body[name] === 'string')) {
      return response.redirect(303, BANK_PATH);
    }

    const payment = { ...body, isReversal: body.action === 'reverse' };
    addEntry(payment);
    return response.send(renderBankPage(renderReceipt(payment)));
  }

  const router = express.Router();
  router
    .route(BANK_PATH)
    .get((_request, response) => response.send(renderBankPage(renderForm(accountDetails))))
    .post(express.urlencoded(), submitPayment);
  return router;
}

function renderBankPage(content) {
  return renderPage({ title: 'Test bank', badge: 'Test bank · no money moves', content });
}

function renderForm({ accountName, payId }) {
  return `
    <h1>Pay ${accountName}</h1>
    <p>${payId}</p>
    <form method="post">
      <input type="hidden" name="bankReference" value="${randomUUID().slice(0, 18)}">
      <label>From <input name="payerName" required maxlength="140" placeholder="The account holder's name"></label>
      <label>Amount in AUD <input name="amountAud" required inputmode="decimal" pattern="${AMOUNT_PATTERN}"></label>
      <label>Reference <input name="paymentReference" maxlength="140" placeholder="Copy it from the app"></label>
      <button class="primary">Pay now</button>
    </form>`;
}

function renderReceipt(payment) {
  const hiddenInputs = FIELD_NAMES.map(
    (name) => `<input type="hidden" name="${name}" value="${escapeHtml(payment[name])}">`,
  );
  return `
    <h1>${payment.isReversal ? 'Payment reversed' : 'Payment sent'}</h1>
    <p class="amount">${escapeHtml(payment.amountAud)} <small>AUD</small></p>
    <form method="post">
      ${hiddenInputs.join('')}
      <button name="action" value="repeat">Report it again</button>
      <button name="action" value="reverse">Reverse it</button>
    </form>
    <p><a href="${BANK_PATH}">Make another payment</a></p>`;
}
