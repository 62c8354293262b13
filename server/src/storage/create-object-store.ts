import { createDiskObjectStore } from './disk-object-store.js';
import type { ObjectStore } from './object-store.js';
import { createS3ObjectStore } from './s3-object-store.js';
import type { StorageConfig } from './storage-config.js';

export function createObjectStore(config: StorageConfig): ObjectStore {
  return config.kind === 's3' ? createS3ObjectStore(config) : createDiskObjectStore(config.directory);
}
