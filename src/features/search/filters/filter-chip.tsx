import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Chip } from '../../../ui/chip';
import { showOptionSheet, type SheetOption } from '../../../ui/option-sheet';

interface FilterChipProps<Value> {
  label: string;
  options: SheetOption<Value>[];
  /** Undefined while the filter is not set. */
  selectedLabel?: string;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>({ label, options, selectedLabel, onChange }: FilterChipProps<Value>): ReactNode {
  if (selectedLabel === undefined) {
    return (
      <Chip
        label={label}
        trailingIcon={ChevronDown}
        onPress={async () => onChange(await showOptionSheet({ title: label, options }))}
      />
    );
  }
  return (
    <Chip
      selected
      label={selectedLabel}
      aria-label={`Remove filter: ${selectedLabel}`}
      trailingIcon={X}
      onPress={() => onChange(undefined)}
    />
  );
}
