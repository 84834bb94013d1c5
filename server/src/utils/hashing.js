import { hash } from 'node:crypto';

/** Returns the SHA-256 digest of `text` in base64url. Not for passwords. */
export function hashText(text) {
  return hash('sha256', text, 'base64url');
}
