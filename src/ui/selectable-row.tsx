import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

interface SelectableRowProps extends ListRowProps {
  /** `radio` for one choice of several, `checkbox` for any number. */
  role?: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
}

export function SelectableRow({ role = 'radio', selected, onPress, ...rowProps }: SelectableRowProps): ReactNode {
  return (
    <ListRow
      role={role}
      aria-checked={selected}
      indicator={
        <Icon icon={selected ? CircleCheck : Circle} size={22} color={selected ? 'primary' : 'textTertiary'} />
      }
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      {...rowProps}
    />
  );
}
