import { expect, it } from 'vitest';

import { loadConfig } from '../../src/config.js';
import { createTestEnvironment } from '../support/server.js';

it('stores files in ./data by default', () => {
  const { storage } = loadConfig(createTestEnvironment({ STORAGE_DIRECTORY: undefined }));

  expect(storage).toEqual({ kind: 'disk', directory: './data' });
});

it('names each missing variable of an incomplete S3 configuration', () => {
  const environment = createTestEnvironment({ S3_BUCKET: 'files', S3_ACCESS_KEY_ID: 'roomstead' });

  expect(() => loadConfig(environment)).toThrow(/S3_ENDPOINT is required\s+S3_SECRET_ACCESS_KEY is required/);
});
