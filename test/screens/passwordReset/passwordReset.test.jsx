import { screen } from '@testing-library/react-native';
import { buildApiError, buildUser } from '../../support/fixtures';
import { advanceTime, createTestApp, pressButton, typeText } from '../../support/testApp';

const RESETS_URL = '/auth/password-resets';
const CONFIRMATION_URL = '/auth/password-resets/confirm';
const CONFIRMATION = {
  email: 'amina@boab.test',
  code: '40172658',
  newPassword: 'a new passphrase',
};

async function openForgotPassword() {
  const app = createTestApp({ user: null });
  app.api.onPost(RESETS_URL).reply(204);
  await app.open('SignIn');
  await typeText('Email', CONFIRMATION.email);
  await pressButton('Forgot password?');
  return app;
}

async function openResetPassword() {
  const app = await openForgotPassword();
  await pressButton('Send code');
  return app;
}

async function submitConfirmation() {
  await typeText('Code from the email', CONFIRMATION.code);
  await typeText('New password', CONFIRMATION.newPassword);
  await pressButton('Reset password');
}

describe('Forgot password', () => {
  it('requests a code for the address typed in Sign in', async () => {
    const app = await openResetPassword();

    expect(app.listRequests('post', RESETS_URL)).toMatchObject([
      { body: { email: CONFIRMATION.email } },
    ]);
  });

  it('takes an existing code without replacing it', async () => {
    const app = await openForgotPassword();

    await pressButton('I already have a code');

    expect(screen.getByText(/newest code that we sent to amina@boab.test/)).toBeOnTheScreen();
    expect(app.listRequests('post', RESETS_URL)).toEqual([]);
  });

  it('reports a refused request', async () => {
    const app = await openForgotPassword();
    app.api.onPost(RESETS_URL).reply(429, buildApiError('rate_limited'));

    await pressButton('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
  });
});

describe('Reset password', () => {
  it('signs in with the new password', async () => {
    const app = await openResetPassword();
    const credentials = { email: CONFIRMATION.email, password: CONFIRMATION.newPassword };
    app.api.onPost(CONFIRMATION_URL, expect.objectContaining(CONFIRMATION)).reply(204);
    app.api
      .onPost('/auth/login', expect.objectContaining(credentials))
      .reply(200, { token: 'token-2', user: buildUser() });

    await submitConfirmation();

    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
  });

  it('returns to Sign in if only the sign-in fails', async () => {
    const app = await openResetPassword();
    app.api.onPost(CONFIRMATION_URL).reply(204);
    app.api.onPost('/auth/login').timeout();

    await submitConfirmation();

    expect(screen.getByText('Password changed')).toBeOnTheScreen();
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });

  it('continues to the second step of an account that has one', async () => {
    const app = await openResetPassword();
    app.api.onPost(CONFIRMATION_URL).reply(204);
    app.api
      .onPost('/auth/login')
      .reply(401, buildApiError('second_factor_required', { challenge: 'challenge-1' }));

    await submitConfirmation();

    expect(screen.getByLabelText('6-digit code from your app')).toBeOnTheScreen();
  });

  it('asks for the date of birth when the server needs it', async () => {
    const app = await openResetPassword();
    app.api.onPost(CONFIRMATION_URL).reply(422, buildApiError('dob_required', { field: 'dob' }));

    await submitConfirmation();

    expect(screen.getByRole('button', { name: /Date of birth/ })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter your date of birth/);
  });

  it('keeps the new password after an incorrect code', async () => {
    const app = await openResetPassword();
    app.api
      .onPost(CONFIRMATION_URL)
      .reply(422, buildApiError('invalid_reset_code', { field: 'code' }));

    await submitConfirmation();

    expect(screen.getByRole('alert')).toHaveTextContent(/That code is incorrect/);
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(CONFIRMATION.newPassword);
  });

  it('counts down before it offers a new code', async () => {
    await openResetPassword();

    expect(screen.getByText('Send a new code in 30 s')).toBeOnTheScreen();
  });

  it('sends a new code after the countdown', async () => {
    const app = await openResetPassword();

    await advanceTime(31_000);
    await pressButton('Send a new code');

    expect(app.listRequests('post', RESETS_URL)).toHaveLength(2);
  });

  it('offers a new code again at once if sending fails', async () => {
    const app = await openResetPassword();
    app.api.onPost(RESETS_URL).timeout();

    await advanceTime(31_000);
    await pressButton('Send a new code');

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});
