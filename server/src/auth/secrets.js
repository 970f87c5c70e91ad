import argon2 from 'argon2';
import { createHash, randomBytes, randomInt } from 'node:crypto';

import { errors } from '../errors/index.js';
import { removeSeparators } from '../typed-text.js';

// Omits 0, O, 1, I and L, which are confused in print.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const ARGON2_OPTIONS = { memoryCost: 19_456, parallelism: 1, timeCost: 2, type: argon2.argon2id };
const MIN_PASSWORD_LENGTH = 10;

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

export function generateCode(length) {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Ignores case, spaces and hyphens in a typed code. */
export function normalizeCode(text) {
  return removeSeparators(text).toUpperCase();
}

// Keyboards encode accented letters as either one or two code points.
export function hashPassword(password) {
  return argon2.hash(password.normalize('NFC'), ARGON2_OPTIONS);
}

/** Hashes once even without `passwordHash`, so that the response time does not reveal whether an account exists. */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return argon2.verify(passwordHash, password.normalize('NFC'));
}

export function validateNewPassword(newPassword) {
  if ([...newPassword].length < MIN_PASSWORD_LENGTH || !/\d/.test(newPassword)) {
    throw errors.fieldInvalid(
      'newPassword',
      'Use at least 10 characters, including a number',
      `newPassword must have at least ${MIN_PASSWORD_LENGTH} characters and a digit`,
    );
  }
}
