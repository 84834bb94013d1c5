import { decryptText, deriveKey, encryptText, hashSecret } from '../../../utils/secrets.js';

/** Returns the stored form of a document: `{ encryptedDocNumber, docHash }`. */
export function protectDocument(masterKey, { docType, docNumber }) {
  return {
    encryptedDocNumber: encryptText(deriveKey(masterKey, 'encryption'), docNumber),
    docHash: hashSecret(deriveKey(masterKey, 'hash'), `${docType}:${docNumber}`),
  };
}

export function decryptDocNumber(masterKey, encryptedDocNumber) {
  return decryptText(deriveKey(masterKey, 'encryption'), encryptedDocNumber);
}
