import { describe, expect, it } from 'vitest';

import { loadConfig } from '../../src/config.js';

const requiredVariables = {
  DATABASE_URL: 'postgres://localhost/roomstead',
  PUBLIC_URL: 'https://work.test',
  ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
};

describe('loadConfig', () => {
  it('listens on loopback, trusts no proxy and sends no mail by default', () => {
    expect(loadConfig(requiredVariables)).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      trustedProxies: [],
      smtp: null,
    });
  });

  it('names every missing variable', () => {
    expect(() => loadConfig({})).toThrow(
      /DATABASE_URL is required.+PUBLIC_URL is required.+ENCRYPTION_KEY is required/s,
    );
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/roomstead'],
    ['PUBLIC_URL', 'work.test'],
    ['ENCRYPTION_KEY', 'dG9vIHNob3J0'],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'true'],
    ['RATE_LIMIT_PER_MINUTE', 'unlimited'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => loadConfig({ ...requiredVariables, [name]: value })).toThrow(`${name} is invalid`);
  });

  it('treats an empty variable as unset', () => {
    expect(loadConfig({ ...requiredVariables, PORT: '', SMTP_URL: '' })).toMatchObject({ port: 3000, smtp: null });
  });

  it('requires MAIL_FROM when SMTP_URL is set', () => {
    expect(() => loadConfig({ ...requiredVariables, SMTP_URL: 'smtp://mail.test' })).toThrow('MAIL_FROM is required');
  });
});
