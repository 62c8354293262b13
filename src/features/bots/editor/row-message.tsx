import type { ReactNode } from 'react';

import { useAnnouncement } from '../../../ui/announce';
import { Text } from '../../../ui/text';

/** The line inside a row of the editor that says what is wrong with it. */
export function RowMessage({ error, warning }: { error?: string; warning?: string }): ReactNode {
  useAnnouncement(error);
  if (!error && !warning) return null;
  return (
    <Text role="alert" variant="subhead" color={error ? 'danger' : 'warning'}>
      {error ?? warning}
    </Text>
  );
}
