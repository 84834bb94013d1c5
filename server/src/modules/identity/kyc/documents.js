import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

/** Returns the stored form of a document: `{ encryptedDocNumber, docHash }`. */
export function protectDocument(masterKey, { docType, docNumber }) {
  const hmac = createHmac('sha256', deriveKey(masterKey, 'hash'));
  return {
    encryptedDocNumber: encryptDocNumber(masterKey, docNumber),
    docHash: hmac.update(`${docType}:${docNumber}`).digest(),
  };
}

export function decryptDocNumber(masterKey, encryptedDocNumber) {
  const iv = encryptedDocNumber.subarray(0, IV_LENGTH);
  const ciphertext = encryptedDocNumber.subarray(IV_LENGTH, -AUTH_TAG_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(masterKey, 'encryption'), iv);
  decipher.setAuthTag(encryptedDocNumber.subarray(-AUTH_TAG_LENGTH));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}

function encryptDocNumber(masterKey, docNumber) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(masterKey, 'encryption'), iv);
  return Buffer.concat([iv, cipher.update(docNumber), cipher.final(), cipher.getAuthTag()]);
}

function deriveKey(masterKey, purpose) {
  return Buffer.from(hkdfSync('sha256', masterKey, '', purpose, KEY_LENGTH));
}
