import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { authenticate } from '../../../src/device/authenticate';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const OPTIONS = { promptMessage: 'Confirmer', cancelLabel: 'Annuler' };

describe('authenticate', () => {
  it('reports a phone without a passcode', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

    expect(await authenticate(OPTIONS)).toBe('noPasscode');
  });

  it('falls back to the passcode on a phone without biometrics', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
    authenticateAsync.mockResolvedValue({ success: true });

    await authenticate(OPTIONS);

    expect(authenticateAsync).toHaveBeenLastCalledWith({
      ...OPTIONS,
      disableDeviceFallback: false,
    });
  });

  it.each([
    [{ success: true }, 'succeeded'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'failed'],
  ])('maps %j to %s', async (nativeResult, expectedResult) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    authenticateAsync.mockResolvedValue(nativeResult);

    expect(await authenticate(OPTIONS)).toBe(expectedResult);
  });
});
