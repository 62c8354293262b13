import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AgentCapability } from '../../../types/agents';
import { Chip, ChipGroup } from '../../../ui/chip';
import { SectionHeader } from '../../../ui/list-section';
import type { PromptRequest } from './use-agent-panel';

const SUGGESTIONS: Required<PromptRequest>[] = [
  { prompt: 'Summarise today', capability: 'summarise' },
  { prompt: 'List open questions', capability: 'answer' },
  { prompt: 'Draft a weekly update', capability: 'generate' },
  { prompt: 'Suggest tasks', capability: 'automate' },
];

interface SuggestedPromptsProps {
  capabilities: AgentCapability[];
  disabled: boolean;
  onSelect: (request: PromptRequest) => void;
}

export function SuggestedPrompts({ capabilities, disabled, onSelect }: SuggestedPromptsProps): ReactNode {
  return (
    <View>
      <SectionHeader title="Try" />
      <ChipGroup>
        {SUGGESTIONS.filter(({ capability }) => capabilities.includes(capability)).map((request) => (
          <Chip key={request.prompt} label={request.prompt} disabled={disabled} onPress={() => onSelect(request)} />
        ))}
      </ChipGroup>
    </View>
  );
}
