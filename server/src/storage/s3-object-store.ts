import { Readable } from 'node:stream';

import { DeleteObjectCommand, GetObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import { MINUTE_MS, SECOND_MS } from '../lib/clock.js';
import type { ObjectStore } from './object-store.js';
import type { S3Config } from './storage-config.js';

export function createS3ObjectStore({ endpoint, bucket, region, accessKeyId, secretAccessKey }: S3Config): ObjectStore {
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // The `auto` mode, which the host's AWS settings could select, queries the instance metadata service.
    defaultsMode: 'standard',
    // Self-hosted servers rarely have a DNS name per bucket, and many reject the SDK's optional checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10 * SECOND_MS,
      socketTimeout: 3 * MINUTE_MS,
      // A download holds its socket for as long as the phone reads, so the default limit of 50 would block others.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  return {
    async writeObject(objectKey, content) {
      const params = { Bucket: bucket, Key: objectKey, Body: Readable.from(content) };
      // Each queued part is a 5 MiB buffer.
      await new Upload({ client, params, queueSize: 1 }).done();
    },
    async *readObject(objectKey, { start, end }) {
      const command = new GetObjectCommand({ Bucket: bucket, Key: objectKey, Range: `bytes=${start}-${end}` });
      const { Body: body } = await client.send(command);
      if (!(body instanceof Readable)) throw new Error(`S3 returned no body for objectKey "${objectKey}"`);
      yield* body;
    },
    async deleteObject(objectKey) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: objectKey }));
    },
  };
}
