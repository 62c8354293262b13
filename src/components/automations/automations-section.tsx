import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../api/users/user-queries';
import { spacing } from '../../theme/metrics';
import type { Room } from '../../types/rooms';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { ListSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { showAutomationPicker, showAutomationSheet, type AutomationEntry } from './automation-sheets';
import { canManageAutomations, type AutomationSource } from './automation-source';

interface AutomationsSectionProps {
  room: Room;
  title: string;
  sources: AutomationSource[];
}

/** A Room Settings section that lists what is attached to the room, with one Add for all of `sources`. */
export function AutomationsSection({ room, title, sources }: AutomationsSectionProps): ReactNode {
  const user = useCurrentUser();
  const canManageSource = (source: AutomationSource) => canManageAutomations(room, user, source.kind);
  const entries = sources.flatMap((source) =>
    source.automations.map((automation) => ({ source, automation, canManage: canManageSource(source) })),
  );
  const attachedEntries = entries.filter((entry) => entry.automation.isAttached);
  const availableEntries = entries.filter((entry) => entry.canManage && !entry.automation.isAttached);
  const canAdd = sources.some(canManageSource);

  const unloadedQuery = sources.find((source) => source.query.data === undefined)?.query;
  if (unloadedQuery) return <UnloadedSection title={title} query={unloadedQuery} />;
  if (attachedEntries.length === 0 && !canAdd) return null;

  const addAction = {
    label: 'Add',
    'aria-label': `Add ${title.toLowerCase()}`,
    onPress: () => showAutomationPicker(availableEntries),
  };
  return (
    <ListSection title={title} action={canAdd ? addAction : undefined}>
      {attachedEntries.map((entry) => (
        <AutomationRow key={entry.automation.id} entry={entry} />
      ))}
      {attachedEntries.length === 0 && <SectionMessage text="None in this room yet" />}
    </ListSection>
  );
}

function AutomationRow({ entry }: { entry: AutomationEntry }): ReactNode {
  const { name, badge } = entry.automation;
  return (
    <ListRow
      icon={entry.source.icon}
      tone={entry.source.tone}
      title={name}
      trailing={badge && <Badge {...badge} />}
      chevron
      onPress={() => showAutomationSheet(entry)}
    />
  );
}

function UnloadedSection({ title, query }: { title: string; query: AutomationSource['query'] }): ReactNode {
  if (!query.isPaused && !query.error) return <ListSkeleton rowCount={1} />;
  return (
    <ListSection title={title} action={query.isPaused ? undefined : { label: 'Retry', onPress: () => query.refetch() }}>
      <SectionMessage text={query.isPaused ? "These will load when you're back online" : "Couldn't load these"} />
    </ListSection>
  );
}

function SectionMessage({ text }: { text: string }): ReactNode {
  return (
    <Text color="textTertiary" style={styles.message}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.lg },
});
