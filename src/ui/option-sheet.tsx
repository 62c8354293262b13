import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/tones';
import { ListSection } from './list-section';
import { SelectableRow } from './selectable-row';
import { showSheet } from './show-sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
}

interface OptionSheetOptions<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue?: Value;
  footer?: string;
}

/** Resolves with the selected value, or undefined if the user dismissed the sheet. */
export function showOptionSheet<Value>({
  title,
  options,
  selectedValue,
  footer,
}: OptionSheetOptions<Value>): Promise<Value | undefined> {
  return showSheet<Value>({
    title,
    renderContent: (selectValue) => (
      <ListSection footer={footer}>
        {options.map(({ value, label, description, ...rowProps }, index) => (
          <SelectableRow
            key={index}
            title={label}
            subtitle={description}
            selected={value === selectedValue}
            onPress={() => selectValue(value)}
            {...rowProps}
          />
        ))}
      </ListSection>
    ),
  });
}
