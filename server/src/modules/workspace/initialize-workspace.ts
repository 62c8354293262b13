import { ConfigError } from '../../config.js';
import { getSingleRow } from '../../db/rows.js';
import { workspaces } from '../../db/schema/workspace.js';
import { decryptSecret, encryptSecret } from '../../lib/encryption.js';
import type { ServerContext } from '../context.js';

/** Creates the workspace row on the first start, and refuses a later start with another `ENCRYPTION_KEY`. */
export async function initializeWorkspace({ database, config }: ServerContext): Promise<void> {
  await database
    .insert(workspaces)
    .values({ keyCheckValue: encryptSecret(config.encryptionKey, 'roomstead') })
    .onConflictDoNothing();

  const { keyCheckValue } = getSingleRow(await database.select().from(workspaces));
  try {
    decryptSecret(config.encryptionKey, keyCheckValue);
  } catch (error) {
    throw new ConfigError('ENCRYPTION_KEY is not the key that this database was first started with.', { cause: error });
  }
}
