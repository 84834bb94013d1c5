import { TOTP } from 'otpauth';

/** Returns what an authenticator app with `secret` shows at `time`. */
export function generateAuthenticatorCode(secret, time) {
  return new TOTP({ secret }).generate({ timestamp: time.getTime() });
}
