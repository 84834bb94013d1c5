import { Secret, TOTP } from 'otpauth';
import { generateCode } from '../../../utils/randomCodes.js';
import { decryptText, deriveKey, encryptText, hashSecret } from '../../../utils/secrets.js';
import { normalizeIdentifier } from '../../../utils/text.js';

const AUTHENTICATOR_CODE_PATTERN = /^\d{6}$/;
// Accepts the codes of the previous and the next 30 seconds, for a phone whose clock is off.
const STEP_WINDOW = 1;
const RECOVERY_CODE_COUNT = 10;
const RECOVERY_GROUP_LENGTH = 5;

const getKey = ({ config }, purpose) => deriveKey(config.documentEncryptionKey, purpose);

/** Returns a new base32 `secret`, its otpauth `uri` and its stored form, `encryptedSecret`. */
export function generateSecret(context, email) {
  const secret = new Secret().base32;
  return {
    secret,
    uri: new TOTP({ issuer: 'Boab', label: email, secret }).toString(),
    encryptedSecret: encryptText(getKey(context, 'second_factor'), secret),
  };
}

/** Returns the time step whose code is the typed `code`, or null. */
export function findTimeStep(context, { encryptedSecret }, code) {
  const token = normalizeIdentifier(code);
  if (!AUTHENTICATOR_CODE_PATTERN.test(token)) return null;

  const totp = new TOTP({ secret: decryptText(getKey(context, 'second_factor'), encryptedSecret) });
  const timestamp = context.clock.now().getTime();
  const stepOffset = totp.validate({ token, timestamp, window: STEP_WINDOW });
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}

export function generateRecoveryCodes(context) {
  const recoveryCodes = Array.from(
    { length: RECOVERY_CODE_COUNT },
    () => `${generateCode(RECOVERY_GROUP_LENGTH)}-${generateCode(RECOVERY_GROUP_LENGTH)}`,
  );
  const recoveryCodeHashes = recoveryCodes.map((code) => hashRecoveryCode(context, code));
  return { recoveryCodes, recoveryCodeHashes };
}

export function hashRecoveryCode(context, code) {
  return hashSecret(getKey(context, 'recovery_code'), normalizeIdentifier(code));
}
