import { z } from 'zod';

import { checkS3Variables, createStorageConfig, storageVariablesSchema } from './storage/storage-config.js';

const ENCRYPTION_KEY_BYTES = 32;

const positiveIntegerSchema = z.coerce.number().int().positive();

const commaSeparatedSchema = z.string().transform((value) => value.split(/[\s,]+/).filter(Boolean));

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected postgres://user:password@host:port/database'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'expected an http or https URL' }),
  ENCRYPTION_KEY: z
    .string()
    .transform((value) => Buffer.from(value, 'base64'))
    .refine((key) => key.length === ENCRYPTION_KEY_BYTES, 'expected 32 bytes in base64: openssl rand -base64 32'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  TRUST_PROXY: commaSeparatedSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected IP addresses or CIDR ranges')))
    .default([]),
  ...storageVariablesSchema.shape,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp or smtps URL' }).optional(),
  MAIL_FROM: z.string().includes('@', 'expected an email address').optional(),
  WEBHOOK_ALLOWED_HOSTS: commaSeparatedSchema
    .pipe(
      z.array(
        z.union(
          [z.hostname().toLowerCase(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'expected host names, IP addresses or CIDR ranges',
        ),
      ),
    )
    .default([]),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(1200),
  AUTH_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(60),
  AGENT_RUN_TIMEOUT_SECONDS: positiveIntegerSchema.max(3600).default(60),
});

const configSchema = environmentSchema
  .refine((variables) => !variables.SMTP_URL || variables.MAIL_FROM, { path: ['MAIL_FROM'] })
  .superRefine(checkS3Variables)
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    /** Has no trailing slash. */
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    encryptionKey: variables.ENCRYPTION_KEY,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUST_PROXY,
    storage: createStorageConfig(variables),
    smtp: variables.SMTP_URL && variables.MAIL_FROM ? { url: variables.SMTP_URL, from: variables.MAIL_FROM } : null,
    webhookAllowedHosts: variables.WEBHOOK_ALLOWED_HOSTS,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    authRateLimitPerMinute: variables.AUTH_RATE_LIMIT_PER_MINUTE,
    agentRunTimeoutSeconds: variables.AGENT_RUN_TIMEOUT_SECONDS,
  }));

export type Config = z.output<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** A setting is missing or wrong. The message is complete, so entry points print it without a stack trace. */
export class ConfigError extends Error {}

/** Validates the environment. An empty variable counts as unset, as container tools pass unset variables that way. */
export function loadConfig(environment: Environment = process.env): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in variables ? `  ${name} is invalid: ${issue.message}` : `  ${name} is required`;
  });
  throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
}
