import { lookup } from 'node:dns/promises';

import type { Config } from '../../../config.js';
import { ValidationError } from '../../../lib/errors.js';
import type { CreateWebhookInput } from './schemas.js';
import { requireAllowedTarget } from './target-policy.js';

function parseTargetUrl(targetUrl: string): URL {
  if (!/^https?:\/\/\S+$/i.test(targetUrl) || !URL.canParse(targetUrl)) {
    throw new ValidationError('targetUrl', 'invalid_target', 'targetUrl is not an http or https URL');
  }
  const url = new URL(targetUrl);
  // The URL is stored unencrypted and shown to every admin.
  if (url.username || url.password) {
    throw new ValidationError('targetUrl', 'target_has_credentials', 'targetUrl contains a user name or password');
  }
  return url;
}

/** Throws unless an outgoing webhook has events and a permitted target, and an incoming one has neither. */
export async function validateWebhook(
  config: Config,
  { direction, targetUrl, events = [] }: Pick<CreateWebhookInput, 'direction' | 'targetUrl' | 'events'>,
): Promise<void> {
  if (direction === 'in') {
    if (!targetUrl && events.length === 0) return;
    const field = targetUrl ? 'targetUrl' : 'events';
    throw new ValidationError(field, 'invalid_input', `${field} applies only if direction is "out"`);
  }

  const { hostname } = parseTargetUrl(targetUrl ?? '');
  if (events.length === 0) throw new ValidationError('events', 'no_events', 'events is empty, expected an event type');
  // A name that does not resolve yet is accepted, because every delivery checks the address that it connects to.
  const addresses = await lookup(hostname.replace(/^\[|\]$/g, ''), { all: true }).catch(() => []);
  for (const { address } of addresses) requireAllowedTarget(config, { hostname, address });
}
