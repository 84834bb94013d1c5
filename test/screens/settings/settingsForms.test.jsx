import { screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { createTestApp, mountFirstScreen, pressButton, typeText } from '../../support/testApp';

async function openForm(rowName) {
  const app = createTestApp();
  await app.open('Settings');
  await pressButton(rowName);
  return app;
}

mountFirstScreen();

describe('Change handle', () => {
  async function submitHandle(handle) {
    await typeText('Handle', handle);
    await pressButton('Save');
  }

  it('shows the saved handle in Settings', async () => {
    const app = await openForm(/Handle/);
    app.api.onPatch('/me', { handle: 'Amina.O' }).reply(200, { ...app.user, handle: 'amina.o' });

    await submitHandle('Amina.O');

    expect(screen.getByText('@amina.o')).toBeOnTheScreen();
  });

  it('keeps the input when the handle is taken', async () => {
    const app = await openForm(/Handle/);
    app.api.onPatch('/me').reply(409, buildApiError('handle_taken', { field: 'handle' }));

    await submitHandle('kwame');

    expect(screen.getByText('That handle is taken.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('kwame');
  });

  it('asks before Back discards the input', async () => {
    await openForm(/Handle/);

    await typeText('Handle', 'kwame');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  const PASSWORDS = { currentPassword: 'the old passphrase', newPassword: 'a new passphrase' };

  async function submitPasswords({ currentPassword, newPassword }) {
    await typeText('Current password', currentPassword);
    await typeText('New password', newPassword);
    await pressButton('Save');
  }

  it('confirms the change and returns to Settings', async () => {
    const app = await openForm('Change password');
    app.api.onPut('/me/password', expect.objectContaining(PASSWORDS)).reply(204);

    await submitPasswords(PASSWORDS);

    expect(screen.getByText('Password changed')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('reports an incorrect current password', async () => {
    const app = await openForm('Change password');
    app.api
      .onPut('/me/password')
      .reply(422, buildApiError('incorrect_password', { field: 'currentPassword' }));

    await submitPasswords(PASSWORDS);

    expect(screen.getByText("That isn't your current password.")).toBeOnTheScreen();
  });

  it('refuses a short new password', async () => {
    await openForm('Change password');

    await submitPasswords({ ...PASSWORDS, newPassword: 'too short' });

    expect(screen.getByText('Use at least 10 characters')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const app = await openForm('Change password');

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the input after a timeout', async () => {
    const app = await openForm('Change password');
    app.api.onPut('/me/password').timeout();

    await submitPasswords(PASSWORDS);

    expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(PASSWORDS.newPassword);
  });
});
