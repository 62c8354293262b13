import type { ReactNode } from 'react';

import { IconTile } from '../../ui/icon-tile';
import { INTEGRATION_KINDS } from './integration-kinds';

export function IntegrationTile({ kind, size }: { kind: keyof typeof INTEGRATION_KINDS; size?: number }): ReactNode {
  const { icon, tone } = INTEGRATION_KINDS[kind];
  return <IconTile icon={icon} tone={tone} size={size} />;
}
