import { createHmac, timingSafeEqual } from 'node:crypto';

import { Webhook as WebhookVerifier, WebhookVerificationError } from 'standardwebhooks';

import { getHeader, type IncomingRequest } from './incoming-request.js';

const STANDARD_HEADER_NAMES = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];

/** The library also refuses a timestamp that is more than 5 minutes from now. */
function hasValidStandardSignature(request: IncomingRequest, secret: string): boolean {
  const headers = Object.fromEntries(STANDARD_HEADER_NAMES.map((name) => [name, getHeader(request, name)]));
  try {
    new WebhookVerifier(secret).verify(request.rawBody, headers, { jsonParse: false });
    return true;
  } catch (error) {
    if (error instanceof WebhookVerificationError) return false;
    throw error;
  }
}

/** GitHub, Gitea, Forgejo and Grafana sign the body alone, with the secret's whole text as the key. */
function hasValidBodySignature(request: IncomingRequest, secret: string): boolean {
  const header = getHeader(request, 'x-hub-signature-256') || getHeader(request, 'x-grafana-alerting-signature');
  const hexDigest = header.match(/^(?:sha256=)?([\da-f]{64})$/i)?.[1];
  if (!hexDigest) return false;
  return timingSafeEqual(Buffer.from(hexDigest, 'hex'), createHmac('sha256', secret).update(request.rawBody).digest());
}

export function hasValidSignature(request: IncomingRequest, secret: string): boolean {
  return getHeader(request, 'webhook-signature')
    ? hasValidStandardSignature(request, secret)
    : hasValidBodySignature(request, secret);
}
