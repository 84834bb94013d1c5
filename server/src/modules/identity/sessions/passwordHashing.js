import { hash, verify } from '@node-rs/argon2';

// Keyboards encode an accented letter in more than one way, so passwords are normalised.

/** Returns the Argon2id hash of `password`. */
export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash, password) {
  return verify(passwordHash, password.normalize('NFKC'));
}
