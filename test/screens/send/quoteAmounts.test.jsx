import { screen } from '@testing-library/react-native';
import { buildApiError, buildWallets, NOW } from '../../support/fixtures';
import { createSendApp, typeAmount } from '../../support/sendApp';
import { pressButton, typeText } from '../../support/testApp';

const getContinueButton = () => screen.getByRole('button', { name: 'Continue' });

/** Opens an empty quote, types `text`, and returns the bodies of the requests that this causes. */
async function listQuoteRequests({ label = 'You send', text, language = 'en', params }) {
  const app = createSendApp({ user: { language } });
  await app.openQuote(params);
  app.api.resetHistory();
  await typeAmount(label, text);
  return app.listRequests('post', '/quotes').map(({ body }) => body);
}

async function quoteAmount({ availableAud, sendAud = '100.00', ...quoteOverrides }) {
  const app = createSendApp({ availableAud });
  app.mockQuote({ sendAud, ...quoteOverrides });
  await app.openQuote();
  await typeAmount('You send', sendAud);
  return app;
}

describe('Send quote amounts as typed', () => {
  it.each([
    ['100,50', '100.5'],
    ['21,1', '21.1'],
    ['5,912.00', '5912'],
    ['5 912,00', '5912'],
    ['$1,250.50', '1250.5'],
    ['AUD 40 ', '40'],
    ['1,250', '1250'],
  ])('quotes %j as AUD %s', async (text, sendAud) => {
    expect(await listQuoteRequests({ text })).toEqual([{ recipientId: 'recipient-1', sendAud }]);
  });

  it('refuses "1,250" in French', async () => {
    const requests = await listQuoteRequests({
      label: 'Vous envoyez',
      text: '1,250',
      language: 'fr',
    });

    expect(requests).toEqual([]);
    expect(screen.getByText('Les montants en AUD ont au plus 2 décimales')).toBeOnTheScreen();
  });

  it('refuses a third decimal in AUD', async () => {
    expect(await listQuoteRequests({ text: '10.005' })).toEqual([]);
    expect(screen.getByText('AUD allows up to 2 decimal places')).toBeOnTheScreen();
  });

  it('refuses a decimal in XOF', async () => {
    const params = { recipientId: 'recipient-2' };

    expect(await listQuoteRequests({ label: 'Aïssatou gets', text: '132.4', params })).toEqual([]);
    expect(screen.getByText(/XOF has no decimal places/)).toBeOnTheScreen();
  });

  it('shows no error for a lone decimal point', async () => {
    await createSendApp().openQuote();

    await typeText('You send', '.');

    expect(screen.getByLabelText('You send')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('accepts the balance exactly as displayed', async () => {
    const app = createSendApp({ availableAud: '2480.50' });
    app.mockQuote({ sendAud: '2480.50' });
    await app.openQuote();

    await typeAmount('You send', '$2,480.50');

    expect(screen.getByText('Balance $2,480.50')).toBeOnTheScreen();
    expect(getContinueButton()).toBeEnabled();
  });

  it('refuses a malformed amount in a link', async () => {
    await createSendApp().openQuote({ sendAud: '1e3' });

    expect(screen.getByText(/Enter the amount in digits/)).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });
});

describe('Send quote limits', () => {
  it.each([
    ['9.99', 'transfer_below_minimum', /least you can send is \$10\.00/],
    ['10000.01', 'transfer_above_maximum', /in one transfer is \$10,000\.00/],
  ])('names the limit that AUD %s breaks', async (text, code, expectedMessage) => {
    const app = createSendApp();
    await app.openQuote();
    const params = { field: 'sendAud', minimumAud: '10.00', maximumAud: '10000.00' };
    app.api.onPost('/quotes').reply(422, buildApiError(code, params));

    await typeAmount('You send', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });

  it('disables Continue above the remaining 30-day limit', async () => {
    await quoteAmount({ remainingLimitAud: '99.99' });

    expect(screen.getByText(/You can send up to \$99\.99 more/)).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });

  it('suggests a bank account above the mobile wallet maximum, without refusing', async () => {
    await quoteAmount({ exceededTypicalMaxAmount: '250000' });

    expect(screen.getByText(/up to KES 250,000\. A bank account/)).toBeOnTheScreen();
    expect(getContinueButton()).toBeEnabled();
  });

  it('disables Continue for a frozen account', async () => {
    const app = createSendApp({ user: { isFrozen: true } });
    app.api.onPost('/quotes').reply(403, buildApiError('account_frozen'));

    await app.openQuote({ sendAud: '100.00' });

    expect(screen.getByText(/Your account is frozen/)).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });
});

describe('Send quote with an insufficient balance', () => {
  it('acceptance check 4: disables Continue for AUD 60 from a wallet of AUD 50', async () => {
    await quoteAmount({ availableAud: '50.00', sendAud: '60.00' });

    expect(screen.getByText('Insufficient balance')).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });

  it('returns to the draft after a top-up of the shortfall', async () => {
    const app = await quoteAmount({ availableAud: '62.50' });
    const funding = { id: 'funding-1', amountAud: '37.50', status: 'succeeded', createdAt: NOW };
    app.api.onPost('/fundings', { amountAud: '37.5' }).reply(201, funding);
    app.api.onGet('/fundings/funding-1').reply(200, funding);

    await pressButton('Pay another way');
    await pressButton('Top up wallet');
    await pressButton('Pay by card');
    app.api.onGet('/wallets').reply(200, buildWallets({ AUD: '100.00' }));
    await pressButton('Continue');

    expect(screen.getByLabelText('You send')).toHaveDisplayValue('100.00');
    expect(screen.getByText('Balance $100.00')).toBeOnTheScreen();
    expect(getContinueButton()).toBeEnabled();
  });
});

it('shows a dash, not a zero, for the payout of an amount that is not yet quoted', async () => {
  await createSendApp().openQuote();

  await typeText('You send', '100');

  expect(screen.getByLabelText('Grace gets')).toHaveProp('placeholder', '–');
});
