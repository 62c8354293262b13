import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { isActiveRun } from '../../../api/agents/run-queries';
import { describeAgent, getAgentIcon } from '../../../components/agent-appearance';
import { Composer } from '../../../components/composer/composer';
import { Footnote } from '../../../ui/footnote';
import { IconTile } from '../../../ui/icon-tile';
import { ListSection } from '../../../ui/list-section';
import { FormScreen } from '../../../ui/screen';
import { SelectableRow } from '../../../ui/selectable-row';
import { ActiveRunCard } from '../run/active-run-card';
import { FailedRunCard } from '../run/failed-run-card';
import { MAX_PROMPT_LENGTH } from '../use-agent-commands';
import { PostedAnswer } from './posted-answer';
import { SuggestedPrompts } from './suggested-prompts';
import { useAgentPanel, type AgentPanelOptions } from './use-agent-panel';

// The placeholder of a multiline input wraps instead of truncating.
const MAX_PLACEHOLDER_NAME_LENGTH = 14;

interface AgentPanelProps extends AgentPanelOptions {
  header: ReactNode;
  modelHost: string;
}

export function AgentPanel({ header, modelHost, ...options }: AgentPanelProps): ReactNode {
  const { agent, run, draft, isBusy, selectAgent, changeDraft, submitDraft, submitSuggestion } = useAgentPanel(options);
  const inputRef = useRef<TextInput>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const footer = (
    <>
      <Footnote icon={ShieldCheck} text={`Runs on your organisation's model at ${modelHost}`} />
      <Composer
        value={draft}
        placeholder={agent.name.length > MAX_PLACEHOLDER_NAME_LENGTH ? 'Ask a question' : `Ask ${agent.name}`}
        maxLength={MAX_PROMPT_LENGTH}
        canSubmit={!isBusy && draft.trim() !== ''}
        isEditing={false}
        inputRef={inputRef}
        inputNativeId="agent-prompt"
        onChangeText={changeDraft}
        onSubmit={submitDraft}
      />
    </>
  );

  return (
    <FormScreen header={header} footer={footer} scrollRef={scrollRef}>
      <ListSection title="In this room">
        {options.agents.map((option) => (
          <SelectableRow
            key={option.id}
            leading={<IconTile icon={getAgentIcon(option)} tone="agent" />}
            title={option.name}
            subtitle={describeAgent(option)}
            selected={option.id === agent.id}
            onPress={() => selectAgent(option.id)}
          />
        ))}
      </ListSection>
      <SuggestedPrompts capabilities={agent.capabilities} disabled={isBusy} onSelect={submitSuggestion} />
      {run && (isActiveRun(run) || run.status === 'failed') && (
        <View onLayout={() => scrollRef.current?.scrollToEnd()}>
          {isActiveRun(run) ? <ActiveRunCard run={run} lineCount={10} /> : <FailedRunCard run={run} />}
        </View>
      )}
      {run?.resultMessageId && <PostedAnswer messageId={run.resultMessageId} />}
      <Footnote text="Your question and its answer are posted in the room." />
    </FormScreen>
  );
}
