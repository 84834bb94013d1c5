import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { KENYAN_RECIPIENT } from '../../support/recipientFixtures';
import { createSendApp } from '../../support/sendApp';
import { pressButton, typeText } from '../../support/testApp';

const RECIPIENT_URL = '/recipients/recipient-1';
const NEW_NUMBER = '+254 722 000111';

async function openEditForm({ hasOpenTransfer = false } = {}) {
  const app = createSendApp();
  app.api.onGet(`${RECIPIENT_URL}/total`).reply(200, { hasOpenTransfer });
  app.api.onPost('/recipients/name-checks').reply(200, { result: 'unavailable' });
  await app.open('RecipientForm', { recipientId: 'recipient-1' });
  return app;
}

describe('an edit of a recipient that another phone has changed', () => {
  async function saveOutdatedForm() {
    const app = await openEditForm();
    const recipient = { ...KENYAN_RECIPIENT, formattedAccountNumber: NEW_NUMBER, version: 2 };
    app.api.onGet(RECIPIENT_URL).reply(200, recipient);
    app.api.onPut(RECIPIENT_URL).reply(409, buildApiError('recipient_changed'));
    await typeText('Full name', 'Grace Njeri');
    await pressButton('Save recipient');
    return app;
  }

  it('says so, and shows the new number', async () => {
    await saveOutdatedForm();

    expect(screen.getByRole('alert')).toHaveTextContent(/changed on another phone/);
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(NEW_NUMBER);
  });

  it('then saves the typed name with the new number and version', async () => {
    const app = await saveOutdatedForm();

    await pressButton('Save recipient');

    expect(app.listRequests('put', RECIPIENT_URL)).toMatchObject([
      { body: { version: 1 } },
      { body: { version: 2, name: 'Grace Njeri', accountNumber: NEW_NUMBER } },
    ]);
  });
});

it.each([
  [true, 1],
  [false, 0],
])(
  'with hasOpenTransfer %s, the edit form has %i notice of old details',
  async (hasOpenTransfer, count) => {
    await openEditForm({ hasOpenTransfer });

    expect(screen.queryAllByText(/keeps the old details/)).toHaveLength(count);
  },
);
