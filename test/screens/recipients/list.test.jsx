import { screen } from '@testing-library/react-native';
import { buildApiError, buildPage } from '../../support/fixtures';
import { CORRIDORS, KENYAN_RECIPIENT, SENEGALESE_RECIPIENT } from '../../support/recipientFixtures';
import { createTestApp, pressButton, typeText } from '../../support/testApp';

function createAppWithRecipients(recipients) {
  const app = createTestApp();
  app.api.onGet('/corridors').reply(200, buildPage(CORRIDORS));
  app.api.onGet('/recipients').reply(200, buildPage(recipients));
  for (const recipient of recipients)
    app.api.onGet(`/recipients/${recipient.id}`).reply(200, recipient);
  return app;
}

async function openList(recipients = [KENYAN_RECIPIENT, SENEGALESE_RECIPIENT]) {
  const app = createAppWithRecipients(recipients);
  await app.open('Recipients');
  return app;
}

describe('Recipients', () => {
  it('shows "Add your first recipient" when there are none', async () => {
    await openList([]);

    expect(screen.getByText('Add your first recipient')).toBeOnTheScreen();
  });

  it('describes each account by its provider, or else its method', async () => {
    await openList();

    expect(screen.getByText('M-Pesa · +254 712 345678')).toBeOnTheScreen();
    expect(screen.getByText('Cash pickup · +221 77 000 11 22')).toBeOnTheScreen();
  });

  it('shows only the end of a RIB', async () => {
    const bankAccount = {
      method: 'bank',
      providerName: 'CBAO',
      formattedAccountNumber: 'SN0100152000048500003035',
    };

    await openList([{ ...SENEGALESE_RECIPIENT, ...bankAccount }]);

    expect(screen.getByText('CBAO · •••• 3035')).toBeOnTheScreen();
  });

  it('keeps only the recipients that match the search', async () => {
    await openList();

    await typeText('Search recipients', 'grace');

    expect(screen.getByText('Grace Wanjiru')).toBeOnTheScreen();
    expect(screen.queryByText('Aïssatou N’Diaye')).not.toBeOnTheScreen();
  });

  it('says when nothing matches the search', async () => {
    await openList();

    await typeText('Search recipients', 'zola');

    expect(screen.getByText('No recipients found')).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const app = createTestApp();
    app.api.onGet('/recipients').reply(500, buildApiError('internal_error'));
    await app.open('Recipients');
    app.api.onGet('/recipients').reply(200, buildPage([KENYAN_RECIPIENT]));

    await pressButton('Retry');

    expect(screen.getByText('Grace Wanjiru')).toBeOnTheScreen();
  });

  it('starts a transfer to the tapped recipient', async () => {
    await openList();

    await pressButton(/Cash pickup/);

    expect(screen.getByLabelText('Aïssatou gets')).toBeOnTheScreen();
  });
});

describe('deleting a recipient', () => {
  async function openDeletionSheet() {
    const app = await openList([KENYAN_RECIPIENT]);
    app.api.onGet(/\/total$/).reply(200, { year: 2027, transferCount: 0, sentAud: '0.00' });
    app.api.onGet(/\/transfers$/).reply(200, buildPage([]));
    await pressButton('Details of Grace Wanjiru');
    await pressButton('Edit Grace Wanjiru');
    await pressButton('Delete recipient');
    return app;
  }

  it('acceptance check 11: shows the empty state again after the last one', async () => {
    const app = await openDeletionSheet();
    app.api.onDelete('/recipients/recipient-1').reply(204);
    app.api.onGet('/recipients').reply(200, buildPage([]));

    await pressButton('Delete');

    expect(screen.getByText('Add your first recipient')).toBeOnTheScreen();
  });

  it('sends nothing on Cancel', async () => {
    const app = await openDeletionSheet();

    await pressButton('Cancel');

    expect(app.api.history.delete).toEqual([]);
  });

  it('shows a failure in the sheet', async () => {
    const app = await openDeletionSheet();
    app.api.onDelete('/recipients/recipient-1').reply(500, buildApiError('internal_error'));

    await pressButton('Delete');

    expect(screen.getByRole('alert', { name: /Something went wrong/ })).toBeOnTheScreen();
  });
});
