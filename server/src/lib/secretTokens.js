import { createHash, randomBytes, randomInt } from 'node:crypto';

// Omits the look-alike characters 0, O, 1, I and L.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

export const generateToken = () => randomBytes(32).toString('base64url');

export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

/** Generates a code that a person reads and types. */
export function generateCode() {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Ignores the case, white space and hyphens of a typed code. */
export const normalizeCode = (typedCode) =>
  typedCode
    .normalize('NFKC')
    .replace(/[\s\p{Dash}]/gu, '')
    .toUpperCase();
