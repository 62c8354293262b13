import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ListRow } from './list-row';
import { ListSection } from './list-section';
import { showSheet } from './show-sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetOptions {
  title?: string;
  /** Each group is one card. `false` entries and empty groups are skipped, so write `canEdit && action`. */
  groups: (SheetAction | false)[][];
  /** Renders controls above the actions; they call `selectAction` to close the sheet and run a handler. */
  renderHeader?: (selectAction: (onPress: () => void) => void) => ReactNode;
}

/** The selected action runs after the sheet has closed, so it may open a system picker or another sheet. */
export async function showActionSheet({ title, groups, renderHeader }: ActionSheetOptions): Promise<void> {
  const visibleGroups = groups
    .map((group) => group.filter((action) => action !== false))
    .filter((group) => group.length > 0);
  const runSelectedAction = await showSheet<() => void>({
    title,
    renderContent: (selectAction) => (
      <>
        {renderHeader?.(selectAction)}
        {visibleGroups.map((group, groupIndex) => (
          <ListSection key={groupIndex}>
            {group.map(({ label, description, onPress, ...rowProps }) => (
              <ListRow
                key={label}
                title={label}
                subtitle={description}
                onPress={() => selectAction(onPress)}
                {...rowProps}
              />
            ))}
          </ListSection>
        ))}
      </>
    ),
  });
  runSelectedAction?.();
}
