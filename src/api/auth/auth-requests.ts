import { modelName } from 'expo-device';

import type { Health, InvitationPreview, SignInResult } from '../../types/accounts';
import type { RequestBody } from '../../types/api';
import { ApiError } from '../api-error';
import { createPublicApi } from '../client';

const HEALTH_TIMEOUT_MS = 6_000;

// The model and not the device's own name, which usually contains its owner's name.
const deviceName = modelName ?? undefined;

export async function fetchHealth(serverUrl: string): Promise<Health> {
  const health = await createPublicApi(serverUrl).get('/health', { timeoutMs: HEALTH_TIMEOUT_MS });
  // A typed address can belong to any service, and many have a /health route.
  if (typeof health?.apiVersion !== 'number') {
    throw new ApiError('unexpected_response', `GET ${serverUrl}/health returned no numeric apiVersion`);
  }
  return health;
}

export function signInWithPassword(
  serverUrl: string,
  credentials: RequestBody<'post', '/auth/login'>,
): Promise<SignInResult> {
  return createPublicApi(serverUrl).post('/auth/login', { body: { ...credentials, deviceName } });
}

export async function requestMagicLink(serverUrl: string, email: string): Promise<void> {
  await createPublicApi(serverUrl).post('/auth/magic', { body: { email } });
}

export function verifyMagicCode(
  serverUrl: string,
  credentials: RequestBody<'post', '/auth/magic/verify'>,
): Promise<SignInResult> {
  return createPublicApi(serverUrl).post('/auth/magic/verify', { body: { ...credentials, deviceName } });
}

export function previewInvitation(serverUrl: string, code: string): Promise<InvitationPreview> {
  return createPublicApi(serverUrl).post('/auth/invitations/preview', { body: { code } });
}

export function acceptInvitation(
  serverUrl: string,
  account: RequestBody<'post', '/auth/invitations/accept'>,
): Promise<SignInResult> {
  return createPublicApi(serverUrl).post('/auth/invitations/accept', { body: { ...account, deviceName } });
}
