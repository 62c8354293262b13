import { z } from 'zod';

import { agentFailureReason } from '../../../db/schema/agents.js';

export const DEFAULT_CONTEXT_TOKENS = 4096;

export const failureReasonSchema = z.enum(agentFailureReason.enumValues).meta({ id: 'AgentFailureReason' });

const baseUrlSchema = z
  .url({ protocol: /^https?$/, normalize: true })
  .max(500)
  .regex(/^[^@?#]*$/, 'Invalid URL: expected no credentials, query or fragment')
  .overwrite((url) => url.replace(/(\/chat\/completions)?\/*$/, ''))
  .describe('Includes `/v1`');

export const modelConnectionSchema = z.object({
  baseUrl: baseUrlSchema,
  apiKey: z
    .string()
    .trim()
    .max(4096)
    .regex(/^[!-~]*$/, 'Invalid key: expected printable ASCII without spaces')
    .optional()
    .describe('Omit it to keep the saved key, which is dropped if the origin changes. An empty string removes it.'),
});

export const saveModelProviderSchema = modelConnectionSchema.extend({
  maxContextTokens: z.int().min(2048).max(2_000_000).optional().describe(`${DEFAULT_CONTEXT_TOKENS} by default`),
});

export const modelProviderSchema = z
  .object({
    baseUrl: z.string().nullable().describe('Null until a model is connected'),
    hasApiKey: z.boolean(),
    maxContextTokens: z.int(),
  })
  .meta({ id: 'ModelProvider' });

export const connectionTestSchema = z
  .object({
    models: z.array(z.string()),
    respondingModel: z.string().nullable().describe('The first listed model that answered a prompt'),
    failureReason: failureReasonSchema.nullable(),
  })
  .meta({ id: 'ModelConnectionTest' });

export type ModelConnection = z.infer<typeof modelConnectionSchema>;
export type SaveModelProviderInput = z.infer<typeof saveModelProviderSchema>;
export type ModelProvider = z.infer<typeof modelProviderSchema>;
export type ConnectionTest = z.infer<typeof connectionTestSchema>;
