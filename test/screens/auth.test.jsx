import { screen } from '@testing-library/react-native';
import { SESSION_STORAGE_KEY } from '../../src/constants/storageKeys';
import { buildApiError, buildHome, buildUser } from '../support/fixtures';
import {
  createTestApp,
  mountFirstScreen,
  pressButton,
  pressControl,
  typeText,
} from '../support/testApp';

const PASSWORD = 'a long password';

async function submitCredentials(
  buttonName,
  { email = 'amina@boab.test', password = PASSWORD } = {},
) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton(buttonName);
}

async function openSignedOut(routeName) {
  const app = createTestApp({ user: null });
  await app.open(routeName);
  return app;
}

mountFirstScreen();

describe('Welcome', () => {
  it.each(['Instant', 'Low-cost', 'Safe'])('presents transfers as "%s"', async (benefit) => {
    await openSignedOut();

    expect(screen.getByText(benefit)).toBeOnTheScreen();
  });

  it('keeps the chosen language across a restart', async () => {
    const app = await openSignedOut();
    await pressButton('Language: English');
    await pressControl('radio', 'Français');

    screen.unmount();
    await app.open();

    expect(screen.getByRole('button', { name: 'Créer un compte' })).toBeOnTheScreen();
  });
});

describe('Sign in', () => {
  async function signIn() {
    const app = await openSignedOut('SignIn');
    app.api.onPost('/auth/login').reply(200, { token: 'token-2', user: buildUser() });
    await submitCredentials('Sign in');
    return app;
  }

  it('opens Home for a returning user', async () => {
    await signIn();

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
  });

  it('keeps the token in secure storage', async () => {
    const app = await signIn();

    expect(app.device.secureStorage.values.get(SESSION_STORAGE_KEY)).toContain('token-2');
  });

  async function submitIncorrectCredentials() {
    const app = await openSignedOut('SignIn');
    app.api.onPost('/auth/login').reply(401, buildApiError('invalid_credentials'));
    await submitCredentials('Sign in');
  }

  it('reports incorrect credentials', async () => {
    await submitIncorrectCredentials();

    expect(screen.getByText('That email or password is incorrect.')).toBeOnTheScreen();
  });

  it('keeps the input after incorrect credentials', async () => {
    await submitIncorrectCredentials();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('amina@boab.test');
  });

  it('is disabled offline', async () => {
    const app = await openSignedOut('SignIn');

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });
});

describe('Sign up', () => {
  it('opens Verification for a new user', async () => {
    const user = buildUser({ kycStatus: 'none', legalName: null });
    const app = await openSignedOut('SignUp');
    app.api.onPost('/auth/signup').reply(201, { token: 'token-2', user });
    app.api.onGet('/home').reply(200, buildHome({ user }));
    app.api.onGet('/me').reply(200, user);

    await submitCredentials('Create account');

    expect(screen.getByLabelText(/legal name/i)).toBeOnTheScreen();
  });

  it.each([
    [{ email: 'amina@boab' }, 'Enter an email address like name@example.com'],
    [{ email: 'name@example,com.au' }, 'Enter an email address like name@example.com'],
    [{ password: 'too short' }, 'Use at least 10 characters'],
    [{ password: 'x'.repeat(129) }, 'Use at most 128 characters'],
  ])(
    'refuses invalid credentials before any request (%#)',
    async (credentials, expectedMessage) => {
      const app = await openSignedOut('SignUp');

      await submitCredentials('Create account', credentials);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(app.listRequests('post', '/auth/signup')).toEqual([]);
    },
  );

  it('reports an email address that is taken', async () => {
    const app = await openSignedOut('SignUp');
    app.api.onPost('/auth/signup').reply(409, buildApiError('email_taken', { field: 'email' }));

    await submitCredentials('Create account');

    expect(screen.getByText(/already exists/)).toBeOnTheScreen();
  });
});

describe('a 401 response', () => {
  async function openWithRevokedSession() {
    const app = createTestApp();
    app.api.onGet('/home').reply(401, buildApiError('unauthenticated'));
    await app.open('Home');
    return app;
  }

  it('returns to Welcome', async () => {
    await openWithRevokedSession();

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  it('clears secure storage', async () => {
    const app = await openWithRevokedSession();

    expect(app.device.secureStorage.values.size).toBe(0);
  });
});
