import { z } from 'zod';

import { apiTokenScope } from '../../db/schema/api-tokens.js';
import { timestampSchema } from '../../lib/schemas.js';
import { nameSchema } from '../../lib/text.js';

const scopeSchema = z.enum(apiTokenScope.enumValues).describe('`write` includes `read`');

export const apiTokenSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    scope: scopeSchema,
    tokenSuffix: z.string().describe("The token's last four characters"),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable().describe('Accurate to one minute'),
  })
  .meta({ id: 'ApiToken' });

export const issuedApiTokenSchema = apiTokenSchema
  .extend({ token: z.string().describe('Returned only this once') })
  .meta({ id: 'IssuedApiToken' });

export const createApiTokenSchema = z.object({ name: nameSchema, scope: scopeSchema });

export type ApiToken = z.infer<typeof apiTokenSchema>;
export type IssuedApiToken = z.infer<typeof issuedApiTokenSchema>;
export type CreateApiTokenInput = z.infer<typeof createApiTokenSchema>;
