import { describe, expect, it } from 'vitest';

import { decryptSecret, encryptSecret, getKeyId } from '../../src/lib/encryption.js';

const key = Buffer.alloc(32, 'key');

describe('secret encryption', () => {
  it.each(['whsec_abc', 'ключ 🔑', ''])('restores %j', (secret) => {
    expect(decryptSecret(key, encryptSecret(key, secret))).toBe(secret);
  });

  it('gives a different ciphertext each time', () => {
    expect(encryptSecret(key, 'secret')).not.toBe(encryptSecret(key, 'secret'));
  });

  it('names the key id when the key differs', () => {
    const encryptedSecret = encryptSecret(key, 'secret');

    expect(() => decryptSecret(Buffer.alloc(32, 'other'), encryptedSecret)).toThrow(`its keyId is ${getKeyId(key)}`);
  });

  it('detects a change to any byte', () => {
    const [keyId, encodedPayload] = encryptSecret(key, 'secret').split(':');
    const payload = Buffer.from(encodedPayload, 'base64');

    for (const [index, byte] of payload.entries()) {
      const modifiedPayload = Buffer.from(payload.with(index, byte ^ 1)).toString('base64');
      expect(() => decryptSecret(key, `${keyId}:${modifiedPayload}`)).toThrow('unable to authenticate data');
    }
  });
});
