import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import palettes from '../../../src/constants/colors.json';
import { advanceTime, createTestApp, pressButton, pressControl } from '../../support/testApp';

const getTitle = () => screen.getByRole('heading', { name: 'Preferences' });

describe('the theme', () => {
  it('is dark from the first screen after a restart, once the user has chosen Dark', async () => {
    const app = createTestApp();
    await app.open('Settings');
    await pressButton(/Appearance/);
    await pressControl('radio', 'Dark');
    await advanceTime(1000);
    screen.unmount();
    app.device.setSystemAppearance.mockClear();

    await app.open('Settings');

    expect(getTitle()).toHaveStyle({ color: palettes.dark.text });
    expect(app.device.setSystemAppearance.mock.calls).toEqual([
      [{ colorScheme: 'dark', backgroundColor: palettes.dark.background }],
    ]);
  });

  it('follows the phone with preferences of format 1, which have no theme', async () => {
    const preferences = { language: 'fr', isAppLockEnabled: true, isBalanceHidden: false };
    await AsyncStorage.setItem(
      'persist:boab',
      JSON.stringify({
        preferences: JSON.stringify(preferences),
        _persist: JSON.stringify({ version: 1, rehydrated: true }),
      }),
    );
    const app = createTestApp();

    await app.open('Settings');

    expect(screen.getByRole('button', { name: /Apparence/ })).toHaveTextContent(/Système/);
    expect(app.device.setSystemAppearance).toHaveBeenLastCalledWith({
      colorScheme: null,
      backgroundColor: palettes.light.background,
    });
  });
});
