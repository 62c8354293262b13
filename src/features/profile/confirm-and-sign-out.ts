import { signOut } from '../../api/session/session-requests';
import { formatCount } from '../../lib/format-count';
import { useDraftsStore } from '../../store/drafts-store';
import { useOutboxStore } from '../../store/outbox-store';
import { useUploadsStore } from '../../store/uploads-store';
import { sendMessageHandler } from '../../sync/messages/message-outbox';
import { advanceReadMarkerHandler } from '../../sync/rooms/read-marker-outbox';
import { showConfirmDialog } from '../../ui/confirm-dialog';

/** Signs out after a confirmation that names what has not been sent. */
export async function confirmAndSignOut(): Promise<void> {
  const unsentSummary = describeUnsentItems();
  const isConfirmed = await showConfirmDialog({
    title: 'Sign out?',
    message: unsentSummary
      ? `You'll lose what hasn't been sent from this phone: ${unsentSummary}.`
      : 'Your rooms are removed from this phone until you sign in again.',
    confirmLabel: 'Sign out',
    destructive: true,
  });
  if (isConfirmed) await signOut();
}

function describeUnsentItems(): string {
  // A read marker is queued without any input from the user, who would not recognize it as an unsent change.
  const items = useOutboxStore.getState().items.filter((item) => item.kind !== advanceReadMarkerHandler.kind);
  const messageCount = items.filter((item) => item.kind === sendMessageHandler.kind).length;
  const countsByNoun = {
    message: messageCount,
    change: items.length - messageCount,
    draft: Object.keys(useDraftsStore.getState().drafts).length,
    file: useUploadsStore.getState().uploads.length,
  };
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}
