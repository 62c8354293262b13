import { useState, type ReactNode } from 'react';

import type { BotTrigger, TriggerOfKind } from '../../../types/bots';
import { Chip } from '../../../ui/chip';
import { ChipGrid } from '../../../ui/chip-grid';
import { ListSection } from '../../../ui/list-section';
import { SwitchRow } from '../../../ui/switch';
import { TextField } from '../../../ui/text-field';
import { formatPattern, parsePattern, type PatternRule } from '../definition/patterns';
import { PATTERN_MODE_LABELS } from '../definition/trigger-kinds';

type PatternTrigger = TriggerOfKind<'messageMatched' | 'fileUploaded' | 'webhookReceived'>;

const MESSAGE_MODES = ['contains', 'startsWith', 'command', 'expression'] as const;
const FILTER_MODES = ['contains', 'startsWith', 'expression'] as const;

const FIELD_PROPS_BY_MODE = {
  contains: { label: 'Words', placeholder: 'wifi password', hint: 'Anywhere in the text, in upper or lower case.' },
  startsWith: { label: 'First words', placeholder: 'Bug:', hint: 'Actions can use what follows as “Matched text”.' },
  command: { label: 'Command', placeholder: '/purchase', hint: 'People find it by typing / in a room with this bot.' },
  expression: {
    label: 'Regular expression',
    placeholder: String.raw`ticket (\d+)`,
    hint: 'RE2 syntax. Actions can use each group in brackets.',
  },
};

const FIELD_PROPS_BY_KIND = {
  messageMatched: {},
  fileUploaded: { label: 'File name', placeholder: 'Any file' },
  webhookReceived: { label: "The webhook's message", placeholder: 'Any webhook' },
};

interface PatternFieldsProps {
  trigger: PatternTrigger;
  error?: string;
  onChange: (trigger: BotTrigger) => void;
}

export function PatternFields({ trigger, error, onChange }: PatternFieldsProps): ReactNode {
  const [rule, setRule] = useState<PatternRule>({ requiresArgument: true, ...parsePattern(trigger.pattern ?? '') });

  function changeRule(changes: Partial<PatternRule>): void {
    setRule({ ...rule, ...changes });
    const pattern = formatPattern({ ...rule, ...changes });
    onChange(
      trigger.kind === 'messageMatched' ? { ...trigger, pattern } : { ...trigger, pattern: pattern || undefined },
    );
  }

  return (
    <>
      <ChipGrid labelWidth={76}>
        {(trigger.kind === 'messageMatched' ? MESSAGE_MODES : FILTER_MODES).map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={PATTERN_MODE_LABELS[mode]}
            selected={mode === rule.mode}
            onPress={() => changeRule({ mode })}
          />
        ))}
      </ChipGrid>
      <TextField
        {...FIELD_PROPS_BY_MODE[rule.mode]}
        {...FIELD_PROPS_BY_KIND[trigger.kind]}
        value={rule.text}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => changeRule({ text })}
      />
      {rule.mode === 'command' && (
        <ListSection>
          <SwitchRow
            title="Needs text after the command"
            subtitle="Actions can use it as “Matched text”"
            value={rule.requiresArgument === true}
            onValueChange={(requiresArgument) => changeRule({ requiresArgument })}
          />
        </ListSection>
      )}
    </>
  );
}
