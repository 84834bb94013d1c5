import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { createSendApp, typeAmount } from '../../support/sendApp';
import { LOCAL_TERMS, PAYEE } from '../../support/sendFixtures';
import { pressButton, typeText } from '../../support/testApp';

function createLocalApp() {
  const app = createSendApp();
  app.mockQuote(LOCAL_TERMS);
  app.api.onGet('/payees/111122223333').reply(200, PAYEE);
  return app;
}

async function lookUpPayee(app, text) {
  await app.open('PayeeLookup');
  await typeText('Handle or wallet ID', text);
  await pressButton('Continue');
}

describe('Payee lookup', () => {
  it.each([
    ' kofi ',
    '111122223333',
    'Pay me on Boab: @kofi, wallet ID 1111 2222 3333 boab://send?handle=111122223333',
  ])('shows the first name and last initial of %j', async (text) => {
    await lookUpPayee(createLocalApp(), text);

    expect(await screen.findByText('Kofi B.')).toBeOnTheScreen();
  });

  it('keeps the amount of the draft whose recipient it changes', async () => {
    await createLocalApp().openQuote({ sendAud: '75.25' });
    await pressButton('Change recipient');
    await pressButton(/^Send to a Boab user/);
    await typeText('Handle or wallet ID', 'kofi');

    await pressButton('Continue');

    expect(screen.getByText('Kofi B.')).toBeOnTheScreen();
    expect(screen.getByLabelText('You send')).toHaveDisplayValue('75.25');
  });

  it('asks for an identifier when the field is blank', async () => {
    await lookUpPayee(createLocalApp(), ' ');

    expect(screen.getByText('Enter a handle or a wallet ID')).toBeOnTheScreen();
  });

  it.each([
    [404, 'payee_not_found', /No verified Boab account/],
    [422, 'payee_is_sender', /can't send money to yourself/],
  ])('explains a %i %s and keeps the text', async (status, code, expectedMessage) => {
    const app = createLocalApp();
    app.api.onGet('/payees/kofi').reply(status, buildApiError(code, { field: 'handle' }));

    await lookUpPayee(app, 'kofi');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Handle or wallet ID')).toHaveDisplayValue('kofi');
  });

  it('encodes the text as one path segment', async () => {
    const app = createLocalApp();

    await lookUpPayee(app, '../me');

    expect(app.listRequests('get', '/payees/..%2Fme')).toHaveLength(1);
  });

  it('is disabled while offline', async () => {
    const app = createLocalApp();
    await app.open('PayeeLookup');

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('Local quote', () => {
  it('quotes the handle that a wallet ID resolves to', async () => {
    const app = createLocalApp();
    await app.open('SendQuote', { handle: '111122223333' });

    await typeAmount('You send', '100');

    const { body } = app.listRequests('post', '/quotes').at(-1);
    expect(body).toEqual({ handle: 'kofi', sendAud: '100' });
  });

  it('shows the fee and no exchange rate', async () => {
    await createLocalApp().open('SendQuote', { handle: 'kofi', sendAud: '100' });

    expect(await screen.findByText('−$4.00')).toBeOnTheScreen();
    expect(screen.queryByText('Rate')).not.toBeOnTheScreen();
  });

  it('explains a link to an unknown handle', async () => {
    const app = createLocalApp();
    app.api.onGet('/payees/kofi').reply(404, buildApiError('payee_not_found', { field: 'handle' }));

    await app.open('SendQuote', { handle: 'kofi' });

    expect(screen.getByText(/No verified Boab account/)).toBeOnTheScreen();
  });

  it('offers the recipient list for a link without a destination', async () => {
    await createLocalApp().open('SendQuote');

    expect(screen.getByRole('button', { name: 'Choose a recipient' })).toBeOnTheScreen();
  });
});
