import { z } from 'zod';

export const storageVariablesSchema = z.object({
  STORAGE_DIRECTORY: z.string().default('./data'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'expected an http or https URL' }).optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

type StorageVariables = z.output<typeof storageVariablesSchema>;

const REQUIRED_S3_VARIABLES = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

export interface S3Config {
  kind: 's3';
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export type StorageConfig = { kind: 'disk'; directory: string } | S3Config;

/** An incomplete set of S3 variables is an error, so that files never go to the local disk by accident. */
export function checkS3Variables(variables: StorageVariables, context: z.RefinementCtx): void {
  const missingNames = REQUIRED_S3_VARIABLES.filter((name) => !variables[name]);
  if (missingNames.length === REQUIRED_S3_VARIABLES.length) return;
  for (const name of missingNames) context.addIssue({ code: 'custom', path: [name] });
}

export function createStorageConfig(variables: StorageVariables): StorageConfig {
  const { S3_ENDPOINT: endpoint, S3_BUCKET: bucket, S3_REGION: region } = variables;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = variables;
  return endpoint && bucket && accessKeyId && secretAccessKey
    ? { kind: 's3', endpoint, bucket, region, accessKeyId, secretAccessKey }
    : { kind: 'disk', directory: variables.STORAGE_DIRECTORY };
}
