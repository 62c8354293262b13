import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits in characters that are valid in a header, a URL and a WebSocket subprotocol. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast unsalted hash is enough here: a random token, unlike a password, cannot be enumerated. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the part of a token or secret that is stored in clear, by which its owner tells it from others. */
export function getSecretSuffix(secret: string): string {
  return secret.slice(-4);
}
