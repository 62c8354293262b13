import { useQuery } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';

import { getAttachmentQuery } from '../../../api/files/file-queries';
import { formatBytes } from '../../../lib/format-bytes';
import type { RoomFile } from '../../../types/files';

type AttachmentDisplay = { title: string; subtitle: string } & (
  { file: RoomFile } | { file?: undefined; icon: LucideIcon }
);

const PLACEHOLDERS = {
  loading: { icon: Paperclip, title: 'Attachment', subtitle: 'Loading…' },
  unavailable: { icon: CloudOff, title: 'Attachment', subtitle: 'Needs a connection' },
  restricted: { icon: Lock, title: 'Restricted file', subtitle: "You don't have access" },
  deleted: { icon: FileX, title: 'File deleted', subtitle: 'No longer available' },
};

/** Returns a message's file with its labels, or the placeholder that says why it cannot be shown. */
export function useAttachment(roomId: string, fileId: string): AttachmentDisplay {
  const { data, isFetching } = useQuery(getAttachmentQuery(roomId, fileId));
  if (data === undefined) return PLACEHOLDERS[isFetching ? 'loading' : 'unavailable'];
  if (typeof data === 'string') return PLACEHOLDERS[data];
  const size = formatBytes(data.sizeBytes);
  return {
    file: data,
    title: data.name,
    subtitle: data.versionCount > 1 ? `${size} · Version ${data.currentVersion}` : size,
  };
}
