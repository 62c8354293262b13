import type { ComponentProps, ReactNode } from 'react';

import { Header } from '../ui/header';
import { OfflineBanner } from './offline-banner';

/** The Header of a screen whose changes are sent directly and cannot wait in the outbox. */
export function SettingsHeader(headerProps: ComponentProps<typeof Header>): ReactNode {
  return (
    <>
      <Header {...headerProps} />
      <OfflineBanner consequence="Changes need a connection." />
    </>
  );
}
