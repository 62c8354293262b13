import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const KEY_ID_BYTES = 4;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Derives an independent key for each `purpose`, so that `ENCRYPTION_KEY` itself never keys a cipher or an HMAC. */
export function deriveKey(encryptionKey: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', encryptionKey, '', purpose, KEY_BYTES));
}

/** Returns 8 hex digits that identify `encryptionKey` without revealing it. */
export function getKeyId(encryptionKey: Buffer): string {
  return deriveKey(encryptionKey, 'key-id').toString('hex', 0, KEY_ID_BYTES);
}

/** Returns `<key id>:<base64 of nonce, ciphertext and tag>`, for a `text` column. */
export function encryptSecret(encryptionKey: Buffer, secret: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(encryptionKey, 'secrets'), nonce);
  const payload = Buffer.concat([nonce, cipher.update(secret, 'utf8'), cipher.final(), cipher.getAuthTag()]);
  return `${getKeyId(encryptionKey)}:${payload.toString('base64')}`;
}

/** Throws if `encryptedSecret` was modified or was encrypted with another key. */
export function decryptSecret(encryptionKey: Buffer, encryptedSecret: string): string {
  const [keyId, encodedPayload = ''] = encryptedSecret.split(':');
  if (keyId !== getKeyId(encryptionKey)) {
    throw new Error(`Cannot decrypt secret: its keyId is ${keyId}, expected ${getKeyId(encryptionKey)}`);
  }

  const payload = Buffer.from(encodedPayload, 'base64');
  const nonce = payload.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(encryptionKey, 'secrets'), nonce, {
    authTagLength: TAG_BYTES,
  });
  decipher.setAuthTag(payload.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(payload.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString('utf8');
}
