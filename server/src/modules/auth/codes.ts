import { createHmac, randomInt } from 'node:crypto';

import { deriveKey } from '../../lib/encryption.js';
import { hashToken } from '../../lib/tokens.js';

const DIGITS = '0123456789';
/** Crockford's base 32, which omits the letters that resemble digits. */
const BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

function generateRandomString(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function generateMagicCode(): string {
  return generateRandomString(DIGITS, 8);
}

/** Keyed, because all 8-digit codes could be tried against an unkeyed hash from a database dump. */
export function hashMagicCode(encryptionKey: Buffer, code: string): string {
  return createHmac('sha256', deriveKey(encryptionKey, 'magic-codes')).update(code).digest('base64url');
}

/** Returns 80 random bits in a form that can be typed: `7K3M-9QXD-2VHB-W4TN`. */
export function generateInvitationCode(): string {
  return Array.from({ length: 4 }, () => generateRandomString(BASE32_ALPHABET, 4)).join('-');
}

/** Ignores case and separators, and reads O as 0 and I or L as 1. */
export function hashInvitationCode(code: string): string {
  const characters = code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '');
  return hashToken(characters.replace(/O/g, '0').replace(/[IL]/g, '1'));
}
