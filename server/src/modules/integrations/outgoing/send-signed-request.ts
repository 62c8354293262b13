import type { Readable } from 'node:stream';

import axios, { isAxiosError } from 'axios';
import { useAgent } from 'request-filtering-agent';
import { Webhook as WebhookSigner } from 'standardwebhooks';

import type { Config } from '../../../config.js';
import type { WebhookDeliveryRow } from '../../../db/schema/webhooks.js';
import { SECOND_MS } from '../../../lib/clock.js';
import { SERVER_VERSION } from '../../../lib/version.js';
import type { ServerContext } from '../../context.js';
import { PrivateTargetError, requireAllowedTarget } from '../webhooks/target-policy.js';

interface SignedRequest {
  targetUrl: string;
  secret: string;
  deliveryId: string;
  payload: string;
}

export type AttemptResult = Pick<WebhookDeliveryRow, 'responseStatus' | 'errorCode'>;

/** The agent checks the address that it connects to, so a name cannot resolve differently between check and use. */
function createFilteringAgent(config: Config, targetUrl: string) {
  const { href, hostname } = new URL(targetUrl);
  return useAgent(href, {
    // `filter` decides instead, because the agent's own allow list takes no host names.
    allowPrivateIPAddress: true,
    filter(address, { range }) {
      requireAllowedTarget(config, { hostname, address }, range);
      return true;
    },
  });
}

/** Sends one Standard Webhooks request. The response body is never read. */
export async function sendSignedRequest(
  { config, clock }: ServerContext,
  { targetUrl, secret, deliveryId, payload }: SignedRequest,
  timeoutSignal: AbortSignal,
): Promise<AttemptResult> {
  const currentTime = clock.getCurrentTime();
  const agent = createFilteringAgent(config, targetUrl);
  try {
    const { status, data } = await axios.post<Readable>(targetUrl, Buffer.from(payload), {
      headers: {
        'content-type': 'application/json',
        'user-agent': `Roomstead/${SERVER_VERSION}`,
        'webhook-id': deliveryId,
        'webhook-timestamp': Math.floor(currentTime.getTime() / SECOND_MS),
        'webhook-signature': new WebhookSigner(secret).sign(deliveryId, currentTime, payload),
      },
      httpAgent: agent,
      httpsAgent: agent,
      // Through a proxy from the environment, the agent would check the proxy's address and not the target's.
      proxy: false,
      maxRedirects: 0,
      responseType: 'stream',
      decompress: false,
      validateStatus: null,
      signal: timeoutSignal,
    });
    data.destroy();
    return { responseStatus: status, errorCode: status >= 200 && status < 300 ? null : 'http_status' };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    if (error.cause instanceof PrivateTargetError) return { responseStatus: null, errorCode: 'private_target' };
    return { responseStatus: null, errorCode: timeoutSignal.aborted ? 'timeout' : 'connection_failed' };
  }
}
