import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SERVER_CONFIG } from '../../support/fixtures';
import { createTestApp, pressButton } from '../../support/testApp';

function requireVersion(app, minimumVersion) {
  const config = { ...SERVER_CONFIG, app: { ...SERVER_CONFIG.app, minimumVersion } };
  app.api.onGet('/config').reply(200, config);
}

describe('the minimum app version', () => {
  it.each(['1.0.0', '0.10.3'])('of %s lets version 1.0.0 run', async (minimumVersion) => {
    const app = createTestApp();
    requireVersion(app, minimumVersion);

    await app.open('Home');

    expect(screen.getByRole('button', { name: 'Hide balance' })).toBeOnTheScreen();
  });

  it('sends an older app to the store when it resumes', async () => {
    const app = createTestApp({ user: null });
    await app.open();
    await app.setAppState('background');
    requireVersion(app, '1.0.10');
    await app.setAppState('active');

    await pressButton('Update Boab');

    const { appStoreUrl, playStoreUrl } = SERVER_CONFIG.app;
    expect(app.device.openUrl).toHaveBeenCalledWith(
      Platform.select({ ios: appStoreUrl, android: playStoreUrl }),
    );
  });
});
