import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getAgentsQuery } from '../../../api/agents/agent-queries';
import type { BotAction } from '../../../types/bots';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showSheet } from '../../../ui/show-sheet';
import { ACTION_KINDS } from '../definition/action-kinds';
import { ActionRow } from '../definition/definition-rows';
import { setActions, showActionEditor } from './action-editor';
import { MAX_ACTION_COUNT, type BotFormApi } from './bot-form-schema';
import { useFormErrors } from './form-errors';
import { RowMessage } from './row-message';

export function ActionsSection({ form }: { form: BotFormApi }): ReactNode {
  const [trigger, actions, roomIds] = useWatch({ control: form.control, name: ['trigger', 'actions', 'roomIds'] });
  const getError = useFormErrors(form);
  const { data: agents } = useQuery(getAgentsQuery());
  const canAddMore = actions.length > 0 && actions.length < MAX_ACTION_COUNT;

  async function addAction(): Promise<void> {
    // A schedule has nothing to route.
    const kinds = Object.values(ACTION_KINDS).filter(
      (kind) => trigger.kind !== 'schedule' || kind !== ACTION_KINDS.routeToRoom,
    );
    const action = await showSheet<BotAction>({
      title: 'Add action',
      renderContent: (selectAction) => (
        <ListSection>
          {kinds.map(({ label, description, icon, tone, emptyAction }) => (
            <ListRow
              key={label}
              leading={<IconTile icon={icon} tone={tone} />}
              title={label}
              subtitle={description}
              onPress={() => selectAction(emptyAction)}
            />
          ))}
        </ListSection>
      ),
    });
    if (!action) return;
    setActions(form, [...actions, action]);
    await showActionEditor(form, actions.length);
  }

  function getWarning(action: BotAction): string | undefined {
    if (action.kind === 'routeToRoom' && action.roomId !== '' && !roomIds.includes(action.roomId)) {
      return "The bot isn't in that room yet";
    }
    const agent = agents?.find(({ id }) => action.kind === 'runAgent' && id === action.agentId);
    const isAgentMissing = agent && roomIds.some((roomId) => !agent.roomIds.includes(roomId));
    return isAgentMissing ? `${agent.name} isn't in all of this bot's rooms` : undefined;
  }

  return (
    <ListSection title="Then" action={canAddMore ? { label: 'Add action', onPress: addAction } : undefined}>
      {actions.map((action, index) => (
        <ActionRow key={index} action={action} index={index} chevron onPress={() => showActionEditor(form, index)}>
          <RowMessage error={getError(`actions.${index}`)} warning={getWarning(action)} />
        </ActionRow>
      ))}
      {actions.length === 0 && (
        <ListRow
          leading={<IconTile icon={Plus} />}
          title="Add action"
          subtitle="What should the bot do?"
          onPress={addAction}
        >
          <RowMessage error={getError('actions')} />
        </ListRow>
      )}
    </ListSection>
  );
}
