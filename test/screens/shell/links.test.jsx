import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildUser } from '../../support/fixtures';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  mountFirstScreen,
  pressButton,
  typeText,
} from '../../support/testApp';

const SETTINGS_URL = 'boab://settings';

const querySettingsHeading = () => screen.queryByRole('heading', { name: 'Settings' });

async function openUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
  await flushUpdates();
}

async function signIn(app) {
  app.api.onPost('/auth/login').reply(200, { token: 'token-2', user: buildUser() });
  await pressButton('Sign in');
  await typeText('Email', 'amina@boab.test');
  await typeText('Password', 'a long password');
  await pressButton('Sign in');
}

mountFirstScreen();

describe('a link that launches the app', () => {
  it('opens although the system reports it late', async () => {
    Linking.getInitialURL.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 1000, SETTINGS_URL)),
    );
    await createTestApp().open();

    await advanceTime(1000);

    expect(querySettingsHeading()).toBeOnTheScreen();
  });

  it('has Home behind it', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(SETTINGS_URL);
    await createTestApp().open();

    await pressButton('Back');

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
  });

  it('shows only after the app is unlocked', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(SETTINGS_URL);
    const app = createTestApp();
    app.device.authenticate.mockResolvedValueOnce('cancelled');
    await app.open();
    expect(querySettingsHeading()).not.toBeOnTheScreen();

    await pressButton('Unlock');

    expect(querySettingsHeading()).toBeOnTheScreen();
  });

  it('opens after sign-in', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(SETTINGS_URL);
    const app = createTestApp({ user: null });
    await app.open();

    await signIn(app);

    expect(querySettingsHeading()).toBeOnTheScreen();
  });
});

describe('a link to the running app', () => {
  it('opens its screen', async () => {
    await createTestApp().open();

    await openUrl(SETTINGS_URL);

    expect(querySettingsHeading()).toBeOnTheScreen();
  });

  it('opens after sign-in', async () => {
    const app = createTestApp({ user: null });
    await app.open();
    await openUrl(SETTINGS_URL);

    await signIn(app);

    expect(querySettingsHeading()).toBeOnTheScreen();
  });

  it('keeps the current screen when it is the return from the card checkout', async () => {
    await createTestApp().open('Settings');

    await openUrl('boab://checkout-return');

    expect(querySettingsHeading()).toBeOnTheScreen();
  });
});
