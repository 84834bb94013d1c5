import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

/** Returns a key that serves only `purpose`. */
export function deriveKey(masterKey, purpose) {
  return Buffer.from(hkdfSync('sha256', masterKey, '', purpose, KEY_LENGTH));
}

export function encryptText(key, text) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

/** Throws unless `encryptedText` is a result of `encryptText` with the same `key`. */
export function decryptText(key, encryptedText) {
  const iv = encryptedText.subarray(0, IV_LENGTH);
  const ciphertext = encryptedText.subarray(IV_LENGTH, -AUTH_TAG_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, key, iv, { authTagLength: AUTH_TAG_LENGTH });
  decipher.setAuthTag(encryptedText.subarray(-AUTH_TAG_LENGTH));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}

/** Returns the HMAC of `text`, from which even a short text cannot be recovered without `key`. */
export function hashSecret(key, text) {
  return createHmac('sha256', key).update(text).digest();
}
