import type { ReactNode } from 'react';

import { Text } from '../../../ui/text';

/** The line inside a row of the editor that says what is wrong with it. */
export function RowMessage({ error, warning }: { error?: string; warning?: string }): ReactNode {
  if (!error && !warning) return null;
  return (
    <Text role="alert" aria-live="polite" variant="subhead" color={error ? 'danger' : 'warning'}>
      {error ?? warning}
    </Text>
  );
}
