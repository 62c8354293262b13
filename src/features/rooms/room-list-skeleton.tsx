import type { ReactNode } from 'react';

import { spacing } from '../../theme/metrics';
import { ListSkeleton } from '../../ui/skeleton';

export function RoomListSkeleton(): ReactNode {
  return <ListSkeleton style={{ marginHorizontal: spacing.page, marginTop: spacing.sm }} />;
}
