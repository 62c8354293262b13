import { noop } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { eraseSession, recordSessionRefresh } from '../../store/session-store';
import { api, requireSession } from '../client';

const LOGOUT_TIMEOUT_MS = 3_000;

/** Extends the session on the server, at most once a day. */
export async function refreshSession(): Promise<void> {
  const { token, refreshedAt } = requireSession();
  if (Date.now() - refreshedAt < millisecondsInDay) return;
  await api.post('/auth/refresh');
  await recordSessionRefresh(token);
}

/** Revokes the session if the server answers, and erases the account's data from the device either way. */
export async function signOut(): Promise<void> {
  const session = requireSession();
  await api.post('/auth/logout', { timeoutMs: LOGOUT_TIMEOUT_MS }).catch(noop);
  await eraseSession(session);
}
