import type { ReactNode } from 'react';

import { EntityHeadingSkeleton } from '../../ui/entity-heading';
import { ListSkeleton } from '../../ui/skeleton';

/** The first-load placeholder of a webhook's or a service account's screen. */
export function IntegrationSkeleton(): ReactNode {
  return (
    <>
      <EntityHeadingSkeleton />
      <ListSkeleton rowCount={3} />
    </>
  );
}
