import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

/**
 * Prompts for a biometric, with the device passcode as the fallback.
 *
 * @returns {Promise<'succeeded' | 'cancelled' | 'failed' | 'noPasscode'>}
 */
export async function authenticate({ promptMessage, cancelLabel }) {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';

  const options = { promptMessage, cancelLabel, disableDeviceFallback: false };
  // Android rejects when it has no activity to show the prompt in.
  const result = await authenticateAsync(options).catch(() => ({ success: false }));
  if (result.success) return 'succeeded';
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}
