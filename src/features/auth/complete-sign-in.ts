import { saveServer, type Server } from '../../store/server-store';
import { startSession } from '../../store/session-store';
import type { SignInResult } from '../../types/accounts';

/** Stores `server` with its session. A server that only a link named is not stored before this point. */
export async function completeSignIn(server: Server, result: SignInResult): Promise<void> {
  await saveServer(server);
  await startSession(server.url, result);
}
