import { sanitizeText, truncateText } from '../../../lib/text.js';
import { formatCodeBlock } from '../../messages/markdown/format-markdown.js';
import { MAX_MESSAGE_LENGTH } from '../../messages/schemas.js';
import { formatAlerts } from './format-alerts.js';
import { formatGitHubEvent } from './format-github-event.js';
import { formatSlackPayload } from './format-slack-payload.js';

const MAX_JSON_LENGTH = 2000;

/** Returns the Markdown of the message for `payload`. It is never empty: an unknown format is shown as JSON. */
export function formatPayload(payload: unknown, gitHubEventName = ''): string {
  const markdown =
    (gitHubEventName && formatGitHubEvent(gitHubEventName, payload)) ||
    formatAlerts(payload) ||
    formatSlackPayload(payload);
  const text = truncateText(sanitizeText(markdown).trim(), MAX_MESSAGE_LENGTH);
  return text || formatCodeBlock(truncateText(JSON.stringify(payload, null, 2), MAX_JSON_LENGTH));
}
