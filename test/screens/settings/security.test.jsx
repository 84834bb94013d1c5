import { screen } from '@testing-library/react-native';
import { buildApiError, buildUser, NOW } from '../../support/fixtures';
import { createTestApp, mountFirstScreen, pressButton, typeText } from '../../support/testApp';

const FACTOR_URL = '/me/second-factor';
const CODE_LABEL = '6-digit code from your app';
const NO_FACTOR = {
  isEnabled: false,
  isRequired: false,
  isSetupPending: false,
  recoveryCodeCount: 0,
};
const FACTOR = { ...NO_FACTOR, isEnabled: true, recoveryCodeCount: 10 };
const SETUP = { secret: 'ABCD2345', uri: 'otpauth://totp/Boab', recoveryCodes: ['BCDFG-23456'] };

async function openAuthenticatorStep() {
  const app = createTestApp();
  app.api.onGet(FACTOR_URL).reply(200, NO_FACTOR);
  app.api.onPost(`${FACTOR_URL}/setup`, { currentPassword: 'my password' }).reply(200, SETUP);
  await app.open('TwoStepSetup');
  await typeText('Password', 'my password');
  await pressButton('Continue');
  return app;
}

mountFirstScreen();

describe('setting up two-step sign-in', () => {
  it('points to the key when no authenticator app opens the link', async () => {
    const app = await openAuthenticatorStep();
    app.device.openUrl.mockRejectedValue(new Error('No handler'));

    await pressButton('Open authenticator app');
    await pressButton('Copy key');

    expect(app.device.openUrl).toHaveBeenCalledWith(SETUP.uri);
    expect(screen.getByText(/No authenticator app opened/)).toBeOnTheScreen();
    expect(app.device.copyText).toHaveBeenCalledWith(SETUP.secret);
  });

  it('shows the recovery codes although the last response was lost', async () => {
    const app = await openAuthenticatorStep();
    app.api.onPost(`${FACTOR_URL}/enable`).timeout();
    app.api.onGet(FACTOR_URL).reply(200, FACTOR);

    await typeText(CODE_LABEL, '123456');
    await pressButton('Turn on');

    expect(screen.getByText('BCDFG-23456')).toBeOnTheScreen();
  });
});

describe('new recovery codes', () => {
  async function openNewCodes() {
    const app = createTestApp();
    app.api.onGet(FACTOR_URL).reply(200, FACTOR);
    app.api.onPost('/me/recovery-codes').reply(200, { recoveryCodes: SETUP.recoveryCodes });
    await app.open('TwoStep');
    await pressButton(/Recovery codes/);
    await typeText('Password', 'my password');
    await typeText(CODE_LABEL, '123456');
    await pressButton('Get new codes');
  }

  it('are not lost to Back without a question', async () => {
    await openNewCodes();

    await pressButton('Back');

    expect(screen.getByText('Leave without your codes?')).toBeOnTheScreen();
  });

  it('close without a question once they are saved', async () => {
    await openNewCodes();

    await pressButton("I've saved my codes");

    expect(screen.getByRole('button', { name: /10 codes left/ })).toBeOnTheScreen();
  });
});

it('warns that recovery codes may have been replaced after a lost response', async () => {
  const app = createTestApp();
  app.api.onGet(FACTOR_URL).reply(200, FACTOR);
  app.api.onPost('/me/recovery-codes').timeout();
  await app.open('RecoveryCodes');
  await typeText('Password', 'my password');
  await typeText(CODE_LABEL, '123456');

  await pressButton('Get new codes');

  expect(screen.getByText(/old codes may no longer work/)).toBeOnTheScreen();
});

it('shows two-step sign-in as off without waiting for it to reload', async () => {
  const app = createTestApp();
  app.api.onGet(FACTOR_URL).reply(200, FACTOR);
  app.api.onPost(`${FACTOR_URL}/disable`).reply(204);
  await app.open('TwoStep');
  await pressButton(/Turn off/);
  await typeText('Password', 'my password');
  await typeText(CODE_LABEL, '123456');
  app.api.onGet(FACTOR_URL).reply(() => new Promise(() => {}));

  await pressButton('Turn off');

  expect(screen.getByRole('button', { name: 'Set up two-step sign-in' })).toBeOnTheScreen();
});

describe('the console', () => {
  async function openRefusedConsole(errorCode, prepareApp) {
    const app = createTestApp({ user: { role: 'operator' } });
    app.api.onGet('/operator/audit-log').reply(403, buildApiError(errorCode));
    prepareApp(app);
    await app.open('OperatorAuditLog');
    return app;
  }

  it('asks for a code when access has lapsed, then loads the screen', async () => {
    const app = await openRefusedConsole('console_locked', ({ api }) =>
      api.onGet(FACTOR_URL).reply(200, FACTOR),
    );
    app.api.onPost(`${FACTOR_URL}/verify`, { code: '123456' }).reply(204);
    app.api.onGet('/operator/audit-log').reply(200, { items: [], nextCursor: null });

    await typeText(CODE_LABEL, '123456');
    await pressButton('Unlock');

    expect(screen.getByRole('heading', { name: 'Audit log' })).toBeOnTheScreen();
  });

  it('closes once the server says that the operator is frozen', async () => {
    const frozenUser = buildUser({ role: 'operator', isFrozen: true });

    await openRefusedConsole('operator_frozen', ({ api }) =>
      api.onGet('/me').reply(200, frozenUser),
    );

    expect(screen.getByRole('heading', { name: 'Your account is frozen' })).toBeOnTheScreen();
  });
});

describe('Devices', () => {
  it('signs out the chosen device, without waiting for the list to reload', async () => {
    const app = createTestApp();
    const current = {
      id: 'session-1',
      deviceModel: 'iPhone 15',
      isCurrent: true,
      createdAt: NOW,
      lastUsedAt: NOW,
    };
    const other = { ...current, id: 'session-2', deviceModel: 'Pixel 8', isCurrent: false };
    app.api.onGet('/me/sessions').reply(200, { items: [current, other] });
    app.api.onDelete('/me/sessions/session-2').reply(204);
    await app.open('Devices');
    app.api.onGet('/me/sessions').reply(() => new Promise(() => {}));

    await pressButton(/Pixel 8/);
    await pressButton('Sign out');

    expect(app.listRequests('delete', '/me/sessions/session-2')).toHaveLength(1);
    expect(screen.getByText('No other devices')).toBeOnTheScreen();
  });
});

describe('an unconfirmed email address', () => {
  it('is corrected and confirmed from Home', async () => {
    const app = createTestApp({ user: { email: 'amina@exmaple.com', isEmailConfirmed: false } });
    const email = 'amina@example.com';
    app.api.onGet(FACTOR_URL).reply(200, NO_FACTOR);
    app.api.onGet('/me/email').reply(200, { pendingEmail: null });
    app.api.onPut('/me/email').reply(200, { ...app.user, email });
    app.api.onPost('/me/email/confirm', { code: '123456' }).reply(200, buildUser({ email }));
    await app.open('Home');

    await pressButton(/Confirm your email/);
    await pressButton('Use a different address');
    await typeText('New email', email);
    await typeText('Password', 'my password');
    await pressButton('Send code');
    await typeText('Code from the email', '123456');
    await pressButton('Confirm email');

    expect(screen.getByText('Email confirmed')).toBeOnTheScreen();
    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  });
});
