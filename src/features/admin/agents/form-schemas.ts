import { z } from 'zod';

import { nameSchema } from '../../../lib/account-schemas';

const ADDRESS_PATTERN = /^(?:(https?):\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?)(\/[^\s?#@]*)?$/i;
const CONTEXT_SIZE_MESSAGE = 'Enter a number from 2,048 to 2,000,000';

/** Completes what people type or paste: `gpu-box:11434` becomes `http://gpu-box:11434/v1`. */
function normalizeModelAddress(address: string): string {
  const [, scheme, host = '', path = ''] = ADDRESS_PATTERN.exec(address) ?? [];
  // Model servers listen without TLS on a port of their own. A host without a port is a proxy in front of one.
  const defaultScheme = /:(?!443$)\d+$/.test(host) ? 'http' : 'https';
  const basePath = path.replace(/(\/chat\/completions|\/models)?\/*$/, '');
  return `${scheme ?? defaultScheme}://${host}`.toLowerCase() + (basePath || '/v1');
}

export const modelFormSchema = z.object({
  baseUrl: z
    .string()
    .trim()
    .regex(ADDRESS_PATTERN, 'Enter an address like http://localhost:11434/v1')
    .transform(normalizeModelAddress),
  /** Undefined keeps the saved key. */
  apiKey: z
    .string()
    .trim()
    .regex(/^[!-~]*$/, 'A key has no spaces or accented letters')
    .optional(),
  maxContextTokens: z
    .string()
    .transform((text) => Number(text.replace(/[\s,.]/g, '')))
    .pipe(z.int(CONTEXT_SIZE_MESSAGE).min(2048, CONTEXT_SIZE_MESSAGE).max(2_000_000, CONTEXT_SIZE_MESSAGE)),
});

export const agentFormSchema = z.object({
  name: nameSchema,
  description: z.string().trim().max(120, 'Use at most 120 characters'),
  systemPrompt: z.string().trim().max(4000, 'Use at most 4,000 characters'),
  model: z.string().trim().min(1, 'Choose a model').max(200, 'Use at most 200 characters'),
  capabilities: z.array(z.enum(['summarise', 'answer', 'generate', 'automate'])).min(1, 'Turn on at least one'),
});

export type ModelFormInput = z.input<typeof modelFormSchema>;
export type ModelFormOutput = z.output<typeof modelFormSchema>;
export type AgentFormValues = z.infer<typeof agentFormSchema>;
