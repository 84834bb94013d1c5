import { renderPage } from './page.js';

const AUD_FORMAT = new Intl.NumberFormat('en-AU', { style: 'currency', currency: 'AUD' });

export const DECLINE_REASONS = new Map([
  ['insufficient_funds', 'Insufficient funds'],
  ['expired_card', 'Card expired'],
  ['incorrect_cvc', 'Incorrect security code'],
]);

export function renderCheckoutPage({ amountAud }) {
  const amount = AUD_FORMAT.format(amountAud);
  const declineButtons = [...DECLINE_REASONS].map(
    ([code, reason]) => `<button name="declineCode" value="${code}">${reason}</button>`,
  );
  return renderProcessorPage(`
    <h1>Card payment</h1>
    <p class="amount">${amount} <small>AUD</small></p>
    <div class="card" role="img" aria-label="Test card ending in 4242">
      <span class="chip"></span>
      <span class="number">•••• 4242</span>
      <span>Test card</span>
    </div>
    <form method="post">
      <button class="primary">Pay ${amount}</button>
      <h2>Or decline the payment</h2>
      ${declineButtons.join('')}
    </form>`);
}

export function renderExpiredPage() {
  return renderProcessorPage(`
    <h1>This checkout has expired</h1>
    <p>Go back to the app and start a new payment.</p>`);
}

function renderProcessorPage(content) {
  return renderPage({
    title: 'Test checkout',
    badge: 'Test checkout · no card is charged',
    content,
  });
}
