import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { requireSession } from '../../api/client';
import { parseMessageUrl } from '../../lib/message-links';
import { truncateText } from '../../lib/truncate-text';
import { showConfirmDialog } from '../../ui/confirm-dialog';
import { showToast } from '../../ui/toast';

const MAX_DISPLAYED_URL_LENGTH = 200;

function removeScheme(url: string): string {
  return url.replace(/^(?:https?:\/\/|mailto:)/i, '');
}

function confirmDestination(href: string): Promise<boolean> {
  const message = truncateText(href, MAX_DISPLAYED_URL_LENGTH);
  return showConfirmDialog({ title: 'Open this link?', message, confirmLabel: 'Open' });
}

/** Opens a link to a message in the app, and any other in the system. A `label` that hides `href` asks first. */
export async function openLink(href: string, label: string): Promise<void> {
  const messageId = parseMessageUrl(requireSession().serverUrl, href);
  if (messageId) return router.push(`/messages/${messageId}`);

  if (removeScheme(label) !== removeScheme(href) && !(await confirmDestination(href))) return;
  await openURL(href).catch(() => showToast('No app on this phone can open that link'));
}
