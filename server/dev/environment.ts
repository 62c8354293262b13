import type { Environment } from '../src/config.js';

export const DEVELOPMENT_ENVIRONMENT: Environment = {
  PUBLIC_URL: 'http://localhost:3000',
  ENCRYPTION_KEY: Buffer.alloc(32, 'development').toString('base64'),
  LOG_LEVEL: 'warn',
  WEBHOOK_ALLOWED_HOSTS: '127.0.0.1,localhost',
};
