import { useQuery } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { getAgentsQuery } from '../../../api/agents/agent-queries';
import { QueryState } from '../../../components/query-state';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { SelectableRow } from '../../../ui/selectable-row';
import { ListSkeleton } from '../../../ui/skeleton';
import { FieldMessage } from '../../../ui/text-field';
import type { ActionFieldProps } from './action-field-props';
import { TemplateField } from './template-field';

export function AgentFields({ action, precedingSteps, getError, onChange }: ActionFieldProps<'runAgent'>): ReactNode {
  const agentsQuery = useQuery(getAgentsQuery());
  return (
    <>
      <TemplateField
        label="What to ask"
        multiline
        template={action.prompt}
        precedingSteps={precedingSteps}
        error={getError('prompt')}
        onChangeTemplate={(prompt) => onChange({ ...action, prompt })}
      />
      <QueryState query={agentsQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {(agents) => (
          <ListSection>
            {agents.map(({ id, name }) => (
              <SelectableRow
                key={id}
                icon={Sparkles}
                tone="agent"
                title={name}
                selected={id === action.agentId}
                onPress={() => onChange({ ...action, agentId: id })}
              />
            ))}
            {agents.length === 0 && <ListRow title="No agents yet" subtitle="Create one in the Admin Console first" />}
          </ListSection>
        )}
      </QueryState>
      <FieldMessage error={getError('agentId')} hint="The agent has to be in the bot's rooms too." />
    </>
  );
}
