import CircleMinus from 'lucide-react-native/icons/circle-minus';

import { showActionSheet } from '../../ui/action-sheet';
import { Button } from '../../ui/button';
import { EntityHeading } from '../../ui/entity-heading';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { showSheet } from '../../ui/show-sheet';
import { Text } from '../../ui/text';
import { runAction } from '../run-action';
import type { AutomationSource, RoomAutomation } from './automation-source';

export interface AutomationEntry {
  source: AutomationSource;
  automation: RoomAutomation;
  canManage: boolean;
}

function describeAutomation({ label }: AutomationSource, { description }: RoomAutomation): string {
  return description ? `${label} · ${description}` : label;
}

/** Shows what an automation does, and lets a user who may manage it add it to the room or remove it. */
export function showAutomationSheet({ source, automation, canManage }: AutomationEntry): Promise<void> {
  const { id, name, isAttached, details, actions = [] } = automation;
  const toggleAttached = () =>
    runAction(() => source.setAttached(id, !isAttached), {
      successMessage: `${isAttached ? 'Removed' : 'Added'} ${name}`,
      undo: () => source.setAttached(id, isAttached),
    });
  const removeAction = { label: 'Remove from room', icon: CircleMinus, destructive: true, onPress: toggleAttached };

  return showActionSheet({
    renderHeader: (selectAction) => (
      <>
        <EntityHeading
          image={<IconTile icon={source.icon} tone={source.tone} size={56} />}
          title={name}
          subtitle={describeAutomation(source, automation)}
        />
        {details}
        {canManage && !isAttached && <Button label="Add to room" onPress={() => selectAction(toggleAttached)} />}
      </>
    ),
    groups: [actions, [canManage && isAttached && removeAction]],
  });
}

/** Lets the user select one of `entries`, and then shows its sheet. */
export async function showAutomationPicker(entries: AutomationEntry[]): Promise<void> {
  const selectedEntry = await showSheet<AutomationEntry>({
    title: 'Add to this room',
    renderContent: (selectEntry) =>
      entries.length === 0 ? (
        <Text color="textSecondary" align="center">
          {"There's nothing to add. A workspace admin can create more."}
        </Text>
      ) : (
        <ListSection>
          {entries.map((entry) => (
            <ListRow
              key={entry.automation.id}
              leading={<IconTile icon={entry.source.icon} tone={entry.source.tone} />}
              title={entry.automation.name}
              subtitle={describeAutomation(entry.source, entry.automation)}
              chevron
              onPress={() => selectEntry(entry)}
            />
          ))}
        </ListSection>
      ),
  });
  if (selectedEntry) await showAutomationSheet(selectedEntry);
}
