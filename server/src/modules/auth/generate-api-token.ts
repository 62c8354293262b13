import type { ApiTokenRow } from '../../db/schema/api-tokens.js';
import { generateToken, getSecretSuffix, hashToken } from '../../lib/tokens.js';

/** Distinguishes an API token from a session token, and lets secret scanners recognize it. */
export const API_TOKEN_PREFIX = 'roomstead_';

interface GeneratedApiToken {
  token: string;
  columns: Pick<ApiTokenRow, 'tokenHash' | 'tokenSuffix' | 'createdAt' | 'lastUsedAt'>;
}

/** Returns a new token and the columns that stand for it. The token itself is never stored. */
export function generateApiToken(createdAt: Date): GeneratedApiToken {
  const token = API_TOKEN_PREFIX + generateToken();
  return {
    token,
    columns: { tokenHash: hashToken(token), tokenSuffix: getSecretSuffix(token), createdAt, lastUsedAt: null },
  };
}
