import { z } from 'zod';

import { MAX_UPLOAD_BYTES } from '../../db/schema/workspace.js';
import { idSchema } from '../../lib/schemas.js';
import { nameSchema } from '../../lib/text.js';

export const healthSchema = z
  .object({
    name: z.string(),
    version: z.string(),
    apiVersion: z.int(),
    signInMethods: z.array(z.enum(['password', 'magicLink'])),
    setupRequired: z.boolean().describe('True until the `create-admin` command has run'),
  })
  .meta({ id: 'Health' });

export const MAX_RETENTION_DAYS = 36_500;

const retentionDaysSchema = z.int().min(1).max(MAX_RETENTION_DAYS).nullable().describe('Null keeps messages forever');

const retentionDefaultsSchema = z.object({
  channel: retentionDaysSchema,
  group: retentionDaysSchema,
  direct: retentionDaysSchema,
  crossTeam: retentionDaysSchema,
});

export const workspaceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    serverUrl: z.string(),
    retentionDefaults: retentionDefaultsSchema,
    pushPreviews: z.boolean(),
    maxUploadBytes: z.int(),
  })
  .meta({ id: 'Workspace' });

export const updateWorkspaceSchema = z
  .object({
    name: nameSchema,
    retentionDefaults: retentionDefaultsSchema.partial().describe('An omitted room type keeps its value'),
    pushPreviews: z.boolean(),
    maxUploadBytes: z.int().min(1).max(MAX_UPLOAD_BYTES),
  })
  .partial();

export type Health = z.infer<typeof healthSchema>;
export type Workspace = z.infer<typeof workspaceSchema>;
export type UpdateWorkspaceInput = z.infer<typeof updateWorkspaceSchema>;
