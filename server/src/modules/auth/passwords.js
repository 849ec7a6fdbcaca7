import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accented characters.
const normalizePassword = (password) => password.normalize('NFKC');

/** Returns a salted Argon2id hash. */
export const hashPassword = (password) => hash(normalizePassword(password));

export const verifyPassword = (passwordHash, password) => verify(passwordHash, normalizePassword(password));
